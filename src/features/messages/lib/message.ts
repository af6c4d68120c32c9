import type { Schemas } from '@/src/api/types';
import { countCodePoints } from '@/src/shared/lib/text';

const MAX_BODY_LENGTH = 2000;

export type Message = Schemas['MessageResponse'];

/** Negative when the text is too long. Surrounding whitespace is not sent, so it is not counted. */
export function countRemainingCharacters(text: string): number {
  return MAX_BODY_LENGTH - countCodePoints(text.trim());
}

export function isSendableText(text: string): boolean {
  return text.trim() !== '' && countRemainingCharacters(text) >= 0;
}

/** Returns each message once, in the server's order, and `messages` itself when nothing is new. */
export function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
  const knownIds = new Set(messages.map(({ id }) => id));
  const newMessages = incomingMessages.filter(({ id }) => !knownIds.has(id));
  if (newMessages.length === 0) return messages;
  return [...messages, ...newMessages].sort((first, second) => first.sequence - second.sequence);
}
