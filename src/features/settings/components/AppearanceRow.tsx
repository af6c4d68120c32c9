import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/src/features/settings/hooks/usePreferences';

import { ChoiceRow } from './ChoiceRow';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <ChoiceRow
      icon="theme-light-dark"
      title={t('settings.appearance.title')}
      choices={[
        { value: 'system', title: t('settings.matchPhone'), icon: 'cellphone' },
        { value: 'light', title: t('settings.appearance.light'), icon: 'weather-sunny' },
        { value: 'dark', title: t('settings.appearance.dark'), icon: 'weather-night' },
      ]}
      selectedValue={preferences.appearance}
      onSelect={(appearance) => updatePreferences({ appearance })}
    />
  );
}
