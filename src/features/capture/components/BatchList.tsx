import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listBatchEntries } from '@/src/features/capture/lib/batch-sections';
import { spacing } from '@/src/theme/tokens';

import { BatchHeader, type BatchProps } from './BatchHeader';
import { BatchRow } from './BatchRow';

// By default the list would scroll after a visible row that moves to another section.
const DISABLED_SCROLL_ANCHORING = { disabled: true };

export function BatchList(props: BatchProps): ReactNode {
  return (
    <FlashList
      data={listBatchEntries(props.items)}
      keyExtractor={({ item }) => item.draft.id}
      renderItem={({ item: entry }) => <BatchRow entry={entry} />}
      ListHeaderComponent={<BatchHeader {...props} />}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
