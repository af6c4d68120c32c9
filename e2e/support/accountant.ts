import { createApiClient, type ApiClient } from '@/src/api/api-client';

import { API_URL } from './environment';

/** The accountant API of each seeded firm. */
export const harbourApi = createApiClient(API_URL, 'dev-harbour-key');
export const ridgelineApi = createApiClient(API_URL, 'dev-ridgeline-key');

export function inviteClient(email: string, firmApi: ApiClient = harbourApi) {
  return firmApi.post('/accountant/invitations', {
    body: { email, clientDisplayName: 'Sam Taylor' },
  });
}

export async function listFirmDocuments(userId: string) {
  const page = await harbourApi.get('/accountant/clients/{userId}/documents', {
    path: { userId },
    query: { limit: 100 },
  });
  return page.items;
}

export async function downloadFirmFile(userId: string, documentId: string, pageIndex = 0) {
  const { url, headers } = harbourApi.getFileRequest(
    '/accountant/clients/{userId}/documents/{documentId}/files/{pageIndex}',
    { path: { userId, documentId, pageIndex } },
  );
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
