import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentEntryList } from '@/src/features/documents/hooks/useDocumentEntries';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import {
  buildListItems,
  buildRowItems,
  type ListItem,
} from '@/src/features/documents/lib/list-items';
import { NotLoadedState } from '@/src/shared/feedback/NotLoadedState';
import { PullToRefresh } from '@/src/shared/feedback/PullToRefresh';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { useToday } from '@/src/shared/hooks/useToday';
import { Spinner } from '@/src/shared/ui/Spinner';
import { spacing } from '@/src/theme/tokens';

import { DateHeading } from './DateHeading';
import { DocumentListSkeleton } from './DocumentListSkeleton';
import { EntryRow } from './EntryRow';
import { GroupedRow } from './GroupedRow';
import { OfflineListNote } from './OfflineListNote';

// FlashList would otherwise anchor the first row, and add a new document above the screen.
const DISABLED_SCROLL_ANCHORING = { disabled: true };

interface DocumentListProps {
  list: DocumentEntryList;
  header: ReactNode;
  emptyState: ReactNode;
  hasDateHeadings?: boolean;
  /** Runs together with the list's own refresh. */
  onRefresh?: () => unknown;
  /** Replaces the navigation to the detail view. */
  onEntryPress?: (entry: DocumentEntry) => void;
}

function openDetailView({ document }: DocumentEntry): void {
  router.navigate({ pathname: '/documents/[documentId]', params: { documentId: document.id } });
}

export function DocumentList({
  list,
  header,
  emptyState,
  hasDateHeadings = true,
  onRefresh,
  onEntryPress = openDetailView,
}: DocumentListProps): ReactNode {
  const today = useToday();
  const isOffline = useIsOffline();
  const { entries, isLoaded, refreshError, loadMoreError, refreshItems, loadMoreItems } = list;
  const items = hasDateHeadings ? buildListItems(entries, today) : buildRowItems(entries);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'heading') return <DateHeading item={item} />;
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} onPress={() => onEntryPress(item.entry)} />
      </GroupedRow>
    );
  }

  function renderFooter(): ReactNode {
    if (!isLoaded && isOffline) return <OfflineListNote onRetry={refreshItems} />;
    if (!isLoaded && !refreshError) return <DocumentListSkeleton />;
    if (!isLoaded) return entries.length === 0 ? <NotLoadedState /> : null;
    if (loadMoreError) {
      return <RetryBanner error={loadMoreError} onRetry={() => void loadMoreItems()} />;
    }
    if (list.isLoadingMore) return <Spinner />;
    return entries.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {refreshError !== null && !isOffline && (
            <RetryBanner error={refreshError} onRetry={() => void refreshItems()} />
          )}
        </View>
      }
      ListFooterComponent={<View style={items.length > 0 && styles.footer}>{renderFooter()}</View>}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([refreshItems(), onRefresh?.()])} />
      }
      onEndReached={() => {
        // FlashList can report the end after every render, which would repeat a failed request.
        if (!loadMoreError) void loadMoreItems();
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.lg },
});
