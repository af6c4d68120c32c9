import { isSameDay } from 'date-fns/isSameDay';

import type { UnsentMessage } from '@/src/features/messages/stores/outbox-store';

import type { Message } from './message';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

export interface ThreadRow {
  message: Message | UnsentMessage;
  /** The instant to show in a day separator above the message, or null for no separator. */
  separatorTime: string | null;
  /** A group is a run of messages from one sender. Its last message shows the time. */
  isLastInGroup: boolean;
}

/** Returns the rows newest first. Unsent messages are the newest, whatever the phone's clock says. */
export function buildThreadRows(messages: Message[], unsentMessages: UnsentMessage[]): ThreadRow[] {
  const allMessages = [...messages, ...unsentMessages];

  return allMessages
    .map((message, index) => ({
      message,
      separatorTime: startsNewDay(message, allMessages[index - 1]) ? getTime(message) : null,
      isLastInGroup: !isSameGroup(messages[index], messages[index + 1]),
    }))
    .reverse();
}

function getTime(message: ThreadRow['message']): string {
  return 'sentAt' in message ? message.sentAt : message.createdAt;
}

function startsNewDay(
  message: ThreadRow['message'],
  previousMessage: ThreadRow['message'] | undefined,
): boolean {
  if (!previousMessage) return true;
  const timeMs = Date.parse(getTime(message));
  const previousTimeMs = Date.parse(getTime(previousMessage));
  return timeMs > previousTimeMs && !isSameDay(timeMs, previousTimeMs);
}

function isSameGroup(message: Message | undefined, nextMessage: Message | undefined): boolean {
  if (!message || message.senderRole !== nextMessage?.senderRole) return false;
  const intervalMs = Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt);
  return intervalMs <= MAX_GROUP_INTERVAL_MS && !startsNewDay(nextMessage, message);
}
