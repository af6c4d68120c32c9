import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftNotice } from '@/src/features/capture/components/DraftNotice';
import {
  useInvitations,
  useOptionalCurrentWorkspace,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import { Banner } from '@/src/shared/feedback/Banner';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';

import { UnsentWorkNotices } from './UnsentWorkNotices';

export function HomeNotices(): ReactNode {
  const { t } = useTranslation();
  const workspace = useOptionalCurrentWorkspace();
  const invitationCount = useInvitations().pending.length;

  return (
    <>
      <OfflineBanner />
      {workspace && <DraftNotice firmId={workspace.id} />}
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
