// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE, getPhoneLanguage, type Language } from './languages';
import { englishText } from './locales/en-AU';
import { vietnameseText } from './locales/vi';
import { chineseText } from './locales/zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishText };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    'en-AU': { translation: englishText },
    'zh-Hans': { translation: chineseText },
    vi: { translation: vietnameseText },
  },
  lng: getPhoneLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  // React Native renders text literally, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
