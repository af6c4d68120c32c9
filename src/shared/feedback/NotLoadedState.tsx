import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NotLoadedState(): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.notLoaded.title')}
      message={t('common.notLoaded.message')}
    />
  );
}
