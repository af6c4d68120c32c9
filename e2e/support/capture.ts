import { expect, type Page } from '@playwright/test';

import { listFirmDocuments } from './accountant';
import type { TestFile } from './capture-files';

/** Playwright transfers a buffer slowly, so a large file is given by its path. */
type Files = TestFile[] | string;
type Source = 'Camera' | 'Library' | 'Files';

/** Starts with the source sheet open. */
export async function chooseFiles(page: Page, source: Source, files: Files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: new RegExp(`^${source}`) }).click();
  await (await fileChooser).setFiles(files);
}

/** Starts on any tab. */
export async function captureFiles(page: Page, source: Source, files: Files) {
  await page.getByRole('button', { name: 'Capture', exact: true }).click();
  await chooseFiles(page, source, files);
}

/** Sends the document under review, and resolves to the firm's copy of it. */
export async function sendDocument(page: Page, userId: string) {
  await page.getByRole('button', { name: 'Send to Harbour Accounting' }).click();
  await expect.poll(() => listFirmDocuments(userId)).toHaveLength(1);
  const [document] = await listFirmDocuments(userId);
  if (!document) throw new Error(`the firm has no document of userId ${userId}`);
  return document;
}
