import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentEntries } from '@/src/features/documents/hooks/useDocumentEntries';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { spacing } from '@/src/theme/tokens';

import { DocumentList } from './DocumentList';

interface RequestDocumentListProps {
  requestId: string;
  header: ReactNode;
  onRefresh?: () => unknown;
}

/** The documents of one request, including those that are still on the phone. */
export function RequestDocumentList({
  requestId,
  header,
  onRefresh,
}: RequestDocumentListProps): ReactNode {
  const { t } = useTranslation();
  const list = useDocumentEntries(useCurrentWorkspace().id, { requestId });
  const count = list.entries.length;
  const hasFinalCount = count > 0 && list.isLoaded && list.nextCursor === null;
  const title = hasFinalCount
    ? t('documents.attached.count', { count })
    : t('documents.attached.title');

  return (
    <DocumentList
      list={list}
      hasDateHeadings={false}
      onRefresh={onRefresh}
      header={
        <View style={styles.header}>
          {header}
          <SectionHeading title={title} />
        </View>
      }
      emptyState={
        <RowGroup>
          <ListRow
            icon="file-plus-outline"
            title={t('documents.attached.emptyTitle')}
            description={t('documents.attached.emptyMessage')}
          />
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
