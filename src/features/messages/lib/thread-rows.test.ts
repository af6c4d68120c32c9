import type { UnsentMessage } from '@/src/features/messages/stores/outbox-store';
import { createMessage } from '@/test/fake-message-thread';

import { buildThreadRows } from './thread-rows';

function createMessagesSentAt(...times: string[]) {
  return times.map((sentAt, index) => createMessage({ sequence: index + 1, sentAt }));
}

function createUnsentMessage(createdAt: string): UnsentMessage {
  return { id: 'unsent-1', body: 'Hello', documentId: null, createdAt, status: 'failed' };
}

it('puts a separator above the first message of each day', () => {
  const messages = createMessagesSentAt('2027-01-08T09:00', '2027-01-08T23:59', '2027-01-09T00:01');

  const rows = buildThreadRows(messages, []);

  expect(rows.map((row) => row.separatorTime)).toEqual([
    '2027-01-09T00:01',
    null,
    '2027-01-08T09:00',
  ]);
});

it('ends a group after a pause of more than five minutes', () => {
  const messages = createMessagesSentAt('2027-01-09T09:00', '2027-01-09T09:05', '2027-01-09T09:11');

  const rows = buildThreadRows(messages, []);

  expect(rows.map((row) => row.isLastInGroup)).toEqual([true, true, false]);
});

it('ends a group when the sender changes', () => {
  const messages = [createMessage(), createMessage({ sequence: 2, senderRole: 'client' })];

  const rows = buildThreadRows(messages, []);

  expect(rows.map((row) => row.isLastInGroup)).toEqual([true, true]);
});

it("keeps an unsent message in the latest day when the phone's clock is behind", () => {
  const messages = createMessagesSentAt('2027-01-09T00:02');

  const [newestRow] = buildThreadRows(messages, [createUnsentMessage('2027-01-08T23:58')]);

  expect(newestRow).toMatchObject({ message: { id: 'unsent-1' }, separatorTime: null });
});
