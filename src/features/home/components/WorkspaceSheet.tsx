import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@/src/features/messages/hooks/useUnreadMessageCount';
import {
  useOptionalCurrentWorkspace,
  useWorkspaces,
  useWorkspaceStores,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import { Avatar } from '@/src/shared/ui/Avatar';
import { RowGroup } from '@/src/shared/ui/RowGroup';

interface WorkspaceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function WorkspaceSheet({ isOpen, onClose }: WorkspaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  const { selectWorkspace } = useWorkspaceStores();

  return (
    <Sheet isOpen={isOpen} title={t('home.switchFirm')} onClose={onClose}>
      <RowGroup>
        {workspaces.map((workspace) => (
          <WorkspaceRow
            key={workspace.id}
            workspace={workspace}
            onPress={() => {
              selectWorkspace(workspace.id);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function WorkspaceRow({
  workspace,
  onPress,
}: {
  workspace: Workspace;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const currentWorkspace = useOptionalCurrentWorkspace();
  const unreadCount = useUnreadMessageCount(workspace.id);

  return (
    <RadioRow
      title={workspace.name}
      description={unreadCount > 0 ? t('home.unreadMessages', { count: unreadCount }) : undefined}
      leading={!isLargeText && <Avatar name={workspace.name} imageUrl={workspace.logoUrl} />}
      isSelected={workspace.id === currentWorkspace?.id}
      onPress={onPress}
    />
  );
}
