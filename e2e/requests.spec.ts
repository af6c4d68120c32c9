import { expect } from '@playwright/test';

import type { Schemas } from '@/src/api/types';

import { expectAccessibleScreen } from './support/accessibility';
import { harbourApi } from './support/accountant';
import { chooseFiles, sendDocument } from './support/capture';
import { createPdf } from './support/capture-files';
import { test } from './support/test';

const TITLE = 'December bank statement';

function createOverdueRequest(userId: string) {
  return harbourApi.post('/accountant/clients/{userId}/requests', {
    path: { userId },
    body: { title: TITLE, note: 'Business account, all pages', dueDate: '2026-01-05' },
  });
}

function setRequestStatus(
  { id: requestId, userId }: Schemas['DocumentRequestResponse'],
  status: Schemas['DocumentRequestStatus'],
) {
  return harbourApi.patch('/accountant/clients/{userId}/requests/{requestId}', {
    path: { userId, requestId },
    body: { status },
  });
}

test('acceptance 7: a document added to a request fulfils it', async ({ page, client }) => {
  const request = await createOverdueRequest(client.userId);
  await page.getByRole('button', { name: TITLE }).click();
  await page.getByRole('button', { name: 'Add document' }).click();
  await chooseFiles(page, 'Files', [createPdf('statement.pdf')]);

  const document = await sendDocument(page, client.userId);

  expect(document.requestId).toBe(request.id);
  await expect(page.getByText('Fulfilled', { exact: true })).toBeVisible();
  await expect(page.getByText('1 document attached')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a reopened request returns to the list without a refresh', async ({ page, client }) => {
  const request = await createOverdueRequest(client.userId);
  await setRequestStatus(request, 'fulfilled');
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await setRequestStatus(request, 'open');

  await expect(page.getByRole('button', { name: TITLE })).toContainText('Overdue');
  await expectAccessibleScreen(page);
});

test('"I don\'t have this" opens the composer with text that names the request', async ({
  page,
  client,
}) => {
  await createOverdueRequest(client.userId);
  await page.getByRole('button', { name: TITLE }).click();

  await page.getByRole('button', { name: "I don't have this" }).click();

  const input = page.getByRole('textbox', { name: 'Message' });
  await expect(input).toHaveValue(`About “${TITLE}”: I don't have this.`);
  await expect(input).toBeFocused();
});
