import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import { EmptyState } from './EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
      <Button label={t('common.crash.action')} icon="refresh" onPress={() => void retry()} />
    </Screen>
  );
}
