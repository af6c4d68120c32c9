import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import type { ThreadRow } from '@/src/features/messages/lib/thread-rows';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Spinner } from '@/src/shared/ui/Spinner';
import { spacing } from '@/src/theme/tokens';

import { MessageRow } from './MessageRow';

/** Within this distance of the latest message, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
  ref: Ref<FlatList<ThreadRow>>;
  /** Newest first. */
  rows: ThreadRow[];
  onScrollToLatest: () => void;
}

/** The list is inverted, so that older pages and a shorter viewport never move the latest message. */
export function MessageList({ ref, rows, onScrollToLatest }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { thread } = useMessageStores();
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  function handleEndReached(): void {
    const { loadOlderError, loadOlderMessages } = thread.getState();
    // The retry banner changes the content's length, which reports the end again.
    if (!loadOlderError) void loadOlderMessages();
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={ref}
        inverted
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={renderRow}
        ListFooterComponent={OlderMessagesStatus}
        onEndReached={handleEndReached}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        // On Android, text in a clipped row can no longer be selected.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            label={t('messages.scrollToLatest')}
            onPress={onScrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

function renderRow({ item }: ListRenderItemInfo<ThreadRow>): ReactElement {
  return <MessageRow {...item} />;
}

function OlderMessagesStatus(): ReactNode {
  const { olderCursor, loadOlderError, loadOlderMessages } = useStore(useMessageStores().thread);

  if (olderCursor === null) return null;
  return (
    <View style={styles.olderStatus}>
      {loadOlderError ? (
        <RetryBanner error={loadOlderError} onRetry={() => void loadOlderMessages()} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
  olderStatus: { paddingVertical: spacing.lg },
});
