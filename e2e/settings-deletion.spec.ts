import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { downloadFirmFile, listFirmDocuments } from './support/accountant';
import { uploadDocument } from './support/documents';
import { API_URL } from './support/environment';
import { signIn } from './support/sign-in';
import { test } from './support/test';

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
  client,
}) => {
  const { api, email, userId } = client;
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await uploadDocument(client, jpeg);
  await uploadDocument(client, jpeg);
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
