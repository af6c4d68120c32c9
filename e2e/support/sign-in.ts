import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/src/api/types';

import { inviteClient } from './accountant';
import { API_URL } from './environment';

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

/** Signs in as a new client of Harbour Accounting, and ends on the Requests tab. */
export async function signInAsNewClient(page: Page) {
  const email = createUniqueEmail();
  await inviteClient(email);
  await page.goto('/');
  await signIn(page, email);
  const acceptResponse = page.waitForResponse(/\/accept$/);
  await page.getByRole('button', { name: 'Accept' }).click();
  const { userId, firmId } = (await (await acceptResponse).json()) as Schemas['MembershipResponse'];
  await expect(page.getByRole('tab', { name: 'Requests' })).toBeVisible();
  return { email, userId, firmId };
}
