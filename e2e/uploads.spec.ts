import { createHash } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { downloadFirmFile, harbourApi, listFirmDocuments } from './support/accountant';
import { captureFiles } from './support/capture';
import { createPdf, drawReceipt, type TestFile } from './support/capture-files';
import { API_URL } from './support/environment';
import { test } from './support/test';
import { loadTextRecognizer } from './support/text-recognizer';

async function sendFile(page: Page, source: 'Library' | 'Files', file: TestFile) {
  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureFiles(page, source, [file]);
  await page.getByRole('button', { name: 'Send to Harbour Accounting' }).click();
}

/** Unlike `setOffline`, this leaves the app's own files reachable, so the page can reload. */
function blockApi(page: Page) {
  return page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

function setUploadFault(page: Page, fault: { email: string; mode: string; count: number }) {
  return page.request.post(`${API_URL}/dev/upload-faults`, { data: fault, failOnStatusCode: true });
}

function getBadge(page: Page, label: string) {
  return page.getByText(label, { exact: true });
}

function computeSha256(content: Buffer) {
  return createHash('sha256').update(content).digest('hex');
}

test('acceptance 6: a photo sent offline uploads by itself', async ({ page, context, client }) => {
  await loadTextRecognizer(page);
  await context.setOffline(true);
  await sendFile(page, 'Library', await drawReceipt(page));
  await expect(getBadge(page, 'Queued')).toBeVisible();

  await context.setOffline(false);

  await expect(getBadge(page, 'Uploaded')).toBeVisible();
  expect(await listFirmDocuments(client.userId)).toHaveLength(1);
});

test('acceptance 6: a file sent between offline reloads arrives whole', async ({
  page,
  client,
}) => {
  const file = createPdf('statement.pdf');
  await blockApi(page);
  await page.reload();
  await sendFile(page, 'Files', file);
  await expect(getBadge(page, 'Queued')).toBeVisible();
  await page.reload();
  await expect(getBadge(page, 'Queued')).toBeVisible();

  await page.unrouteAll();

  await expect(getBadge(page, 'Uploaded')).toBeVisible();
  const documents = await listFirmDocuments(client.userId);
  const contents = await Promise.all(
    documents.map(({ id }) => downloadFirmFile(client.userId, id)),
  );
  expect(contents.map(computeSha256)).toEqual([computeSha256(file.buffer)]);
});

test('a dropped response gives the firm one document', async ({ page, client }) => {
  await setUploadFault(page, { email: client.email, mode: 'drop_response', count: 1 });

  await sendFile(page, 'Files', createPdf('statement.pdf'));

  await expect(getBadge(page, 'Uploaded')).toBeVisible();
  expect(await listFirmDocuments(client.userId)).toHaveLength(1);
});

test('an unsent document can be saved after the firm removes the client', async ({
  page,
  client,
}) => {
  await setUploadFault(page, { email: client.email, mode: 'server_error', count: 10 });
  await sendFile(page, 'Files', createPdf('statement.pdf'));
  await expect(getBadge(page, 'Queued')).toBeVisible();
  await harbourApi.delete('/accountant/clients/{userId}/membership', {
    path: { userId: client.userId },
  });
  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
  await page.getByRole('button', { name: 'View' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save a copy' }).click();

  expect((await download).suggestedFilename()).toBe('statement.pdf');
  await expectAccessibleScreen(page);
});
