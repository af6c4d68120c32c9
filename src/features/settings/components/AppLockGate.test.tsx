import { screen } from '@testing-library/react-native';

import { showToast } from '@/src/shared/feedback/toast';
import { takePhoto } from '@/test/capture-steps';
import { createDocument } from '@/test/fixtures';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function backgroundApp(durationMs: number) {
  await app.setAppState('background');
  await advanceTime(durationMs);
  await app.setAppState('active');
}

async function queueDocumentOffline() {
  await app.setOnline(false);
  await pressControl('Back');
  await takePhoto(app);
  await pressControl('Send to Harbour Accounting');
}

it('says why the lock cannot be enabled on a phone without a passcode', async () => {
  app.services.deviceAuthenticator.isEnrolled = false;
  await app.launchSignedIn('/settings');

  await pressControl(/App lock/, 'switch');

  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
});

describe('with the lock enabled and its prompts cancelled', () => {
  beforeEach(async () => {
    await app.launchSignedIn('/settings');
    await pressControl(/App lock/, 'switch');
    app.services.deviceAuthenticator.isUserRecognized = false;
  });

  it('protects the app switcher', () => {
    expect(app.services.systemUi.isAppSwitcherProtected).toBe(true);
  });

  it('stops protecting the app switcher when the lock is disabled', async () => {
    await pressControl(/App lock/, 'switch');

    expect(app.services.systemUi.isAppSwitcherProtected).toBe(false);
  });

  it('shows no content after a launch', async () => {
    await app.restart('/settings');

    expect(screen.getByText('sam@example.com', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('offers a screen reader only Unlock and Sign out', async () => {
    await pressControl('Delete account');

    await backgroundApp(60_000);

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Unlock' }),
      screen.getByRole('button', { name: 'Sign out' }),
    ]);
  });

  it('shows no toast above the lock screen', async () => {
    await backgroundApp(60_000);

    await runAndFlush(() => showToast('info', 'Your refund is $1,200'));

    expect(screen.queryByText('Your refund is $1,200')).not.toBeOnTheScreen();
  });

  it('does not prompt again when the app becomes active after a prompt', async () => {
    await app.restart();

    await backgroundApp(2000);

    expect(app.services.deviceAuthenticator.promptMessages).toEqual([
      'Turn on app lock',
      'Unlock Paperbark',
    ]);
  });

  it('returns to the same screen and typed text on Unlock', async () => {
    await pressControl(/Edit your details/);
    await enterText('Full name', 'Sam Lee');
    await backgroundApp(60_000);
    app.services.deviceAuthenticator.isUserRecognized = true;

    await pressControl('Unlock');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Lee');
  });

  it('uploads a queued document while locked', async () => {
    app.server.setHandler('post', '/firms/{firmId}/documents', () => createDocument());
    await queueDocumentOffline();
    await backgroundApp(60_000);

    await app.setOnline(true);

    expect(app.server.getRequests('post', '/firms/{firmId}/documents')).toHaveLength(1);
  });

  it('allows sign-out without unlocking', async () => {
    await app.restart();
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});
