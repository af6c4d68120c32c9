import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { DocumentPickerSheet } from '@/src/features/documents/components/DocumentPickerSheet';
import { useComposerParams } from '@/src/features/messages/hooks/useComposerParams';
import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import { countRemainingCharacters, isSendableText } from '@/src/features/messages/lib/message';
import { reportSendError } from '@/src/features/messages/lib/send-error';
import { EMPTY_DRAFT } from '@/src/features/messages/stores/composer-store';
import { playHaptic } from '@/src/shared/lib/haptics';
import { IconButton } from '@/src/shared/ui/IconButton';
import { durationsMs, spacing } from '@/src/theme/tokens';

import { CharacterCounter } from './CharacterCounter';
import { ComposerInput } from './ComposerInput';
import { UnsentAttachmentCard } from './UnsentAttachmentCard';

export function Composer({ onSend }: { onSend: () => void }): ReactNode {
  const { t } = useTranslation();
  const { composer, outbox } = useMessageStores();
  const { draft, isRestored, updateDraft } = useStore(composer);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const remainingCount = countRemainingCharacters(draft.text);

  // The input cannot take the focus until the screen that covers it has closed.
  useComposerParams(() => setTimeout(() => inputRef.current?.focus(), durationsMs.long));

  function handleSend(): void {
    // A second tap can arrive before the render that shows the empty draft.
    const { text, documentId } = composer.getState().draft;
    if (!isSendableText(text)) return;
    const { sendMessage } = outbox.getState();
    sendMessage(text.trim(), documentId).catch((error: unknown) => reportSendError(error, t));
    updateDraft(EMPTY_DRAFT);
    playHaptic('success');
    onSend();
  }

  return (
    <View style={styles.composer}>
      {draft.documentId !== null && (
        <UnsentAttachmentCard
          documentId={draft.documentId}
          variant="tinted"
          accessory={
            <IconButton
              icon="close"
              label={t('messages.composer.removeAttachment')}
              onPress={() => updateDraft({ documentId: null })}
            />
          }
        />
      )}
      <CharacterCounter remainingCount={remainingCount} />
      <View style={styles.controls}>
        <IconButton
          icon="paperclip"
          label={t('messages.composer.attach')}
          onPress={() => setIsPickerOpen(true)}
        />
        <ComposerInput
          ref={inputRef}
          value={draft.text}
          placeholder={t(
            draft.documentId ? 'messages.composer.addText' : 'messages.composer.label',
          )}
          isEditable={isRestored}
          isInvalid={remainingCount < 0}
          onChangeText={(text) => updateDraft({ text })}
        />
        <IconButton
          icon="arrow-up"
          label={t('messages.composer.send')}
          variant="primary"
          isDisabled={!isSendableText(draft.text)}
          onPress={handleSend}
        />
      </View>
      <DocumentPickerSheet
        isOpen={isPickerOpen}
        onSelect={({ id }) => updateDraft({ documentId: id })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
