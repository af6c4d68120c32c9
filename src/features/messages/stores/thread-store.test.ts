import { ApiError } from '@/src/api/api-error';
import type { MessageTransport } from '@/src/features/messages/lib/message-transport';
import { FakeMessageThread } from '@/test/fake-message-thread';

import { countUnreadMessages, createThreadStore, type ThreadStore } from './thread-store';

let server: FakeMessageThread;
let transport: MessageTransport;
let thread: ThreadStore;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeMessageThread();
  server.pageSize = 2;
  transport = server.createTransport();
  thread = createThreadStore(transport);
});

function getSequences() {
  return thread.getState().messages.map(({ sequence }) => sequence);
}

it('loads only the newest page at first', async () => {
  server.addAccountantMessages(5);

  await thread.getState().syncMessages();

  expect(getSequences()).toEqual([4, 5]);
});

it('adds an older page before the loaded messages', async () => {
  server.addAccountantMessages(5);
  await thread.getState().syncMessages();

  await thread.getState().loadOlderMessages();

  expect(getSequences()).toEqual([2, 3, 4, 5]);
});

it('catches up on more than one page of missed messages', async () => {
  await thread.getState().syncMessages();
  server.addAccountantMessages(5);

  await thread.getState().syncMessages();

  expect(getSequences()).toEqual([1, 2, 3, 4, 5]);
});

it('fetches the missed messages when an event skips a sequence', async () => {
  await thread.getState().syncMessages();
  server.addAccountantMessages(2);

  thread.getState().receiveMessage(server.addAccountantMessage());
  await jest.runAllTimersAsync();

  expect(getSequences()).toEqual([1, 2, 3]);
});

it('answers simultaneous syncs with one call', async () => {
  const fetchPage = jest.spyOn(transport, 'fetchPage');

  await Promise.all([1, 2, 3].map(() => thread.getState().syncMessages()));

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('does not mark a missing message as read', async () => {
  server.addAccountantMessage();
  await thread.getState().syncMessages();
  jest.spyOn(transport, 'fetchPage').mockRejectedValue(new ApiError('network_error'));
  server.addAccountantMessage('The event of this message is lost');
  thread.getState().receiveMessage(server.addAccountantMessage());

  thread.getState().markMessagesRead();

  expect(server.readSequences.client).toBe(1);
});

it('sends a lost read position again on the next sync', async () => {
  server.addAccountantMessages(2);
  await thread.getState().syncMessages();
  jest.spyOn(transport, 'sendReadSequence').mockRejectedValueOnce(new ApiError('network_error'));
  thread.getState().markMessagesRead();

  await thread.getState().syncMessages();

  expect(server.readSequences.client).toBe(2);
});

describe('countUnreadMessages', () => {
  it("leaves out the client's own messages", async () => {
    server.addAccountantMessage();
    server.addMessage('client', { id: 'own-1', body: 'Thanks' });
    await thread.getState().syncMessages();

    expect(countUnreadMessages(thread.getState(), 0)).toBe(1);
  });

  it('uses the last known count while older unread messages are not loaded', async () => {
    server.addAccountantMessages(5);
    await thread.getState().syncMessages();

    expect(countUnreadMessages(thread.getState(), 5)).toBe(5);
  });

  it('ignores the last known count once the thread is read', async () => {
    server.addAccountantMessages(5);
    await thread.getState().syncMessages();

    thread.getState().markMessagesRead();

    expect(countUnreadMessages(thread.getState(), 5)).toBe(0);
  });
});
