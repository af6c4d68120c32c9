import type { NetworkFault } from '@/test/uploads/fake-network';
import { QueueHarness } from '@/test/uploads/queue-harness';

const DAY_MS = 86_400_000;

let harness: QueueHarness;

beforeEach(async () => {
  harness = new QueueHarness();
  await harness.flushPromises();
});

describe('retry schedule', () => {
  it('retries after 5 s, 30 s, 2 min and then every 10 min, for 10 attempts', async () => {
    harness.network.isOnline = false;
    await harness.sendDocument('a');

    await harness.clock.advanceTime(DAY_MS);

    const attemptTimesSeconds = harness.requestTimesMs.map((timeMs) => timeMs / 1000);
    expect(attemptTimesSeconds).toEqual([0, 5, 35, 155, 755, 1355, 1955, 2555, 3155, 3755]);
  });

  it('stays queued while offline until the last attempt', async () => {
    const states = new Set();
    harness.queue.store.subscribe(({ jobs }) => states.add(jobs[0]?.state));
    harness.network.isOnline = false;
    await harness.sendDocument('a');

    await harness.clock.advanceTime(3_754_000);

    expect([...states]).toEqual(['queued']);
  });

  it('fails after the last attempt', async () => {
    harness.network.isOnline = false;
    await harness.sendDocument('a');

    await harness.clock.advanceTime(DAY_MS);

    expect(harness.jobs).toMatchObject([{ state: 'failed', lastError: 'no_connection' }]);
  });

  it.each(['reconnectNetwork', 'restartApp'] as const)(
    'sends a job that used all its attempts on %s',
    async (eventName) => {
      harness.network.isOnline = false;
      await harness.sendDocument('a');
      await harness.clock.advanceTime(DAY_MS);
      harness.network.isOnline = true;

      await harness[eventName]();

      expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
    },
  );

  it.each([408, 500, 503])(
    'resumes from the first missing page after status %i',
    async (status) => {
      harness.network.faults = ['none', 'none', { status }];
      await harness.sendDocument('a', ['a0', 'a1', 'a2']);

      await harness.clock.advanceTime(5000);

      expect(harness.server.receivedPages).toEqual(['a0', 'a1', 'a2']);
    },
  );

  it('waits for Retry-After on status 429, even across a reconnection', async () => {
    harness.network.faults = [{ status: 429, retryAfterSeconds: 90 }];
    await harness.sendDocument('a');

    await harness.reconnectNetwork();
    await harness.clock.advanceTime(DAY_MS);

    expect(harness.requestTimesMs).toEqual([0, 90_000, 90_000]);
  });
});

describe('unreliable responses', () => {
  it.each([0, 1, 2, 3])('stores each page once when response %i is lost', async (requestIndex) => {
    harness.network.faults = [...Array<NetworkFault>(requestIndex).fill('none'), 'lost_response'];
    await harness.sendDocument('a', ['a0', 'a1', 'a2']);

    await harness.clock.advanceTime(5000);

    expect(harness.server.receivedPages).toEqual(['a0', 'a1', 'a2']);
    expect(harness.jobs).toEqual([]);
  });

  it.each<[string, NetworkFault[]]>([
    ['the create call', ['captive_portal']],
    ['the last page', ['none', 'captive_portal']],
  ])('keeps the job when a captive portal answers %s', async (_requestName, faults) => {
    harness.network.faults = faults;

    await harness.sendDocument('a');

    expect(harness.jobs).toMatchObject([{ state: 'queued', lastError: 'no_connection' }]);
  });

  it('retries a request that makes no progress for 30 s', async () => {
    harness.network.faults = ['none', 'pause'];
    await harness.sendDocument('a');

    await harness.clock.advanceTime(30_000 + 5000);

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });

  it('retries a request that is sent whole and never answered', async () => {
    harness.network.faults = ['none', 'pause'];
    await harness.sendDocument('a');
    harness.network.pausedRequests[0]?.emitProgress(25_000_000, 25_000_000);

    await harness.clock.advanceTime(300_000);

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });

  it('finishes 25 MB at 10 kB/s in one attempt', async () => {
    harness.network.faults = ['none', 'pause'];
    await harness.sendDocument('a');
    const [request] = harness.network.pausedRequests;

    for (let sentMegabytes = 1; sentMegabytes <= 25; sentMegabytes += 1) {
      request?.emitProgress(sentMegabytes * 1_000_000, 25_000_000);
      await harness.clock.advanceTime(100_000);
    }
    request?.resume();
    await harness.flushPromises();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
    expect(harness.requestTimesMs).toEqual([0, 0]);
  });

  it('starts again when the server removes the incomplete document between attempts', async () => {
    harness.network.faults = ['none', 'none', 'lost_request'];
    await harness.sendDocument('a', ['a0', 'a1']);

    harness.server.deleteIncompleteDocuments();
    await harness.clock.advanceTime(5000);

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0', 'a1'] });
  });

  it('starts again when the server removes the incomplete document between pages', async () => {
    harness.network.faults = ['none', 'none', 'pause'];
    await harness.sendDocument('a', ['a0', 'a1']);

    harness.server.deleteIncompleteDocuments();
    harness.network.pausedRequests[0]?.resume();
    await harness.clock.advanceTime(5000);

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0', 'a1'] });
  });
});

describe('rejection', () => {
  describe.each([
    [{ status: 413 }, 'file_too_large'],
    [{ status: 415 }, 'unsupported_file_type'],
    [{ status: 409 }, 'rejected'],
    [{ status: 422 }, 'rejected'],
    [{ status: 403, code: 'membership_required' }, 'membership_removed'],
  ] as const)('with %j', (fault, lastError) => {
    beforeEach(async () => {
      harness.network.faults = ['none', fault];
      await harness.sendDocument('a');
    });

    it('fails at once', () => {
      expect(harness.jobs).toMatchObject([{ state: 'failed', lastError }]);
    });

    it('keeps the files', () => {
      expect(harness.files.listAllPaths()).toHaveLength(1);
    });
  });

  it('uploads the jobs that follow a rejected one', async () => {
    harness.network.isOnline = false;
    for (const id of ['a', 'b', 'c']) await harness.sendDocument(id);
    harness.network.faults = [{ status: 422 }];

    await harness.reconnectNetwork();

    expect(harness.server.getUploadedPages()).toEqual({ b: ['b0'], c: ['c0'] });
  });

  it('stays failed after a restart', async () => {
    harness.network.faults = [{ status: 422 }];
    await harness.sendDocument('a');

    await harness.restartApp();

    expect(harness.jobs).toMatchObject([{ state: 'failed', lastError: 'rejected' }]);
  });

  it('sends a rejected job on a manual retry', async () => {
    harness.network.faults = [{ status: 422 }];
    await harness.sendDocument('a');

    harness.queue.retryJob('a');
    await harness.flushPromises();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });
});
