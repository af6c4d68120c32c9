import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/shared/ui/IconButton';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="account-outline"
      label={t('workspaces.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
