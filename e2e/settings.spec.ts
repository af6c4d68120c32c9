import { expect } from '@playwright/test';

import { version } from '@/package.json';

import { expectAccessibleScreen } from './support/accessibility';
import { launchAsNewClient } from './support/sign-in';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await launchAsNewClient(page);
  await page.getByRole('button', { name: 'Settings' }).click();
});

test('Settings shows the app version', async ({ page }) => {
  await expect(page.getByText(`Paperbark version ${version}`)).toBeVisible();
  await expectAccessibleScreen(page);
});

for (const name of ['Language', 'Appearance', 'How your data is kept', 'Sign out']) {
  test(`"${name}" opens an accessible view`, async ({ page }) => {
    await page.getByRole('button', { name }).click();

    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessibleScreen(page);
  });
}

test('the chosen language persists after sign-out and a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: '退出登录' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '退出登录' }).click();
  await expect(page.getByRole('textbox')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: '发送验证码' })).toBeVisible();
});

test('the app lock hides the workspace after a restart', async ({ page }) => {
  // Playwright dismisses every later prompt, as a user who cancels it does.
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.goto('/');

  await expect(page.getByRole('heading')).toHaveText(['Paperbark is locked']);
  await expectAccessibleScreen(page);
});
