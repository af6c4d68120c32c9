import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMessageStores } from '@/src/features/messages/hooks/useMessageStores';
import type { Message } from '@/src/features/messages/lib/message';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';

import { AttachmentCard } from './AttachmentCard';
import { MessageBubble } from './MessageBubble';

interface SentMessageViewProps {
  message: Message;
  isCaptionVisible: boolean;
}

export function SentMessageView({ message, isCaptionVisible }: SentMessageViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { thread } = useMessageStores();
  const isRead = useStore(thread, (state) => state.readSequences.accountant >= message.sequence);
  const isOwn = message.senderRole === 'client';
  const { document } = message;

  function getCaption(): string {
    const time = formatTime(message.sentAt);
    return isOwn ? t(isRead ? 'messages.status.read' : 'messages.status.sent', { time }) : time;
  }

  return (
    <MessageBubble
      body={message.body}
      isOwn={isOwn}
      caption={isCaptionVisible ? getCaption() : null}
      attachment={
        document && (
          <Touchable onPress={() => router.navigate(`/documents/${document.id}`)}>
            <AttachmentCard
              document={document}
              variant={isOwn ? 'brand' : 'tinted'}
              accessory={
                <Icon name="chevron-right" color={isOwn ? 'onSurfaceBrand' : 'textMuted'} />
              }
            />
          </Touchable>
        )
      }
    />
  );
}
