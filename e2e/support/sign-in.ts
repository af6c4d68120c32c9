import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createApiClient } from '@/src/api/api-client';

import { inviteClient } from './accountant';
import { API_URL, PREVIEW_URL } from './environment';

export function createUniqueEmail() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

async function readLatestCode(email: string) {
  const response = await fetch(`${API_URL}/dev/emails?to=${encodeURIComponent(email)}`);
  const { items } = (await response.json()) as { items: { subject: string }[] };
  const code = items[0]?.subject.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`the latest email to ${email} has no sign-in code`);
  return code;
}

/** Starts on the Sign-in screen. */
export async function signIn(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await readLatestCode(email));
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
}

async function createHarbourClient() {
  const email = createUniqueEmail();
  const { id: invitationId } = await inviteClient(email);
  const anonymousApi = createApiClient(API_URL);
  await anonymousApi.post('/auth/code', { body: { email } });
  const code = await readLatestCode(email);
  const { token } = await anonymousApi.post('/auth/verify', { body: { email, code } });
  const api = createApiClient(API_URL, token);
  const { userId, firmId } = await api.post('/invitations/{invitationId}/accept', {
    path: { invitationId },
  });
  return { api, email, token, userId, firmId };
}

/** Launches the app with the stored session of a new client of Harbour Accounting. */
export async function launchAsNewClient(page: Page) {
  const client = await createHarbourClient();
  const { userId, email, token } = client;
  const localStorage = [
    { name: 'session/user', value: JSON.stringify({ formatVersion: 1, value: { userId, email } }) },
    { name: 'secure:session-token', value: token },
  ];
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
  await page.goto('/');
  await expect(page.getByText('No requests yet')).toBeVisible();
  return client;
}
