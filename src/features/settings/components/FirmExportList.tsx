import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportDocuments } from '@/src/features/documents/hooks/useExportDocuments';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Spinner } from '@/src/shared/ui/Spinner';

export function FirmExportList(): ReactNode {
  const workspaces = useWorkspaces();

  if (workspaces.length === 0) return null;
  return (
    <RowGroup>
      {workspaces.map((workspace) => (
        <FirmExportRow key={workspace.id} workspace={workspace} />
      ))}
    </RowGroup>
  );
}

function FirmExportRow({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const documentExport = useExportDocuments();

  return (
    <ListRow
      title={workspace.name}
      description={t('settings.deletion.export')}
      trailing={
        documentExport.isPending ? <Spinner /> : <Icon name="tray-arrow-down" color="primary" />
      }
      onPress={() => documentExport.run(workspace)}
    />
  );
}
