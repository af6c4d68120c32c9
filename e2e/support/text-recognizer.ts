import type { Page } from '@playwright/test';

/** The engine otherwise loads at its first use, which fails once the page is offline. */
export async function loadTextRecognizer(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('load-text-recognizer')));
  await page.locator('html[data-text-recognizer=ready]').waitFor({ state: 'attached' });
}
