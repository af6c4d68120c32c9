import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createApiClient, type ApiClient } from '@/src/api/api-client';
import type { Schemas } from '@/src/api/types';

import { expectAccessibleScreen } from './support/accessibility';
import { downloadFirmFile, listFirmDocuments } from './support/accountant';
import { API_URL } from './support/environment';
import { signIn, signInAsNewClient } from './support/sign-in';
import { test } from './support/test';

async function signInWithApiClient(page: Page) {
  const verifyResponse = page.waitForResponse(`${API_URL}/auth/verify`);
  const client = await signInAsNewClient(page);
  const { token } = (await (await verifyResponse).json()) as Schemas['SignInResponse'];
  return { ...client, api: createApiClient(API_URL, token) };
}

async function uploadDocument(api: ApiClient, firmId: string, jpeg: Buffer) {
  const { id: documentId } = await api.post('/firms/{firmId}/documents', {
    path: { firmId },
    body: { id: randomUUID(), category: 'receipt', mimeType: 'image/jpeg', pageCount: 1 },
  });
  const body = new FormData();
  body.append('pageIndex', '0');
  body.append('file', new Blob([new Uint8Array(jpeg)]));
  await api.post('/firms/{firmId}/documents/{documentId}/files', {
    path: { firmId, documentId },
    body,
  });
}

async function fillDeleteSheet(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
}

function clickDelete(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

test('acceptance 11: deletion ends the account and the firm keeps its documents', async ({
  page,
}) => {
  const { api, email, firmId, userId } = await signInWithApiClient(page);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await uploadDocument(api, firmId, jpeg);
  await uploadDocument(api, firmId, jpeg);
  await fillDeleteSheet(page);
  await expectAccessibleScreen(page);

  await clickDelete(page);
  await signIn(page, email);

  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'account_deleted' });
  const documents = await listFirmDocuments(userId);
  const files = await Promise.all(documents.map(({ id }) => downloadFirmFile(userId, id)));
  expect(files).toEqual([jpeg, jpeg]);
});

test("a lost response still removes the user's data from the phone", async ({ page, client }) => {
  await page.route(`${API_URL}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await fillDeleteSheet(page);

  await clickDelete(page);

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${client.userId}|${client.email}|session-token`));
});
