import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvitations } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Banner } from '@/src/shared/feedback/Banner';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';

import { UnsentWorkNotices } from './UnsentWorkNotices';

export function HomeNotices(): ReactNode {
  const { t } = useTranslation();
  const invitationCount = useInvitations().pending.length;

  return (
    <>
      <OfflineBanner />
      <UnsentWorkNotices />
      {invitationCount > 0 && (
        <Banner
          tone="info"
          icon="email-outline"
          message={t('home.pendingInvitations', { count: invitationCount })}
          action={{ label: t('common.view'), onPress: () => router.navigate('/invitations') }}
        />
      )}
    </>
  );
}
