import type { Schemas } from '@/src/api/types';

export const DOCUMENT_CATEGORIES = [
  'receipt',
  'invoice',
  'statement',
  'other',
] as const satisfies Schemas['DocumentCategory'][];
