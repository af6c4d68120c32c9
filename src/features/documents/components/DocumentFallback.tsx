import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/src/api/api-error';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { LoadFailure } from '@/src/shared/feedback/LoadFailure';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';

interface DocumentFallbackProps {
  error: unknown;
  onRetry: () => void;
}

/** The screen for a document that is loading, failed to load or does not exist. */
export function DocumentFallback({ error, onRetry }: DocumentFallbackProps): ReactNode {
  const { t } = useTranslation();
  // A link with a malformed id fails validation.
  const isNotFound = hasErrorCode(error, 'not_found', 'validation_failed');

  return (
    <Screen header={<ScreenHeader title={t('documents.title')} />}>
      {error === null && (
        <Skeleton>
          <SkeletonBlock height={300} />
          <SkeletonBlock width="60%" height={22} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={160} />
        </Skeleton>
      )}
      {error !== null && !isNotFound && <LoadFailure error={error} onRetry={onRetry} />}
      {isNotFound && (
        <>
          <EmptyState
            icon="magnify"
            title={t('documents.detail.notFoundTitle')}
            message={t('documents.detail.notFoundMessage')}
          />
          <Button
            label={t('documents.detail.notFoundAction')}
            onPress={() => router.dismissTo('/documents')}
          />
        </>
      )}
    </Screen>
  );
}
