import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { harbourApi, listFirmDocuments } from './support/accountant';
import { captureFiles, sendDocument } from './support/capture';
import { createPdf, drawReceipt } from './support/capture-files';
import { test } from './support/test';
import { loadTextRecognizer } from './support/text-recognizer';

function drawFuelReceipts(page: Page, count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      drawReceipt(page, `fuel-${index}.jpg`, [
        'COASTAL FUEL',
        '14/12/2025',
        `TOTAL $${50 + index}.15`,
      ]),
    ),
  );
}

test('40 photos sent offline in six taps reach one request exactly once', async ({
  page,
  client,
}) => {
  test.slow();
  const request = await harbourApi.post('/accountant/clients/{userId}/requests', {
    path: { userId: client.userId },
    body: { title: 'Fuel receipts' },
  });
  await expect(page.getByRole('button', { name: /^Fuel receipts/ })).toBeVisible();
  const photos = await drawFuelReceipts(page, 40);
  await loadTextRecognizer(page);
  await page.context().setOffline(true);

  await captureFiles(page, 'Library', photos);
  await page.getByRole('button', { name: /^Separate documents/ }).click();
  await page.getByRole('button', { name: /^Link to a request/ }).click();
  await page.getByRole('radio', { name: /^Fuel receipts/ }).click();
  await page.getByRole('button', { name: 'Send all 40' }).click();
  await expect(page.getByRole('tab', { name: 'Requests' })).toBeVisible({ timeout: 90_000 });
  await page.context().setOffline(false);

  await expect.poll(() => listFirmDocuments(client.userId), { timeout: 90_000 }).toHaveLength(40);
  const documents = await listFirmDocuments(client.userId);
  expect(documents.map(({ fileName }) => fileName).sort()).toEqual(
    photos.map(({ name }) => name).sort(),
  );
  expect(documents.filter(({ requestId }) => requestId !== request.id)).toEqual([]);
});

test('a file that the firm already has is flagged and can still be sent', async ({
  page,
  client,
}) => {
  await captureFiles(page, 'Files', [createPdf('power.pdf')]);
  await sendDocument(page, client.userId);

  await captureFiles(page, 'Files', [createPdf('water.pdf', 2000), createPdf('power copy.pdf')]);

  await expect(page.getByRole('button', { name: /Already sent\?/ })).toContainText(
    'power copy.pdf',
  );
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Send all 2' }).click();
  await expect.poll(() => listFirmDocuments(client.userId)).toHaveLength(3);
});
