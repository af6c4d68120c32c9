import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { spacing } from '@/src/theme/tokens';

/** Fills the thread's area while there is no message to show. A tap on it closes the keyboard. */
export function ThreadPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const firmName = useCurrentWorkspace().name;
  const { isLoaded, syncError } = useStore(useMessageStores().thread);
  const state = isLoaded ? 'empty' : 'notLoaded';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isLoaded || syncError ? (
        <EmptyState
          icon={isLoaded ? 'message-text-outline' : 'cloud-off-outline'}
          title={t(`messages.${state}.title`)}
          message={t(`messages.${state}.message`, { firmName })}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock width="70%" height={64} />
          <View style={styles.ownMessage}>
            <SkeletonBlock width="45%" height={42} />
          </View>
          <SkeletonBlock width="60%" height={42} />
        </Skeleton>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  ownMessage: { alignItems: 'flex-end' },
});
