import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { harbourApi } from './support/accountant';
import { launchAsNewClient } from './support/sign-in';
import { test } from './support/test';

async function openProfile(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Edit your details' }).click();
}

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

function clickSave(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function getFirmProfile(userId: string) {
  const { profile } = await harbourApi.get('/accountant/clients/{userId}', { path: { userId } });
  return profile;
}

test('acceptance 10: an invalid business number saves nothing', async ({ page, client }) => {
  await openProfile(page);
  await fillFields(page, { 'Full name': 'Sam Lee', ABN: '51 824 753 557' });

  await clickSave(page);

  await expect(page.getByRole('alert')).toContainText("That isn't a valid ABN");
  await expectAccessibleScreen(page);
  expect(await getFirmProfile(client.userId)).toMatchObject({
    fullName: 'Sam Taylor',
    businessNumber: null,
  });
});

test('the firm receives saved details in normalised form', async ({ page, client }) => {
  await openProfile(page);
  await fillFields(page, {
    'Full name': 'Nguyễn Thị Hương',
    Phone: '0491 570 156',
    'Postal address': 'Unit 4\n12 Banksia St',
    'Tax file number': '123 456 782',
    ABN: '51 824 753 556',
  });

  await clickSave(page);

  await expect(page.getByRole('textbox', { name: 'Tax file number' })).toHaveValue('*** *** 782');
  expect(await getFirmProfile(client.userId)).toMatchObject({
    fullName: 'Nguyễn Thị Hương',
    phone: '+61491570156',
    address: 'Unit 4\n12 Banksia St',
    taxRef: '123456782',
    businessNumber: '51824753556',
  });
});

test('the form explains why it asks for the tax file number', async ({ page }) => {
  await launchAsNewClient(page);
  await openProfile(page);

  await page.getByRole('button', { name: 'Why we ask' }).click();

  await expect(page.getByRole('dialog')).toContainText("It isn't an offence to decline");
  await expectAccessibleScreen(page);
});

test('leaving with unsaved edits asks first', async ({ page }) => {
  await launchAsNewClient(page);
  await openProfile(page);
  await fillFields(page, { Phone: '0491 570 156' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await expectAccessibleScreen(page);
});
