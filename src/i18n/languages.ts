import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en-AU', 'zh-Hans', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en-AU';

/** Returns the first of the phone's preferred languages that the app has. */
export function getPhoneLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language.split('-')[0] === languageCode),
  );
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}
