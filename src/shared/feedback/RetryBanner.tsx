import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/src/shared/lib/error-message';

import { Banner } from './Banner';

export interface RetryBannerProps {
  error: unknown;
  onRetry: () => void;
}

export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
