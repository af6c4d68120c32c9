import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { spacing } from '@/src/theme/tokens';

/** Hidden while the keyboard is open, when a small phone has room only for the latest message. */
export function ThreadBanner(): ReactNode {
  const { syncError, syncMessages } = useStore(useMessageStores().thread);
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isKeyboardVisible || (!isOffline && syncError === null)) return null;
  return (
    <View style={styles.banner}>
      {isOffline ? (
        <OfflineBanner />
      ) : (
        <RetryBanner error={syncError} onRetry={() => void syncMessages()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
