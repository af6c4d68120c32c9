import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { useVisibleThreadSync } from '@/src/features/messages/hooks/useVisibleThreadSync';
import { buildThreadRows, type ThreadRow } from '@/src/features/messages/lib/thread-rows';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { spacing } from '@/src/theme/tokens';

import { Composer } from './Composer';
import { KeyboardSpacer } from './KeyboardSpacer';
import { MessageList } from './MessageList';
import { ThreadPlaceholder } from './ThreadPlaceholder';

export function MessagesScreen(): ReactNode {
  const { thread, outbox } = useMessageStores();
  const { messages, syncError, syncMessages } = useStore(thread);
  const { unsentMessages } = useStore(outbox);
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const rows = buildThreadRows(messages, unsentMessages);

  useVisibleThreadSync();

  function scrollToLatest(): void {
    // On Android, inserting a row cancels an animated scroll.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.screen}>
      {/* Above the keyboard, a small phone has room only for the latest message. */}
      {syncError !== null && !isOffline && !isKeyboardVisible && (
        <View style={styles.banner}>
          <RetryBanner error={syncError} onRetry={() => void syncMessages()} />
        </View>
      )}
      {rows.length > 0 ? (
        <MessageList ref={listRef} rows={rows} onScrollToLatest={scrollToLatest} />
      ) : (
        <ThreadPlaceholder />
      )}
      <Composer onSend={scrollToLatest} />
      <KeyboardSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
