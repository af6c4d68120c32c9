import fc from 'fast-check';

import type { NetworkFault } from '@/test/uploads/fake-network';
import type { StorageFault } from '@/test/uploads/fake-process';
import { QueueHarness } from '@/test/uploads/queue-harness';

const SEED = 20270109;
const SCHEDULE_COUNT = Number(process.env.UPLOAD_SCHEDULE_COUNT ?? 150);
const TIMEOUT_MS_PER_SCHEDULE = 600;
const RETRY_AFTER_SECONDS = 20;

// Jest would otherwise spend most of the run on source maps for the injected errors' stacks.
Error.stackTraceLimit = 0;

type PagesById = Map<string, string[]>;
type Action = (harness: QueueHarness) => unknown;

const ACTIONS = {
  restartApp: (harness) => harness.restartApp(),
  signInAgain: (harness) => harness.signIn(),
  disconnectNetwork: (harness) => (harness.network.isOnline = false),
  reconnectNetwork: (harness) => harness.reconnectNetwork(),
  resumeRequest: (harness) => harness.network.pausedRequests.pop()?.resume(),
  deleteIncompleteDocuments: (harness) => harness.server.deleteIncompleteDocuments(),
  rewindClock: (harness) => (harness.clock.currentTime = new Date(0)),
  retryAll: ({ jobs, queue }) => jobs.forEach(({ document }) => queue.retryJob(document.id)),
} satisfies Record<string, Action>;

function generateFaults<Fault>(faults: Fault[], faultFreeWeight: number) {
  const noFault = { arbitrary: fc.constant('none' as const), weight: faultFreeWeight };
  return fc.array(fc.oneof(noFault, fc.constantFrom(...faults)), { maxLength: 30, size: 'max' });
}

const storageFaults = generateFaults<StorageFault>(['kill', 'error', 'error_after_commit'], 12);
const networkFaults = generateFaults<NetworkFault>(
  [
    'lost_request',
    'lost_response',
    'captive_portal',
    'pause',
    { status: 500 },
    { status: 429, retryAfterSeconds: RETRY_AFTER_SECONDS },
    { status: 401 },
    { status: 422 },
  ],
  2,
);

const stepArbitrary = fc.record({
  // A number sends a document with that many pages.
  action: fc.oneof(fc.integer({ min: 1, max: 3 }), {
    arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    weight: 2,
  }),
  // A count of microtasks lets the next action interrupt the queue between any two awaits.
  pause: fc.oneof(
    fc.record({ microtaskCount: fc.nat(150) }),
    fc.record({ durationMs: fc.constantFrom(0, 5_000, 40_000, 4_000_000) }),
  ),
});

const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
  networkFaults,
  storageFaults: fc.record({
    getItem: storageFaults,
    setItem: storageFaults,
    removeItem: storageFaults,
    getAllKeys: storageFaults,
    copyFile: storageFaults,
    deleteFile: storageFaults,
    listFiles: storageFaults,
    getFileUri: storageFaults,
  }),
});

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the pages of every document that the queue accepted. */
async function runSchedule(harness: QueueHarness, schedule: Schedule) {
  const acceptedPages: PagesById = new Map();
  harness.network.faults = schedule.networkFaults;
  harness.storageFaults = schedule.storageFaults;

  for (const [stepIndex, { action, pause }] of schedule.steps.entries()) {
    if (harness.process.isKilled) await harness.restartApp();

    if (typeof action === 'number') {
      const id = `document-${stepIndex}`;
      const pages = Array.from({ length: action }, (_value, pageIndex) => `${id}/${pageIndex}`);
      // After a rejection the caller keeps its draft.
      harness.enqueueDocument(id, pages).then(
        () => acceptedPages.set(id, pages),
        () => null,
      );
    } else {
      void ACTIONS[action](harness);
    }

    if ('durationMs' in pause) await harness.clock.advanceTime(pause.durationMs);
    else for (let index = 0; index < pause.microtaskCount; index += 1) await Promise.resolve();
  }
  return acceptedPages;
}

/** Ends the faults. It restarts the app only if necessary, so that a stuck queue stays stuck. */
async function runRecovery(harness: QueueHarness) {
  harness.network.faults = [];
  harness.storageFaults = {};
  await harness.flushPromises();
  if (harness.process.isKilled || !harness.isSignedIn) await harness.restartApp();
  await harness.reconnectNetwork();
  await harness.clock.advanceTime(60_000);
}

async function readUnsentPages({ jobs, files }: QueueHarness) {
  const pagesById: PagesById = new Map();
  for (const { document, filePaths } of jobs) {
    const uris = await Promise.all(filePaths.map(files.getFileUri));
    pagesById.set(
      document.id,
      uris.map((uri) => Buffer.from(files.readFile(String(uri))).toString()),
    );
  }
  return pagesById;
}

it(
  'delivers every accepted document whole, or keeps it visible with its files',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const harness = new QueueHarness();

      const acceptedPages = await runSchedule(harness, structuredClone(schedule));
      await runRecovery(harness);

      const uploadedPages = harness.server.getUploadedPages();
      const unsentPages = await readUnsentPages(harness);
      for (const [id, pages] of acceptedPages) {
        expect(uploadedPages[id] ?? unsentPages.get(id)).toEqual(pages);
      }
      const unsentJobs = harness.jobs.filter(
        ({ document: { id } }) => acceptedPages.has(id) && !(id in uploadedPages),
      );
      expect(unsentJobs.filter(({ lastError }) => lastError !== 'rejected')).toEqual([]);
      expect(harness.jobs.filter(({ state }) => state !== 'failed')).toEqual([]);
      expect(harness.files.listAllPaths()).toHaveLength([...unsentPages.values()].flat().length);
    });

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
