import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSocketEvent } from '@/src/api/socket-context';
import { useOpenInWorkspace } from '@/src/features/workspaces/hooks/useOpenInWorkspace';
import {
  useOptionalCurrentWorkspace,
  useWorkspaces,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import { showToast } from '@/src/shared/feedback/toast';

/** Tells the client about a message from an accountant. */
export function NewMessageNotice(): ReactNode {
  const { t } = useTranslation();
  const pathname = usePathname();
  const workspaces = useWorkspaces();
  const currentWorkspace = useOptionalCurrentWorkspace();
  const openInWorkspace = useOpenInWorkspace();

  useSocketEvent('message:new', ({ firmId, senderRole }) => {
    const workspace = workspaces.find(({ id }) => id === firmId);
    if (!workspace || senderRole === 'client') return;

    const notice = t('messages.newMessage', { firmName: workspace.name });
    if (pathname === '/messages' && firmId === currentWorkspace?.id) {
      AccessibilityInfo.announceForAccessibility(notice);
    } else {
      showToast('info', notice, () => openInWorkspace({ firmId, tab: '/messages' }));
    }
  });

  return null;
}
