import { test as baseTest, expect } from '@playwright/test';

import { PREVIEW_URL } from './environment';
import { launchAsNewClient } from './sign-in';

// Chromium itself logs these for the error responses and outages that tests cause.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** A new client of Harbour Accounting, signed in on `page`. */
  client: Awaited<ReturnType<typeof launchAsNewClient>>;
  /** Fails any test in which the app throws, or logs an error or warning. */
  consoleCheck: undefined;
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provideValue) => {
    await context.addInitScript((previewUrl) => {
      if (location.origin === previewUrl)
        localStorage.setItem('preview.deferTextRecognizer', 'true');
    }, PREVIEW_URL);
    await provideValue(context);
  },
  client: async ({ page }, provideValue) => provideValue(await launchAsNewClient(page)),
  consoleCheck: [
    async ({ page }, provideValue) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isFault = ['error', 'warning'].includes(message.type());
        if (isFault && !NETWORK_LOG_PATTERN.test(message.text())) messages.push(message.text());
      });
      await provideValue(undefined);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
