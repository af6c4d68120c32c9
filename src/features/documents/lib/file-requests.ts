import type { ApiClient } from '@/src/api/api-client';

import type { UploadedDocument } from './document-entry';

type FileRequest = ReturnType<ApiClient['getFileRequest']>;
type DocumentReference = Pick<UploadedDocument, 'id' | 'firmId'>;

export function getThumbnailRequest(
  api: ApiClient,
  { id, firmId }: DocumentReference,
): FileRequest {
  return api.getFileRequest('/firms/{firmId}/documents/{documentId}/thumbnail', {
    path: { firmId, documentId: id },
  });
}

export function getPageRequest(
  api: ApiClient,
  { id, firmId }: DocumentReference,
  pageIndex: number,
): FileRequest {
  return api.getFileRequest('/firms/{firmId}/documents/{documentId}/files/{pageIndex}', {
    path: { firmId, documentId: id, pageIndex },
  });
}
