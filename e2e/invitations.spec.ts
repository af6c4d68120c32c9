import { expect } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { harbourApi, inviteClient, ridgelineApi } from './support/accountant';
import { createUniqueEmail, signIn } from './support/sign-in';
import { test } from './support/test';

test('acceptance 1: an invitation appears after sign-in', async ({ page }) => {
  const email = createUniqueEmail();
  await inviteClient(email);
  await page.goto('/');

  await signIn(page, email);

  await expect(page.getByRole('heading', { name: "You're invited" })).toBeVisible();
  await expect(page.getByText('Harbour Accounting')).toBeVisible();
});

test('acceptance 2: an address without an invitation sees no firm', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await signIn(page, email);

  await page.reload();

  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText(/Harbour|Ridgeline/)).toHaveCount(0);
});

test("acceptance 3: another address's link gives no access", async ({ page }) => {
  const invitation = await inviteClient(createUniqueEmail());
  await page.goto('/');
  await signIn(page, createUniqueEmail());

  await page.goto(`/invitations/${invitation.id}`);

  await expect(page.getByText("This invitation isn't for this account")).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
});

test('acceptance 4: Accept opens the workspace on an empty Requests tab', async ({ page }) => {
  const email = createUniqueEmail();
  await inviteClient(email);
  await page.goto('/');
  await signIn(page, email);

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading', { name: 'Harbour Accounting' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Requests', selected: true })).toBeVisible();
  await expect(page.getByText('No requests yet')).toBeVisible();
});

test('a link opened while signed out shows only Sign-in', async ({ page }) => {
  const invitation = await inviteClient(createUniqueEmail());

  await page.goto(`/invitations/${invitation.id}`);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByText('Harbour')).toHaveCount(0);
});

test('a link for the signed-in address opens the workspace after Accept', async ({
  page,
  client,
}) => {
  const invitation = await inviteClient(client.email, ridgelineApi);
  await page.goto(`/invitations/${invitation.id}`);

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('button', { name: 'Ridgeline Tax, switch firm' })).toBeVisible();
});

test('a new invitation reaches the open app', async ({ page, client }) => {
  await inviteClient(client.email, ridgelineApi);

  await expect(page.getByText('Another firm has invited you.')).toBeVisible();
});

test('removal by the firm closes the workspace in the open app', async ({ page, client }) => {
  await harbourApi.delete('/accountant/clients/{userId}/membership', { path: client });

  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
});

test('the sign-in, invitation and workspace screens are accessible', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await signIn(page, email);
  await expect(page.getByText('No firm has invited this email yet')).toBeVisible();
  await expectAccessibleScreen(page);

  await inviteClient(email);
  await expect(page.getByText("You're invited")).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.goto(`/invitations/${(await inviteClient(email, ridgelineApi)).id}`);
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'switch firm' }).click();
  await expectAccessibleScreen(page);
});
