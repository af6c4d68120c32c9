import axios from 'axios';

import { createApiClient } from '@/src/api/api-client';
import { openUserData } from '@/src/features/auth/lib/user-data';
import { createUploadQueue } from '@/src/features/uploads/stores/upload-queue';
import { FakeServer } from '@/test/fake-server';
import { InMemoryFileStorage } from '@/test/fakes/in-memory-file-storage';
import { TEST_USER } from '@/test/fixtures';

import { FakeClock } from './fake-clock';
import { FakeDocumentRoutes } from './fake-document-routes';
import { FakeNetwork } from './fake-network';
import { FakeProcess, type StorageFaults } from './fake-process';
import { createJobInput } from './job-input';

/** A running upload queue with the real API client, on a fake phone, network and server. */
export class QueueHarness {
  readonly clock = new FakeClock();
  readonly files = new InMemoryFileStorage();
  readonly records = new Map<string, string>();
  /** The elapsed time at which each request was sent. */
  readonly requestTimesMs: number[] = [];
  private readonly httpServer = new FakeServer();
  readonly server = new FakeDocumentRoutes(this.httpServer, this.files);
  readonly network = new FakeNetwork(this.httpServer.adapter);
  storageFaults: StorageFaults = {};
  process = new FakeProcess(() => this.storageFaults);
  isSignedIn = true;
  queue = this.startSession(TEST_USER.id);

  get jobs() {
    return this.queue.store.getState().jobs;
  }

  get jobRecordKeys() {
    return [...this.records.keys()].filter((key) => key.includes('/upload-jobs/'));
  }

  /** Resolves when the queue has accepted the document. */
  enqueueDocument(id: string, pages = [`${id}0`]) {
    return this.queue.enqueueUploadJob(createJobInput(this.files, { id }, pages));
  }

  /** Enqueues the document, and runs everything that needs no timer. */
  async sendDocument(id: string, pages?: string[]) {
    void this.enqueueDocument(id, pages);
    await this.flushPromises();
  }

  flushPromises() {
    return this.clock.advanceTime(0);
  }

  restartApp() {
    this.process.isKilled = true;
    this.process = new FakeProcess(() => this.storageFaults);
    this.queue = this.startSession(TEST_USER.id);
    return this.flushPromises();
  }

  /** Ends the current session, and starts the next at once. */
  signIn(userId = TEST_USER.id) {
    this.queue.stopQueue();
    this.queue = this.startSession(userId);
    return this.flushPromises();
  }

  reconnectNetwork() {
    this.network.isOnline = true;
    void this.queue.resumeJobs();
    return this.flushPromises();
  }

  private startSession(userId: string) {
    const { process, clock } = this;
    axios.defaults.adapter = (config) =>
      process.runWhileAlive(() => {
        this.requestTimesMs.push(clock.elapsedMs);
        return this.network.adapter(config);
      });
    const api = createApiClient('https://api.example.com', `token-${userId}`);
    const fileStorage = process.openFileStorage(this.files);
    const userData = openUserData(userId, process.openKeyValueStorage(this.records), fileStorage);
    const { runExclusively } = process;
    const queue = createUploadQueue({ api, userId, userData, fileStorage, clock, runExclusively });

    api.subscribeToErrors(({ status }) => {
      if (status !== 401) return;
      queue.stopQueue();
      this.isSignedIn = false;
    });
    this.isSignedIn = true;
    void queue.startQueue();
    return queue;
  }
}
