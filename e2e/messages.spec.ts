import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { harbourApi } from './support/accountant';
import { captureFiles, sendDocument } from './support/capture';
import { createPdf } from './support/capture-files';
import { sendAccountantMessage, sendNumberedMessages } from './support/messages';
import { test } from './support/test';

/** A 375 by 667 phone, less its status bar and the part of its keyboard above the tab bar. */
const VIEWPORT_WITH_KEYBOARD = { width: 375, height: 466 };

async function openMessages(page: Page) {
  await page.getByRole('tab', { name: 'Messages' }).click();
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

test("acceptance 9: the accountant's message appears within 3 s", async ({ page, client }) => {
  await openMessages(page);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expectAccessibleScreen(page);

  await sendAccountantMessage(client.userId, 'Your BAS is lodged.');

  await expect(page.getByText('Your BAS is lodged.')).toBeVisible({ timeout: 3000 });
  await expectAccessibleScreen(page);
});

test('a message that failed offline arrives once after a tap', async ({
  page,
  context,
  client,
}) => {
  await openMessages(page);
  await context.setOffline(true);
  await sendMessage(page, 'Will do tonight.');
  const retryButton = page.getByRole('button', { name: 'Not sent – tap to retry' });
  await expect(retryButton).toBeVisible();
  await expectAccessibleScreen(page);
  await context.setOffline(false);

  await retryButton.click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const { items } = await harbourApi.get('/accountant/clients/{userId}/messages', {
    path: { userId: client.userId },
  });
  expect(items).toMatchObject([{ body: 'Will do tonight.' }]);
});

test('an attached document opens from its message', async ({ page, client }) => {
  await openMessages(page);
  await captureFiles(page, 'Files', [createPdf('statement.pdf')]);
  const document = await sendDocument(page, client.userId);
  await page.getByRole('button', { name: 'Attach a document' }).click();
  const pickerRow = page.getByRole('dialog').getByRole('button', { name: 'statement.pdf' });
  await expect(pickerRow).toBeVisible();
  await expectAccessibleScreen(page);
  await pickerRow.click();
  await sendMessage(page, 'Is this the right one?');

  await page.getByRole('button', { name: 'statement.pdf' }).click();

  await expect(page).toHaveURL(`/documents/${document.id}`);
});

test('older messages load without moving the visible ones', async ({ page, client }) => {
  await sendNumberedMessages(client.userId, 55);
  await page.goto('/messages');
  const oldestLoadedMessage = page.getByText('Update 6', { exact: true });
  const olderPageRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route(/messages\?cursor=/, (route) => resolve(() => route.continue()));
  });
  await page.getByText('Update 55').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(oldestLoadedMessage).toBeInViewport({ timeout: 500 });
  }).toPass();
  const expectedBox = await oldestLoadedMessage.boundingBox();
  const continueOlderPage = await olderPageRoute;

  await continueOlderPage();

  await expect(page.getByText('Update 1', { exact: true })).toBeAttached();
  expect(await oldestLoadedMessage.boundingBox()).toEqual(expectedBox);
});

test('five lines of large text leave Send and the latest message visible', async ({
  page,
  client,
}) => {
  await sendNumberedMessages(client.userId, 10);
  await page.evaluate(() => localStorage.setItem('preview.fontScale', '2'));
  await page.goto('/messages');
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.focus();

  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);
  await input.fill('One\nTwo\nThree\nFour\nFive');

  await expect(input).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send message' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Update 10')).toBeInViewport({ ratio: 1 });
});
