import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';

import { EmptyState } from './EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
      <Button label={t('common.notFound.action')} onPress={navigateBack} />
    </Screen>
  );
}
