import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { buildRequestRows, type RequestRow } from '@/src/features/requests/lib/request-overview';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { PullToRefresh } from '@/src/shared/feedback/PullToRefresh';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { useToday } from '@/src/shared/hooks/useToday';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { spacing } from '@/src/theme/tokens';

import { FulfilledToggle } from './FulfilledToggle';
import { RequestCard } from './RequestCard';
import { RequestsOverview } from './RequestsOverview';
import { RequestsSkeleton } from './RequestsSkeleton';

interface RequestsScreenProps {
  notices: ReactNode;
  onCapture: () => void;
}

export function RequestsScreen({ notices, onCapture }: RequestsScreenProps): ReactNode {
  const { t } = useTranslation();
  const { items, isLoaded, refreshError, refreshItems } = useRequests(useCurrentWorkspace().id);
  const isOffline = useIsOffline();
  const [isFulfilledExpanded, setIsFulfilledExpanded] = useState(false);
  const rows = buildRequestRows(items, useToday(), isFulfilledExpanded);

  function renderOverview(): ReactNode {
    if (isLoaded) return <RequestsOverview requests={items} onCapture={onCapture} />;
    if (!refreshError) return <RequestsSkeleton />;
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('requests.notLoaded.title')}
        message={t('requests.notLoaded.message')}
      />
    );
  }

  function renderRow(row: RequestRow): ReactNode {
    switch (row.type) {
      case 'request':
        return <RequestCard request={row.request} />;
      case 'heading':
        return (
          <SectionHeading
            title={t(`requests.sections.${row.key}`)}
            color={row.key === 'overdue' ? 'danger' : 'textMuted'}
          />
        );
      case 'fulfilledToggle':
        return (
          <FulfilledToggle
            requestCount={row.requestCount}
            isExpanded={isFulfilledExpanded}
            onPress={() => setIsFulfilledExpanded(!isFulfilledExpanded)}
          />
        );
    }
  }

  const refreshControl = <PullToRefresh onRefresh={refreshItems} />;
  const header = (
    <View style={styles.header}>
      {refreshError !== null && !isOffline && (
        <RetryBanner error={refreshError} onRetry={() => void refreshItems()} />
      )}
      {notices}
      {renderOverview()}
    </View>
  );

  // A FlashList header cannot grow, which an empty state needs to centre itself.
  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {header}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      // A new overdue request must push the list down, not appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  emptyContent: { flexGrow: 1 },
  header: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  row: { paddingTop: spacing.md },
});
