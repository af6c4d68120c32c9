import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { FakeServer, HttpError } from '@/test/fake-server';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { TEST_USER } from '@/test/fixtures';

import { createAuthStore, type Session } from './auth-store';

let server: FakeServer;
let services: FakeServices;
let store: ReturnType<typeof createAuthStore>;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
  axios.defaults.adapter = server.adapter;
  services = createFakeServices();
  store = createAuthStore(services, AsyncStorage);
});

async function signIn(userId = TEST_USER.id, email = `${userId}@example.com`) {
  server.setHandler('post', '/auth/verify', () => ({
    token: `token-${userId}`,
    user: { ...TEST_USER, id: userId },
  }));
  await store.getState().verifyCode(email, '482913', 'en-AU');
  return store.getState().session as Session;
}

async function signInWithUnsentWork() {
  const session = await signIn();
  const { storage, directoryPath } = session.userData;
  await storage.setItem('job', 'unsent');
  const photoUri = services.fileStorage.addTemporaryFile('photo');
  await services.fileStorage.copyFile(photoUri, `${directoryPath}/page.jpg`);
  return session;
}

async function restartApp() {
  store = createAuthStore(services, AsyncStorage);
  await Promise.all([store.getState().restoreSession(), jest.runAllTimersAsync()]);
}

async function receiveError(session: Session, error: HttpError) {
  server.setError('get', '/me', error);
  await session.api.get('/me').catch(() => null);
  await jest.runAllTimersAsync();
}

describe('restoreSession', () => {
  it('restores the session after a restart', async () => {
    await signIn();

    await restartApp();

    expect(store.getState().session).toMatchObject({ userId: TEST_USER.id, isRestored: true });
  });

  it('stays signed in when a secure store read fails once', async () => {
    await signInWithUnsentWork();
    services.secureStorage.failingReadCount = 1;

    await restartApp();

    expect(await store.getState().session?.userData.storage.getItem('job')).toBe('unsent');
  });

  it('restores the session later when the secure store is unreadable at launch', async () => {
    await signIn();
    services.secureStorage.failingReadCount = Infinity;
    await restartApp();
    services.secureStorage.failingReadCount = 0;

    await store.getState().restoreSession();

    expect(store.getState().session?.userId).toBe(TEST_USER.id);
  });

  it('removes a token that outlived an uninstall', async () => {
    await signIn();
    await AsyncStorage.clear();

    await restartApp();

    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('verifyCode', () => {
  it("removes a deleted account's files when its address signs in as a new user", async () => {
    const { email } = await signInWithUnsentWork();
    await store.getState().signOut();

    await signIn('user-2', email);

    expect(services.fileStorage.listAllPaths()).toEqual([]);
  });

  it("keeps another address's files", async () => {
    await signInWithUnsentWork();
    await store.getState().signOut();

    await signIn('user-2');

    expect(services.fileStorage.listAllPaths()).toHaveLength(1);
  });
});

describe('signOut', () => {
  it('leaves no pending share for the next user', async () => {
    await signIn();
    const uri = services.fileStorage.addTemporaryFile('invoice');
    services.fileSharing.emitIncomingFiles([{ uri, name: 'invoice.pdf' }]);

    await store.getState().signOut();

    expect(await services.fileSharing.getIncomingFiles()).toEqual([]);
  });

  it('leaves no pending photo for the next user', async () => {
    await signIn();
    services.filePicker.pendingPhotos = [{ uri: services.imageEditor.addJpeg(), name: null }];

    await store.getState().signOut();

    expect(services.filePicker.getPendingPhotos()).toEqual([]);
  });

  it('revokes the session on the server', async () => {
    await signIn();

    await store.getState().signOut();

    expect(server.getRequests('delete', '/auth/session')).toHaveLength(1);
  });

  it('removes the token without a network', async () => {
    await signIn();
    server.isReachable = false;

    await store.getState().signOut();

    expect(services.secureStorage.items.size).toBe(0);
  });

  it('cancels scheduled notifications', async () => {
    await signIn();
    const reminder = { id: 'due', title: 'Due', body: '', deliveryTime: new Date(), data: {} };
    await services.notifier.scheduleNotification(reminder);

    await store.getState().signOut();

    expect(await services.notifier.listScheduledIds()).toEqual([]);
  });

  it.each([
    ['the same user', TEST_USER.id, ['job']],
    ['another user', 'user-2', []],
  ])('leaves %s only their own unsent work', async (_description, userId, expectedKeys) => {
    await signInWithUnsentWork();
    await store.getState().signOut();

    const session = await signIn(userId);

    expect(await session.userData.storage.getAllKeys()).toEqual(expectedKeys);
  });
});

describe('a 401', () => {
  it('ends the session', async () => {
    const session = await signIn();

    await receiveError(session, new HttpError(401, 'unauthenticated'));

    expect(store.getState().session).toBeNull();
  });

  it('does not end a later session', async () => {
    const earlierSession = await signIn();
    await store.getState().signOut();
    await signIn('user-2');

    await receiveError(earlierSession, new HttpError(401, 'unauthenticated'));

    expect(store.getState().session?.userId).toBe('user-2');
  });

  it.each([
    ['unauthenticated', 1],
    ['account_deleted', 0],
  ] as const)('with code %s leaves %i unsent files', async (code, expectedFileCount) => {
    const session = await signInWithUnsentWork();

    await receiveError(session, new HttpError(401, code));

    expect(services.fileStorage.listAllPaths()).toHaveLength(expectedFileCount);
  });
});

describe('deleteAccount', () => {
  it("leaves nothing in the phone's storage", async () => {
    await signInWithUnsentWork();
    server.setHandler('delete', '/me', () => undefined);

    await store.getState().deleteAccount();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.fileStorage.listAllPaths()).toEqual([]);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('rejects a write by work that was still in flight', async () => {
    const { userData } = await signIn();
    server.setHandler('delete', '/me', () => undefined);

    await store.getState().deleteAccount();

    await expect(userData.storage.setItem('job', 'late')).rejects.toThrow('was deleted');
  });

  it('removes nothing without a network', async () => {
    await signInWithUnsentWork();
    server.isReachable = false;

    await expect(store.getState().deleteAccount()).rejects.toThrow('network_error');

    expect(await store.getState().session?.userData.storage.getItem('job')).toBe('unsent');
  });
});
