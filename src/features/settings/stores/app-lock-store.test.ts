import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';

import { createAppLockStore } from './app-lock-store';

const STORAGE_KEY = 'app-lock/setting';
const MINUTE_MS = 60_000;

let services: FakeServices;
let store: ReturnType<typeof createAppLockStore>;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  store = createAppLockStore(AsyncStorage, services);
});

function activateAppAfter(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  store.getState().handleAppStateChange('active');
}

describe('at the start of a session', () => {
  const ENABLED_RECORD = '{"formatVersion":1,"value":{"isEnabled":true}}';

  it('is unlocked by default', async () => {
    await store.getState().restoreLock({ isRestored: true });

    expect(store.getState().status).toBe('unlocked');
  });

  it.each([
    ['enables the lock', ENABLED_RECORD],
    ['is unreadable', '{'],
  ])('is locked when the stored record %s', async (_description, json) => {
    await AsyncStorage.setItem(STORAGE_KEY, json);

    await store.getState().restoreLock({ isRestored: true });

    expect(store.getState().status).toBe('locked');
  });

  it('is enabled but unlocked right after sign-in', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, ENABLED_RECORD);

    await store.getState().restoreLock({ isRestored: false });

    expect(store.getState()).toMatchObject({ isEnabled: true, status: 'unlocked' });
  });
});

describe('while disabled', () => {
  beforeEach(() => store.getState().restoreLock({ isRestored: true }));

  it('does not lock in the background', () => {
    store.getState().handleAppStateChange('background');

    activateAppAfter(60 * MINUTE_MS);

    expect(store.getState().status).toBe('unlocked');
  });

  it('stays disabled when the enabling prompt is cancelled', async () => {
    services.deviceAuthenticator.isUserRecognized = false;

    await store.getState().enableLock('Turn on');

    expect(store.getState().isEnabled).toBe(false);
  });
});

describe('while enabled', () => {
  beforeEach(async () => {
    await store.getState().restoreLock({ isRestored: true });
    await store.getState().enableLock('Turn on');
  });

  it('covers the content in the background', () => {
    store.getState().handleAppStateChange('background');

    expect(store.getState().status).toBe('covered');
  });

  it.each([
    ['unlocked', MINUTE_MS - 1],
    ['locked', MINUTE_MS],
  ])('is %s after %d ms in the background', (expectedStatus, durationMs) => {
    store.getState().handleAppStateChange('background');

    activateAppAfter(durationMs);

    expect(store.getState().status).toBe(expectedStatus);
  });

  it.each([
    ['unlocked', 14],
    ['locked', 15],
  ])('is %s after %d minutes in the camera', (expectedStatus, minuteCount) => {
    services.systemUi.hasOpenSystemScreen = true;
    store.getState().handleAppStateChange('background');
    services.systemUi.hasOpenSystemScreen = false;

    activateAppAfter(minuteCount * MINUTE_MS);

    expect(store.getState().status).toBe(expectedStatus);
  });

  it('locks when the clock was set back in the background', () => {
    store.getState().handleAppStateChange('background');

    activateAppAfter(-MINUTE_MS);

    expect(store.getState().status).toBe('locked');
  });

  it('does not count inactive time as background time', () => {
    store.getState().handleAppStateChange('inactive');

    activateAppAfter(2 * MINUTE_MS);

    expect(store.getState().status).toBe('unlocked');
  });
});

describe('while locked', () => {
  beforeEach(async () => {
    await store.getState().enableLock('Turn on');
    await store.getState().restoreLock({ isRestored: true });
  });

  it('stays locked after a short time in the background', () => {
    store.getState().handleAppStateChange('background');

    activateAppAfter(1000);

    expect(store.getState().status).toBe('locked');
  });

  it("unlocks when the phone's passcode has been removed", async () => {
    services.deviceAuthenticator.isEnrolled = false;

    await store.getState().unlockApp('Unlock');

    expect(store.getState().status).toBe('unlocked');
  });
});
