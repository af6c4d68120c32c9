import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/src/features/settings/hooks/usePreferences';
import { useLanguage } from '@/src/i18n/i18n';
import { LANGUAGES } from '@/src/i18n/languages';

import { ChoiceRow } from './ChoiceRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const { preferences, updatePreferences } = usePreferences();

  // Each title is in its own language, so that a user who cannot read the current one finds theirs.
  const languageChoices = LANGUAGES.map((language) => ({
    value: language,
    title: t(`settings.language.names.${language}`, { lng: language }),
    description:
      language === currentLanguage ? undefined : t(`settings.language.names.${language}`),
  }));

  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language.title')}
      choices={[{ value: 'system', title: t('settings.matchPhone') }, ...languageChoices]}
      selectedValue={preferences.language}
      onSelect={(language) => updatePreferences({ language })}
    />
  );
}
