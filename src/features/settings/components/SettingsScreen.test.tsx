import { screen } from '@testing-library/react-native';

import { darkColors } from '@/src/theme/colors';
import { takePhoto } from '@/test/capture-steps';
import { setProfileRoutes } from '@/test/profile-routes';
import { pressControl, TestApp } from '@/test/test-app';

let app: TestApp;
let getSavedProfile: ReturnType<typeof setProfileRoutes>;

beforeEach(() => {
  app = new TestApp();
  getSavedProfile = setProfileRoutes(app.server);
});

it('opens without a workspace', async () => {
  app.server.setFirms([]);
  await app.launchSignedIn();

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});

describe('language', () => {
  beforeEach(async () => {
    await app.launchSignedIn('/settings');
    await pressControl(/Language/);
  });

  it('applies after a restart', async () => {
    await pressControl(/Tiếng Việt/, 'radio');

    await app.restart('/settings');

    expect(screen.getByRole('heading', { name: 'Cài đặt' })).toBeOnTheScreen();
  });

  it('becomes the locale of the profile', async () => {
    await pressControl(/简体中文/, 'radio');

    expect(getSavedProfile().locale).toBe('zh-Hans');
  });

  it('reaches the server later when it was changed offline', async () => {
    await app.setOnline(false);
    await pressControl(/Tiếng Việt/, 'radio');

    await app.setOnline(true);

    expect(getSavedProfile().locale).toBe('vi');
  });
});

describe('the dark appearance after a restart', () => {
  beforeEach(async () => {
    await app.launchSignedIn('/settings');
    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');
    app.services.systemUi.colorScheme = 'system';
    await app.restart('/settings');
  });

  it("applies to the app's screens", () => {
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  it('applies to native views', () => {
    expect(app.services.systemUi.colorScheme).toBe('dark');
  });
});

describe('notification switch', () => {
  it('turns off the emails', async () => {
    await app.launchSignedIn('/settings');

    await pressControl(/Notifications/, 'switch');

    expect(getSavedProfile().notificationsEnabled).toBe(false);
  });

  it('asks for the permission when it is turned on', async () => {
    setProfileRoutes(app.server, { notificationsEnabled: false });
    await app.launchSignedIn('/settings');

    await pressControl(/Notifications/, 'switch');

    expect(app.services.notifier.promptCount).toBe(1);
  });

  describe('when the server is unreachable', () => {
    beforeEach(async () => {
      await app.launchSignedIn('/settings');
      await app.setOnline(false);
      await pressControl(/Notifications/, 'switch');
    });

    it('returns to its saved position', () => {
      expect(screen.getByRole('switch', { name: /Notifications/ })).toBeChecked();
    });

    it('shows an error', () => {
      expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
    });
  });

  it('links to the system settings while the permission is denied', async () => {
    app.services.notifier.permission = 'denied';
    await app.launchSignedIn('/settings');

    await pressControl('Open settings');

    expect(app.services.systemUi.settingsOpenCount).toBe(1);
  });

  it('reflects a permission that was withdrawn in the background', async () => {
    await app.launchSignedIn('/settings');
    await app.setAppState('background');
    app.services.notifier.permission = 'denied';

    await app.setAppState('active');

    expect(screen.getByText(/Your phone is blocking reminders/)).toBeOnTheScreen();
  });
});

it('signs out without a network', async () => {
  await app.launchSignedIn('/settings');
  await app.setOnline(false);
  await pressControl('Sign out');

  await pressControl('Sign out');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

describe('with one queued document and one draft', () => {
  beforeEach(async () => {
    await app.launchSignedIn();
    await app.setOnline(false);
    await takePhoto(app);
    await pressControl('Send to Harbour Accounting');
    await takePhoto(app);
    await pressControl('Close');
    await pressControl('Keep for later');
    await pressControl('Settings');
  });

  it.each([
    ['Sign out', "2 documents haven't been sent"],
    ['Delete account', '2 unsent documents are discarded'],
  ])('%s warns that %s', async (rowName, expectedText) => {
    await pressControl(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
