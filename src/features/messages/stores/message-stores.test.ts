import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ApiError } from '@/src/api/api-error';
import type { Message } from '@/src/features/messages/lib/message';
import type { MessageTransport } from '@/src/features/messages/lib/message-transport';
import { FakeMessageThread } from '@/test/fake-message-thread';

import { createMessageStores, loadMessageStores, type MessageStores } from './message-stores';

const PAGE_SIZE = 3;
const FETCH_TIMEOUT_MS = 12_000;

/** How long a packet travels, or null for a lost packet. */
const packetDelayArbitrary = fc.constantFrom(0, 20, 300, 4000, 11_000, null);
const stepArbitrary = fc.record({
  action: fc.constantFrom('send', 'retry', 'reply', 'replyBurst', 'toggleConnection', 'loadOlder'),
  pauseMs: fc.constantFrom(0, 100, 5000, 15_000),
});

/** The app's stores and the server, joined by a network that delays, reorders and loses packets. */
class Simulation {
  readonly server = new FakeMessageThread();
  readonly sentBodies: string[] = [];
  readonly stores = createMessageStores(this.createTransport(), AsyncStorage);
  private isConnected = true;

  constructor(private packetDelaysMs: (number | null)[]) {
    this.server.pageSize = PAGE_SIZE;
  }

  readonly actions = {
    send: () => {
      const body = `Question ${this.sentBodies.length}`;
      this.sentBodies.push(body);
      void Promise.allSettled([this.stores.outbox.getState().sendMessage(body, null)]);
    },
    retry: () => {
      const { unsentMessages, retryMessage } = this.stores.outbox.getState();
      void Promise.allSettled(unsentMessages.map(retryMessage));
    },
    reply: () => this.publishMessage(this.server.addAccountantMessage()),
    replyBurst: () => {
      const messages = this.server.addAccountantMessages(2 * PAGE_SIZE + 1);
      messages.forEach((message) => this.publishMessage(message));
    },
    toggleConnection: () => {
      this.isConnected = !this.isConnected;
      if (this.isConnected) void this.stores.thread.getState().syncMessages();
    },
    loadOlder: () => void this.stores.thread.getState().loadOlderMessages(),
  };

  async restoreNetwork() {
    this.packetDelaysMs = [];
    this.isConnected = true;
    await jest.runAllTimersAsync();
    await Promise.all([this.stores.thread.getState().syncMessages(), jest.runAllTimersAsync()]);
  }

  private sendPacket(onArrival: () => void) {
    const [delayMs = 0] = this.packetDelaysMs.splice(0, 1);
    if (this.isConnected && delayMs !== null) setTimeout(onArrival, delayMs);
  }

  private publishMessage(message: Message) {
    this.sendPacket(() => this.stores.thread.getState().receiveMessage(message));
    return message;
  }

  private callServer<Result>(handleCall: () => Result, timeoutMs = FETCH_TIMEOUT_MS) {
    return new Promise<Result>((resolve, reject) => {
      setTimeout(() => reject(new ApiError('timeout')), timeoutMs);
      this.sendPacket(() => {
        const result = handleCall();
        this.sendPacket(() => resolve(result));
      });
    });
  }

  private createTransport(): MessageTransport {
    const { server } = this;
    return {
      fetchPage: (query) => this.callServer(() => server.getPage(query)),
      sendMessage: (message, timeoutMs) =>
        this.callServer(() => this.publishMessage(server.addMessage('client', message)), timeoutMs),
      sendReadSequence: (sequence) => this.callServer(() => server.markRead('client', sequence)),
    };
  }
}

async function checkScenarios(assertOutcome: (simulation: Simulation) => Promise<void>) {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.nat(3 * PAGE_SIZE),
    fc.array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
    fc.array(packetDelayArbitrary, { maxLength: 100, size: 'max' }),
    async (initialMessageCount, steps, packetDelaysMs) => {
      await AsyncStorage.clear();
      const simulation = new Simulation([...packetDelaysMs]);
      simulation.server.addAccountantMessages(initialMessageCount);
      void loadMessageStores(simulation.stores);
      for (const { action, pauseMs } of steps) {
        simulation.actions[action]();
        await jest.advanceTimersByTimeAsync(pauseMs);
      }
      await simulation.restoreNetwork();
      await assertOutcome(simulation);
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 100 });
}

async function loadWholeThread({ thread }: MessageStores) {
  while (thread.getState().olderCursor !== null) {
    await Promise.all([thread.getState().loadOlderMessages(), jest.runAllTimersAsync()]);
  }
  return thread.getState().messages;
}

it('equals a fresh fetch after sends, lost events, late replies and reconnections', async () => {
  await checkScenarios(async ({ server, stores }) => {
    const freshStores = createMessageStores(server.createTransport(), AsyncStorage);
    await loadMessageStores(freshStores);

    expect(await loadWholeThread(stores)).toEqual(await loadWholeThread(freshStores));
  });
});

it('shows every message of the client exactly once, as sent or as unsent', async () => {
  await checkScenarios(async ({ sentBodies, stores }) => {
    const messages = await loadWholeThread(stores);
    const shownBodies = [
      ...messages.filter(({ senderRole }) => senderRole === 'client'),
      ...stores.outbox.getState().unsentMessages,
    ].map(({ body }) => body);

    expect(shownBodies.sort()).toEqual(sentBodies.sort());
  });
});
