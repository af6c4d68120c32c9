import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/src/api/api-client';
import type { Schemas } from '@/src/api/types';

/** Uploads a document through the API, with `jpeg` as each of its pages. */
export async function uploadDocument(
  { api, firmId }: { api: ApiClient; firmId: string },
  jpeg: Buffer,
  fields: Partial<Schemas['DocumentCreate']> = {},
) {
  const { id: documentId, pageCount } = await api.post('/firms/{firmId}/documents', {
    path: { firmId },
    body: {
      id: randomUUID(),
      category: 'receipt',
      mimeType: 'image/jpeg',
      pageCount: 1,
      ...fields,
    },
  });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const body = new FormData();
    body.append('pageIndex', String(pageIndex));
    body.append('file', new Blob([new Uint8Array(jpeg)]));
    await api.post('/firms/{firmId}/documents/{documentId}/files', {
      path: { firmId, documentId },
      body,
    });
  }
}
