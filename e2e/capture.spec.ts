import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { downloadFirmFile, listFirmDocuments } from './support/accountant';
import { captureFiles, chooseFiles, sendDocument } from './support/capture';
import { createPdf, drawReceipt } from './support/capture-files';
import { API_URL } from './support/environment';
import { test } from './support/test';
import { loadTextRecognizer } from './support/text-recognizer';

test('acceptance 5: a photographed receipt is pre-filled and uploaded', async ({
  page,
  client,
}) => {
  await loadTextRecognizer(page);
  await captureFiles(page, 'Camera', [await drawReceipt(page)]);
  await expect(page.getByRole('textbox', { name: 'Supplier' })).toHaveValue('Northside Hardware');
  await expect(page.getByRole('button', { name: 'Date, 7 Jan 2026' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('148.50');
  await expectAccessibleScreen(page);

  const document = await sendDocument(page, client.userId);

  expect(document).toMatchObject({
    uploadState: 'uploaded',
    supplier: 'Northside Hardware',
    docDate: '2026-01-07',
    total: '148.50',
    gstAmount: '13.50',
    supplierBusinessNumber: '51824753556',
  });
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: /Northside Hardware.*Uploaded/ })).toBeVisible();
});

test('acceptance 8: a 30 MB PDF is refused and nothing is queued', async ({ page, client }) => {
  const pdf = createPdf('annual report.pdf', 30 * 1024 * 1024);
  const pdfPath = test.info().outputPath(pdf.name);
  await writeFile(pdfPath, pdf.buffer);
  await page.getByRole('tab', { name: 'Documents' }).click();

  await captureFiles(page, 'Files', pdfPath);

  await expect(page.getByText("A file can't be larger than 25 MB")).toBeVisible();
  await expect(page.getByText('annual report.pdf')).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByText('annual report.pdf')).toHaveCount(0);
  expect(await listFirmDocuments(client.userId)).toEqual([]);
});

for (const source of ['Library', 'Files'] as const) {
  test(`acceptance 12: a denied camera is explained and ${source} still works`, async ({
    page,
    client,
  }) => {
    await page.context().grantPermissions(['notifications']);
    await page.getByRole('button', { name: 'Capture', exact: true }).click();

    await page.getByRole('button', { name: /^Camera/ }).click();

    await expect(page.getByText(/isn't allowed to use the camera/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await expectAccessibleScreen(page);
    await chooseFiles(page, source, [await drawReceipt(page)]);
    expect(await sendDocument(page, client.userId)).toMatchObject({ fileName: 'receipt.jpg' });
  });
}

test('a PDF with an unusual name and no type arrives unchanged', async ({ page, client }) => {
  const pdf = {
    ...createPdf(`Hóa đơn 发票 #3 100% "it's".PDF`),
    mimeType: 'application/octet-stream',
  };
  await captureFiles(page, 'Files', [pdf]);

  const document = await sendDocument(page, client.userId);

  expect(document).toMatchObject({ fileName: pdf.name, mimeType: 'application/pdf', total: null });
  expect(await downloadFirmFile(client.userId, document.id)).toEqual(pdf.buffer);
});

test('a draft is offered again after a restart without the server', async ({ page, client }) => {
  await captureFiles(page, 'Library', [await drawReceipt(page)]);
  await page.getByRole('textbox', { name: 'Total' }).fill('$1,234.5');
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto('/');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /1 document to check and send/ })
    .click();

  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('$1,234.5');
  await page.unrouteAll();
  expect(await sendDocument(page, client.userId)).toMatchObject({ total: '1234.50' });
});

for (const timezoneId of ['Australia/Perth', 'Australia/Sydney', 'UTC', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a chosen date stays the same day', async ({ page, client }) => {
      await captureFiles(page, 'Files', [createPdf('invoice.pdf')]);

      await page.getByRole('button', { name: /^Date/ }).click();
      await page.locator('input[type=date]').fill('2026-07-01');
      await page.getByRole('button', { name: 'Done' }).click();

      await expect(page.getByRole('button', { name: 'Date, 1 Jul 2026' })).toBeVisible();
      expect(await sendDocument(page, client.userId)).toMatchObject({ docDate: '2026-07-01' });
    });
  });
}
