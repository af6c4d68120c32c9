import pLimit from 'p-limit';

import { StorageFullError } from '@/src/device/file-storage';
import type { DraftStore } from '@/src/features/capture/stores/draft-store';
import type { UploadQueue } from '@/src/features/uploads/stores/upload-queue';

import type { Draft } from './draft';
import { getDraftFields, hasFieldError, toDocumentCreate } from './draft-fields';
import type { DraftFiles } from './draft-files';
import type { DraftImporter } from './draft-importer';
import type { PageRenderer } from './page-renderer';

interface Dependencies extends Pick<UploadQueue, 'enqueueUploadJob'> {
  draftStore: DraftStore;
  draftFiles: DraftFiles;
  draftImporter: DraftImporter;
  pageRenderer: PageRenderer;
}

type SendResult = 'queued' | 'file_refused' | 'invalid_field' | 'no_drafts';

/** When a method rejects, each draft that did not reach the upload queue is still a draft. */
export interface BatchSender {
  /** Waits for files that are being imported, but never for text. Only 'queued' queues anything. */
  sendBatch: (firmId: string) => Promise<SendResult>;
  /** Completes a Send that the end of the app's process interrupted. */
  resumeSubmittedDrafts: () => Promise<void>;
}

export function createBatchSender(dependencies: Dependencies): BatchSender {
  const { draftStore, draftFiles, draftImporter, pageRenderer, enqueueUploadJob } = dependencies;
  const runExclusively = pLimit(1);

  async function enqueueDraft(draft: Draft): Promise<void> {
    const pages = draft.pages.filter((page) => page.kind !== 'pending');
    const [firstPage] = pages;
    if (!firstPage || pages.length < draft.pages.length) {
      throw new StorageFullError(`Draft ${draft.id} has a page that was not rendered`);
    }
    await enqueueUploadJob({
      firm: draft.firm,
      document: toDocumentCreate(draft, draftStore.getState().hasTextConsent),
      sourceUris: await Promise.all(pages.map(({ path }) => draftFiles.resolveUri(path))),
      firstFileSha256: firstPage.sha256,
    });
  }

  async function enqueueDrafts(drafts: Draft[]): Promise<void> {
    const errors: unknown[] = [];
    for (const { id } of drafts) {
      // Text can arrive, or the draft can be discarded, while earlier drafts are queued.
      const draft = draftStore.getDraft(id);
      if (!draft) continue;
      try {
        await enqueueDraft(draft);
        await draftStore.removeDrafts([draft]);
      } catch (error) {
        // Sign-out stops the queue. The rest stay submitted, and the next session queues them.
        if (!draftStore.getState().isActive) throw error;
        errors.push(error);
        await draftStore.updateDrafts([draft], { isSubmitted: false });
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  async function sendBatch(firmId: string): Promise<SendResult> {
    // A file that arrives after Send has not been reviewed, so it stays a draft.
    const batch = await draftImporter.waitForBatch(firmId);
    await pageRenderer.renderPendingPages();

    const { refusals, hasTextConsent } = draftStore.getState();
    const drafts = batch.flatMap(({ id }) => draftStore.getDraft(id) ?? []);
    if (refusals.length > 0) return 'file_refused';
    if (drafts.length === 0) return 'no_drafts';
    if (drafts.some((draft) => hasFieldError(getDraftFields(draft, hasTextConsent)))) {
      return 'invalid_field';
    }
    await draftStore.updateDrafts(drafts, { isSubmitted: true });
    await enqueueDrafts(drafts);
    return 'queued';
  }

  return {
    sendBatch: (firmId) => runExclusively(sendBatch, firmId),
    resumeSubmittedDrafts: () => {
      const submittedDrafts = draftStore.getState().drafts.filter(({ isSubmitted }) => isSubmitted);
      return runExclusively(enqueueDrafts, submittedDrafts);
    },
  };
}
