import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/src/api/api-error';
import type { MessageTransport } from '@/src/features/messages/lib/message-transport';
import { waitForDelay } from '@/src/shared/lib/delay';
import { FakeMessageThread } from '@/test/fake-message-thread';

import { createMessageStores, loadMessageStores, type MessageStores } from './message-stores';
import { MessageNotStoredError } from './outbox-store';

let server: FakeMessageThread;
let transport: MessageTransport;
let stores: MessageStores;

async function openStores() {
  stores = createMessageStores(transport, AsyncStorage);
  await loadMessageStores(stores);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeMessageThread();
  transport = server.createTransport();
  await openStores();
});

function sendMessage(body: string) {
  return Promise.allSettled([stores.outbox.getState().sendMessage(body, null)]);
}

function failNextSend() {
  jest.spyOn(transport, 'sendMessage').mockRejectedValueOnce(new ApiError('network_error'));
}

function dropNextAcknowledgement() {
  jest.spyOn(transport, 'sendMessage').mockImplementationOnce((message) => {
    server.addMessage('client', message);
    return Promise.reject(new ApiError('timeout'));
  });
}

function retryUnsentMessages() {
  const { unsentMessages, retryMessage } = stores.outbox.getState();
  return Promise.all(unsentMessages.map(retryMessage));
}

function getBodies() {
  return {
    sent: stores.thread.getState().messages.map(({ body }) => body),
    unsent: stores.outbox.getState().unsentMessages.map(({ body }) => body),
  };
}

it('keeps one message when a stored message is retried', async () => {
  dropNextAcknowledgement();
  await sendMessage('Hello');

  await retryUnsentMessages();

  expect(server.messages).toHaveLength(1);
  expect(getBodies()).toEqual({ sent: ['Hello'], unsent: [] });
});

it('keeps both messages when the same text is sent twice', async () => {
  await sendMessage('Hello');

  await sendMessage('Hello');

  expect(getBodies()).toEqual({ sent: ['Hello', 'Hello'], unsent: [] });
});

it.each([
  ['the next sync', () => stores.thread.getState().syncMessages()],
  ['a restart', openStores],
])('resolves an unacknowledged message that did arrive on %s', async (_description, recover) => {
  dropNextAcknowledgement();
  await sendMessage('Hello');

  await recover();

  expect(getBodies()).toEqual({ sent: ['Hello'], unsent: [] });
});

it('restores unsent messages as failed, in the order they were written', async () => {
  for (const body of ['First', 'Second', 'Third']) {
    failNextSend();
    await sendMessage(body);
    jest.advanceTimersByTime(1000);
  }

  await openStores();

  expect(stores.outbox.getState().unsentMessages).toMatchObject([
    { body: 'First', status: 'failed' },
    { body: 'Second', status: 'failed' },
    { body: 'Third', status: 'failed' },
  ]);
});

it('sends messages in order when the first is slow', async () => {
  jest.spyOn(transport, 'sendMessage').mockImplementationOnce(async (message) => {
    await waitForDelay(500);
    return server.addMessage('client', message);
  });

  await Promise.all([sendMessage('First'), sendMessage('Second'), jest.runAllTimersAsync()]);

  expect(getBodies().sent).toEqual(['First', 'Second']);
});

it('sends a message when the storage write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await sendMessage('Hello');

  expect(getBodies()).toEqual({ sent: ['Hello'], unsent: [] });
});

it('reports a message that was neither sent nor stored', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  failNextSend();

  const result = stores.outbox.getState().sendMessage('Hello', null);

  await expect(result).rejects.toThrow(MessageNotStoredError);
});

it('does not send a message that is removed while it waits', async () => {
  const result = sendMessage('Hello');
  const { unsentMessages, removeMessage } = stores.outbox.getState();

  unsentMessages.forEach(({ id }) => removeMessage(id));
  await result;

  expect(server.messages).toEqual([]);
});

it.each([
  ['behind', '2027-01-09T09:27:00'],
  ['ahead', '2027-01-09T09:37:00'],
])("keeps the server's order across a disconnect with the clock 5 minutes %s", async (_, now) => {
  jest.setSystemTime(new Date(now));
  await sendMessage('Client 1');
  server.addAccountantMessage('Accountant 1');
  dropNextAcknowledgement();
  await sendMessage('Client 2');
  failNextSend();
  await sendMessage('Client 3');
  server.addAccountantMessage('Accountant 2');

  await stores.thread.getState().syncMessages();
  await retryUnsentMessages();

  expect(getBodies().sent).toEqual([
    'Client 1',
    'Accountant 1',
    'Client 2',
    'Accountant 2',
    'Client 3',
  ]);
});
