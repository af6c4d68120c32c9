import { StorageFullError } from '@/src/device/file-storage';
import { createJobInput } from '@/test/uploads/job-input';
import { QueueHarness } from '@/test/uploads/queue-harness';

const RECORD_KEY = 'users/user-1/upload-jobs/a';

let harness: QueueHarness;

beforeEach(async () => {
  harness = new QueueHarness();
  await harness.flushPromises();
});

async function sendWhileOffline(pages?: string[]) {
  harness.network.isOnline = false;
  await harness.sendDocument('a', pages);
  harness.network.isOnline = true;
}

describe('files', () => {
  it('uploads after the cache is emptied and the app is killed', async () => {
    await sendWhileOffline();
    await harness.files.clearCache();

    await harness.restartApp();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });

  it('uploads after an update moves the document directory', async () => {
    await sendWhileOffline();
    harness.files.moveDocumentDirectory();

    await harness.restartApp();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });

  it('fails visibly when a file is missing', async () => {
    await sendWhileOffline();
    await harness.files.deleteDirectory('users');

    await harness.restartApp();

    expect(harness.jobs).toMatchObject([{ state: 'failed', lastError: 'file_missing' }]);
  });

  it('keeps the bytes of two files that came from one temporary path', async () => {
    harness.network.isOnline = false;
    for (const id of ['a', 'b']) {
      const input = createJobInput(harness.files, { id, pageCount: 1 }, []);
      const sourceUris = [harness.files.addTemporaryFile(id, 'scan.jpg')];
      await harness.queue.enqueueUploadJob({ ...input, sourceUris });
    }
    await harness.flushPromises();

    await harness.reconnectNetwork();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a'], b: ['b'] });
  });
});

describe('failed writes', () => {
  it('rejects with StorageFullError when the disk is full', async () => {
    harness.files.isDiskFull = true;

    await expect(harness.enqueueDocument('a')).rejects.toBeInstanceOf(StorageFullError);
  });

  it.each([
    ['copyFile', ['none', 'error']],
    ['setItem', ['error']],
    ['setItem', ['error_after_commit']],
  ] as const)('stores nothing when %s has the faults %j', async (operation, faults) => {
    harness.storageFaults = { [operation]: [...faults] };

    await expect(harness.enqueueDocument('a', ['a0', 'a1'])).rejects.toThrow(operation);

    expect(harness.jobRecordKeys).toEqual([]);
    expect(harness.files.listAllPaths()).toEqual([]);
  });

  it('keeps retrying when the status of a job cannot be saved', async () => {
    harness.storageFaults = { setItem: ['none', 'error'] };
    await sendWhileOffline();

    await harness.clock.advanceTime(5000);

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });
});

describe('kills', () => {
  it('deletes the copies after a kill before the job was stored', async () => {
    harness.storageFaults = { setItem: ['kill'] };
    await harness.sendDocument('a');

    await harness.restartApp();

    expect(harness.files.listAllPaths()).toEqual([]);
  });

  it.each(['removeItem', 'deleteFile'])(
    'removes the job and its files after a kill between the confirmation and %s',
    async (operation) => {
      harness.storageFaults = { [operation]: ['kill'] };
      await harness.sendDocument('a');

      await harness.restartApp();

      expect(harness.jobs).toEqual([]);
      expect(harness.files.listAllPaths()).toEqual([]);
    },
  );
});

describe('stored records', () => {
  it('uploads a job of format version 1', async () => {
    const filePath = 'users/user-1/uploads/a_00.jpg';
    await harness.files.copyFile(harness.files.addTemporaryFile('a0'), filePath);
    const value = {
      userId: 'user-1',
      firm: { id: 'firm-harbour', name: 'Harbour Accounting' },
      document: { id: 'a', category: 'receipt', mimeType: 'image/jpeg', pageCount: 1 },
      filePaths: [filePath],
      firstFileSha256: null,
      sequence: 1,
      queuedAt: '2027-01-09T12:00:00.000Z',
      attemptCount: 3,
      lastError: 'no_connection',
    };
    harness.records.set(RECORD_KEY, JSON.stringify({ formatVersion: 1, value }));

    await harness.restartApp();

    expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
  });

  it.each([
    ['is truncated', '{"formatVersion":1,"val'],
    ['has a later format', '{"formatVersion":2,"value":{}}'],
  ])('lists the files of a record that %s', async (_description, json) => {
    await sendWhileOffline(['a0', 'a1']);
    const filePaths = harness.files.listAllPaths();
    harness.records.set(RECORD_KEY, json);

    await harness.restartApp();

    expect(harness.jobs).toMatchObject([{ lastError: 'record_unreadable', filePaths }]);
    expect(harness.files.listAllPaths()).toEqual(filePaths);
  });

  it('lists the files of every job when the key-value storage is reset', async () => {
    await sendWhileOffline(['a0', 'a1']);
    const filePaths = harness.files.listAllPaths();
    harness.records.clear();

    await harness.restartApp();
    await harness.restartApp();

    expect(harness.jobs).toMatchObject([{ lastError: 'record_unreadable', filePaths }]);
  });

  it.each(['getAllKeys', 'getItem', 'listFiles'])(
    'sends the job at the next resume when %s fails at launch',
    async (operation) => {
      await sendWhileOffline();
      harness.storageFaults = { [operation]: ['error'] };
      await harness.restartApp();

      await harness.reconnectNetwork();

      expect(harness.server.getUploadedPages()).toEqual({ a: ['a0'] });
    },
  );
});
