import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { useVisibleThreadSync } from '@/src/features/messages/hooks/useVisibleThreadSync';
import { buildThreadRows, type ThreadRow } from '@/src/features/messages/lib/thread-rows';

import { Composer } from './Composer';
import { KeyboardSpacer } from './KeyboardSpacer';
import { MessageList } from './MessageList';
import { ThreadBanner } from './ThreadBanner';
import { ThreadPlaceholder } from './ThreadPlaceholder';

export function MessagesScreen(): ReactNode {
  const { thread, outbox } = useMessageStores();
  const messages = useStore(thread, (state) => state.messages);
  const { unsentMessages } = useStore(outbox);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const rows = buildThreadRows(messages, unsentMessages);

  useVisibleThreadSync();

  function scrollToLatest(): void {
    // On Android, inserting a row cancels an animated scroll.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.screen}>
      <ThreadBanner />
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
});
