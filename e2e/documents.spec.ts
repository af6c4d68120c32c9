import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { drawReceipt } from './support/capture-files';
import { uploadDocument } from './support/documents';
import { test } from './support/test';

const TODAY = new Date().toLocaleDateString('en-CA', { timeZone: 'Australia/Sydney' });
const DOCUMENTS = [
  { supplier: 'Café Đông', category: 'receipt', docDate: TODAY, total: '18.40', pageCount: 1 },
  {
    supplier: 'Ironbark Tools',
    category: 'invoice',
    docDate: TODAY,
    total: '1264.90',
    pageCount: 2,
  },
  {
    supplier: 'Coastal Fuel',
    category: 'receipt',
    docDate: '2020-03-01',
    total: '92.15',
    pageCount: 1,
  },
] as const;

function getRows(page: Page) {
  return page.getByRole('button', { name: /Uploaded$/ });
}

async function openPageViewer(page: Page) {
  await page.getByRole('button', { name: /^Ironbark Tools/ }).click();
  await page.getByRole('button', { name: 'View page 1 full screen' }).click();
  await expect(page.getByRole('button', { name: 'Next page' })).toBeVisible();
}

test.beforeEach(async ({ page, client }) => {
  const { buffer } = await drawReceipt(page);
  for (const fields of DOCUMENTS) await uploadDocument(client, buffer, fields);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(getRows(page)).toHaveText([/Coastal Fuel/, /Ironbark Tools/, /Café Đông/]);
});

test('search ignores case and accents', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search documents' }).fill('CAFE dong');

  await expect(page.getByText('1 document sent')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Café Đông/]);
});

test('a BAS quarter shows the count and total of its documents', async ({ page }) => {
  await page.getByRole('button', { name: 'Period: Any date' }).click();
  await expectAccessibleScreen(page);

  await page.getByRole('radio', { name: /This quarter/ }).click();

  await expect(page.getByText('2 documents sent')).toBeVisible();
  await expect(page.getByText('$1,283.30')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the export has the documents of the chosen category', async ({ page }) => {
  await page.getByRole('radio', { name: 'Invoices' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export' }).click();

  // A ZIP file stores the names of its entries uncompressed.
  const archive = await readFile(await (await download).path(), 'utf8');
  expect(archive).toContain('Ironbark Tools');
  expect(archive).not.toContain('Coastal Fuel');
});

test('the detail view scrolls sideways to the next page', async ({ page }) => {
  await page.getByRole('button', { name: /^Ironbark Tools/ }).click();
  await page.getByRole('button', { name: 'View page 1 full screen' }).hover();

  await page.mouse.wheel(350, 0);

  await expect(page.getByText('2 of 2')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('Retry loads a page that failed in the viewer', async ({ page }) => {
  await page.route(/\/files\/0$/, (route) => route.abort());
  await page.getByRole('button', { name: /^Coastal Fuel/ }).click();
  await page.getByRole('button', { name: 'View page 1 full screen' }).click();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();

  await retryButton.click();

  await expect(page.getByRole('img', { name: 'Page 1' })).toHaveJSProperty('naturalWidth', 600);
});

test('a pinch zooms a page in the viewer', async ({ page, context }) => {
  await openPageViewer(page);
  const image = page.getByRole('img', { name: 'Page 1' });
  await expect(image).toBeVisible();
  await expectAccessibleScreen(page);
  const session = await context.newCDPSession(page);

  for (const offset of [20, 40, 60, 80, 100, 120, 140, 160, 180]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * 390);
});
