import type { Schemas } from '@/src/api/types';

export const FILE_EXTENSIONS: Record<Schemas['MimeType'], string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};
