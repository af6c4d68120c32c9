import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { reportSendError } from '@/src/features/messages/lib/send-error';
import type { UnsentMessage } from '@/src/features/messages/stores/outbox-store';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { playHaptic } from '@/src/shared/lib/haptics';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Touchable } from '@/src/shared/ui/Touchable';
import { spacing } from '@/src/theme/tokens';

import { BUBBLE_INSET, MessageBubble } from './MessageBubble';
import { UnsentAttachmentCard } from './UnsentAttachmentCard';

export function UnsentMessageView({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useMessageStores();
  const isOffline = useIsOffline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, body, documentId, status } = message;
  const attachment = documentId && <UnsentAttachmentCard documentId={documentId} variant="brand" />;

  function handleRetry(): void {
    playHaptic('light');
    const { retryMessage } = outbox.getState();
    retryMessage(message).catch((error: unknown) => reportSendError(error, t));
  }

  // A socket stays open for a while after the network goes, so the send is still waiting.
  if (status === 'sending' && !isOffline) {
    const caption = t('messages.status.sending');
    return (
      <View style={styles.pendingMessage}>
        <MessageBubble body={body} isOwn attachment={attachment} caption={caption} />
      </View>
    );
  }
  return (
    <View style={styles.failedMessage}>
      <IconButton
        icon="trash-can-outline"
        label={t('messages.discard.action')}
        isDisabled={status === 'sending'}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Touchable onPress={handleRetry} style={styles.retryTarget}>
        <MessageBubble
          body={body}
          isOwn
          isSelectable={false}
          attachment={attachment}
          caption={t('messages.status.failed')}
          captionColor="danger"
        />
      </Touchable>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('messages.discard.title')}
        message={t('messages.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keep')}
        isDestructive
        onConfirm={() => outbox.getState().removeMessage(id)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pendingMessage: { paddingLeft: BUBBLE_INSET },
  failedMessage: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  retryTarget: { flexShrink: 1 },
});
