import { setImmediate } from 'node:timers/promises';

import axios from 'axios';

import { createApiClient } from '@/src/api/api-client';
import { FakeServer } from '@/test/fake-server';
import { TEST_USER } from '@/test/fixtures';
import { setProfileRoutes } from '@/test/profile-routes';

import { createProfileStore } from './profile-store';

let server: FakeServer;
let store: ReturnType<typeof createProfileStore>;

beforeEach(() => {
  server = new FakeServer();
  setProfileRoutes(server);
  axios.defaults.adapter = server.adapter;
  store = createProfileStore(createApiClient('https://api.paperbark.test'));
});

it('keeps the profile when a refresh fails', async () => {
  await store.getState().refreshProfile();
  server.isReachable = false;

  await store.getState().refreshProfile();

  expect(store.getState().profile).toEqual(TEST_USER);
});

it('ignores a refresh response that is older than an update', async () => {
  server.setHandler('get', '/me', () => setImmediate(TEST_USER));
  const { refreshProfile, updateProfile } = store.getState();

  await Promise.all([refreshProfile(), updateProfile({ fullName: 'Sam Lee' })]);

  expect(store.getState().profile?.fullName).toBe('Sam Lee');
});

it('keeps the later of two updates when the first response is slow', async () => {
  server.setHandler('patch', '/me', ({ body }) =>
    body.locale === 'vi' ? setImmediate({ ...TEST_USER, ...body }) : { ...TEST_USER, ...body },
  );
  const { updateProfile } = store.getState();

  await Promise.all([updateProfile({ locale: 'vi' }), updateProfile({ locale: 'zh-Hans' })]);

  expect(store.getState().profile?.locale).toBe('zh-Hans');
});
