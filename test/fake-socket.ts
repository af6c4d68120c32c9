import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/** The part of a Socket.IO client that the app uses. A test calls `emit` to act as the server. */
export class FakeSocket extends EventEmitter {
  id: string | undefined;
  connected = false;
  active = true;
  isReachable = true;
  private readonly handlers = new Map<string, (payload: never) => unknown>([
    ['join', () => ({ error: null })],
  ]);

  constructor() {
    super();
    this.setMaxListeners(Infinity);
  }

  /** The handler returns the acknowledgement. A promise that stays pending causes a timeout. */
  setHandler(eventName: string, handler: (payload: never) => unknown) {
    this.handlers.set(eventName, handler);
  }

  connect() {
    if (this.connected || !this.isReachable) return this;
    this.id = randomUUID();
    this.connected = true;
    this.active = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    if (!this.connected) return this;
    this.connected = false;
    this.emit('disconnect');
    return this;
  }

  disconnectFromServer() {
    this.active = false;
    this.disconnect();
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: (eventName: string, payload: unknown) =>
        new Promise((resolve, reject) => {
          const timer = setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          if (!this.connected) return;
          void Promise.resolve(this.handlers.get(eventName)?.(payload as never))
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
        }),
    };
  }
}
