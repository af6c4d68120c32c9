import type { Schemas } from '@/src/api/types';
import type { UploadJobInput } from '@/src/features/uploads/lib/upload-job';
import type { InMemoryFileStorage } from '@/test/fakes/in-memory-file-storage';
import { HARBOUR_FIRM } from '@/test/fixtures';

/** Writes one temporary file for each text in `pages`. */
export function createJobInput(
  fileStorage: InMemoryFileStorage,
  fields: Partial<Schemas['DocumentCreate']>,
  pages: string[],
): UploadJobInput {
  return {
    firm: HARBOUR_FIRM,
    document: {
      id: 'document-1',
      category: 'receipt',
      mimeType: 'image/jpeg',
      pageCount: pages.length,
      ...fields,
    },
    sourceUris: pages.map((content) => fileStorage.addTemporaryFile(content)),
    firstFileSha256: null,
  };
}
