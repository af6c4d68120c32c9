import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/src/shared/hooks/useIsOffline';

import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return <Banner tone="info" icon="wifi-off" message={t('common.offline')} />;
}
