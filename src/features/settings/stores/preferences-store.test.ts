import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';

import { i18n } from '@/src/i18n/i18n';
import { FakeSystemUi } from '@/test/fakes/fake-system-ui';

import { createPreferencesStore } from './preferences-store';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

const STORAGE_KEY = 'preferences/device';

function setPhoneLanguage(languageCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

async function restoreState() {
  const store = createPreferencesStore(AsyncStorage, new FakeSystemUi());
  await store.getState().restorePreferences();
  return store.getState();
}

it.each([
  ['vi', 'vi'],
  ['zh', 'zh-Hans'],
  ['fr', 'en-AU'],
])('defaults a phone in %s to %s', async (languageCode, expectedLanguage) => {
  setPhoneLanguage(languageCode);

  await restoreState();

  expect(i18n.language).toBe(expectedLanguage);
});

it("follows a change of the phone's language", async () => {
  setPhoneLanguage('en');
  const { applyLanguage } = await restoreState();
  setPhoneLanguage('vi');

  applyLanguage();

  expect(i18n.language).toBe('vi');
});

it("prefers a chosen language to the phone's", async () => {
  setPhoneLanguage('vi');
  const { updatePreferences } = await restoreState();

  await updatePreferences({ language: 'zh-Hans' });

  expect(i18n.language).toBe('zh-Hans');
});

it('reads a record of format version 1', async () => {
  await AsyncStorage.setItem(
    STORAGE_KEY,
    '{"formatVersion":1,"value":{"language":"vi","appearance":"dark"}}',
  );

  const { preferences } = await restoreState();

  expect(preferences).toEqual({ language: 'vi', appearance: 'dark' });
});

it('starts with the defaults when the record is unreadable', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{');

  const state = await restoreState();

  expect(state).toMatchObject({
    isRestored: true,
    preferences: { language: 'system', appearance: 'system' },
  });
});
