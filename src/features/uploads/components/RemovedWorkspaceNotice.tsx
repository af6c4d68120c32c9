import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobsWithoutWorkspace } from '@/src/features/uploads/hooks/useUploads';
import { Banner } from '@/src/shared/feedback/Banner';

export function RemovedWorkspaceNotice(): ReactNode {
  const { t } = useTranslation();
  const jobCount = useJobsWithoutWorkspace().length;

  if (jobCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('uploads.removedWorkspaceNotice', { count: jobCount })}
      action={{ label: t('common.view'), onPress: () => router.navigate('/unsent-documents') }}
    />
  );
}
