import { QueueHarness } from '@/test/uploads/queue-harness';

let harness: QueueHarness;

beforeEach(async () => {
  harness = new QueueHarness();
  await harness.flushPromises();
});

it('uploads the pages in order', async () => {
  await harness.sendDocument('a', ['a0', 'a1', 'a2']);

  expect(harness.server.getUploadedPages()).toEqual({ a: ['a0', 'a1', 'a2'] });
});

it('removes the job and its files once the server confirms the document', async () => {
  await harness.sendDocument('a');

  expect(harness.jobs).toEqual([]);
  expect(harness.jobRecordKeys).toEqual([]);
  expect(harness.files.listAllPaths()).toEqual([]);
});

it('accepts a document without waiting for the network', async () => {
  harness.network.faults = ['pause'];

  await harness.enqueueDocument('a');

  expect(harness.jobs).toMatchObject([{ state: 'queued' }]);
});

it('keeps one job when a document is enqueued twice', async () => {
  harness.network.isOnline = false;

  await Promise.all([harness.enqueueDocument('a'), harness.enqueueDocument('a')]);

  expect(harness.jobs).toHaveLength(1);
});

it('has at most two documents in flight', async () => {
  harness.network.faults = ['pause', 'pause', 'pause'];

  for (const id of ['a', 'b', 'c']) await harness.sendDocument(id);

  expect(harness.network.pausedRequests).toHaveLength(2);
});

it('reports progress across all the pages', async () => {
  harness.network.faults = ['none', 'none', 'pause'];
  await harness.sendDocument('a', ['a0', 'a1']);

  harness.network.pausedRequests[0]?.emitProgress(500, 1000);

  expect(harness.queue.store.getState().progressByJobId).toEqual({ a: 0.75 });
});

it('announces the uploaded document while its job is still listed', async () => {
  const jobCounts: number[] = [];
  harness.queue.subscribeToUploads(() => jobCounts.push(harness.jobs.length));

  await harness.sendDocument('a');

  expect(jobCounts).toEqual([1]);
});

it('keeps the order of sending when the clock moves backwards', async () => {
  harness.network.isOnline = false;
  await harness.sendDocument('b');
  await harness.restartApp();
  harness.clock.currentTime = new Date('2001-01-01T00:00:00Z');

  await harness.sendDocument('a');

  expect(harness.jobs.map(({ document }) => document.id)).toEqual(['b', 'a']);
});

describe('discarding', () => {
  it('removes the record and the files', async () => {
    harness.network.isOnline = false;
    await harness.sendDocument('a');

    await harness.queue.discardJob('a');

    expect(harness.jobRecordKeys).toEqual([]);
    expect(harness.files.listAllPaths()).toEqual([]);
  });

  it('stops an upload that is in flight', async () => {
    harness.network.faults = ['pause', 'pause'];
    for (const id of ['a', 'b', 'c']) await harness.sendDocument(id);

    await harness.queue.discardJob('a');
    await harness.flushPromises();

    expect(harness.server.getUploadedPages()).toEqual({ c: ['c0'] });
  });

  it('keeps the job and its files when the record cannot be removed', async () => {
    harness.network.isOnline = false;
    await harness.sendDocument('a');
    harness.storageFaults = { removeItem: ['error'] };

    await expect(harness.queue.discardJob('a')).rejects.toThrow('removeItem failed');

    expect(harness.jobs).toHaveLength(1);
    expect(harness.files.listAllPaths()).toHaveLength(1);
  });
});

describe('sessions', () => {
  async function expireSessionWithThreeJobs() {
    harness.network.isOnline = false;
    for (const id of ['a', 'b', 'c']) await harness.sendDocument(id);
    harness.network.faults = [{ status: 401 }, { status: 401 }];
    await harness.reconnectNetwork();
  }

  it("neither shows nor sends another user's jobs", async () => {
    await expireSessionWithThreeJobs();

    await harness.signIn('another-user');
    await harness.clock.advanceTime(3_600_000);

    expect(harness.jobs).toEqual([]);
    expect(harness.server.receivedPages).toEqual([]);
  });

  it("sends an expired session's jobs when their owner signs in again", async () => {
    await expireSessionWithThreeJobs();
    await harness.signIn('another-user');

    await harness.signIn();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'], b: ['b0'], c: ['c0'] });
  });

  it('sends each page once when a sign-in follows a sign-out during an upload', async () => {
    harness.network.faults = ['none', 'none', 'pause'];
    await harness.sendDocument('a', ['a0', 'a1', 'a2']);

    await harness.signIn();

    expect(harness.server.receivedPages).toEqual(['a0', 'a1', 'a2']);
  });

  it('keeps the files that the previous session is still copying', async () => {
    let finishCopy = () => {};
    harness.storageFaults = {
      copyFile: ['none', new Promise((resolve) => (finishCopy = resolve))],
    };
    await harness.sendDocument('a', ['a0', 'a1']);

    await harness.signIn();
    finishCopy();
    await harness.flushPromises();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0', 'a1'] });
  });

  it('refuses a document after the session has ended', async () => {
    harness.queue.stopQueue();

    await expect(harness.enqueueDocument('a')).rejects.toThrow('the queue is stopped');
  });
});
