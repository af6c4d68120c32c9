import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/src/api/api-client';
import type { Services } from '@/src/device/services';
import type { UserData } from '@/src/features/auth/lib/user-data';
import { createBatchSender, type BatchSender } from '@/src/features/capture/lib/batch-sender';
import { assignFirm, type Draft, type DraftFirm } from '@/src/features/capture/lib/draft';
import { createDraftFiles, type DraftFiles } from '@/src/features/capture/lib/draft-files';
import { createDraftImporter, type Grouping } from '@/src/features/capture/lib/draft-importer';
import { createPageRenderer, type PageRenderer } from '@/src/features/capture/lib/page-renderer';
import { createShareReceiver, type ShareReceiver } from '@/src/features/capture/lib/share-receiver';
import { attachTextReader } from '@/src/features/capture/lib/text-reader';
import type { UploadQueue } from '@/src/features/uploads/stores/upload-queue';

import { createDraftStore, type DraftStore } from './draft-store';
import { createDuplicateStore, type DuplicateState } from './duplicate-store';
import { createPickerStore, type PickerState } from './picker-store';
import { createPromptStore, type PromptStore } from './prompt-store';

interface Dependencies extends Pick<UploadQueue, 'enqueueUploadJob'> {
  api: Pick<ApiClient, 'get'>;
  services: Services;
  userData: UserData;
  openReview: (firmId: string) => void;
}

/** The parts of Capture for one signed-in session. */
export interface CaptureSession {
  draftStore: DraftStore;
  pickerStore: StoreApi<PickerState>;
  duplicateStore: StoreApi<DuplicateState>;
  groupingPrompt: PromptStore<Grouping>;
  firmPrompt: PromptStore<DraftFirm>;
  draftFiles: DraftFiles;
  pageRenderer: PageRenderer;
  sendBatch: BatchSender['sendBatch'];
  updateBatch: (firmId: string, changes: Partial<Draft>) => Promise<void>;
  discardBatch: (firmId: string) => Promise<void>;
  moveDrafts: (drafts: Draft[], firm: DraftFirm) => void;
  receiveSharedFiles: ShareReceiver;
  /** Reads the stored drafts, and continues their interrupted work in the background. */
  restoreSession: () => Promise<void>;
}

export function createCaptureSession(dependencies: Dependencies): CaptureSession {
  const { api, services, userData, enqueueUploadJob, openReview } = dependencies;
  const { filePicker, fileSharing, fileStorage, imageEditor, textRecognizer } = services;
  const { storage, directoryPath } = userData;

  const draftFiles = createDraftFiles(fileStorage, directoryPath);
  const draftStore = createDraftStore(storage, draftFiles);
  const pageRenderer = createPageRenderer({ draftStore, draftFiles, fileStorage, imageEditor });
  const draftImporter = createDraftImporter({
    draftStore,
    draftFiles,
    filePicker,
    fileStorage,
    pageRenderer,
  });
  const batchSender = createBatchSender({
    draftStore,
    draftFiles,
    draftImporter,
    pageRenderer,
    enqueueUploadJob,
  });
  const groupingPrompt = createPromptStore<Grouping>();
  const firmPrompt = createPromptStore<DraftFirm>();
  const pickerStore = createPickerStore({
    storage,
    filePicker,
    draftStore,
    draftImporter,
    groupingPrompt,
    openReview,
  });
  const { addFiles } = pickerStore.getState();
  attachTextReader({ draftStore, draftFiles, textRecognizer });

  return {
    draftStore,
    pickerStore,
    duplicateStore: createDuplicateStore(api),
    groupingPrompt,
    firmPrompt,
    draftFiles,
    pageRenderer,
    sendBatch: batchSender.sendBatch,
    updateBatch: async (firmId, changes) =>
      draftStore.updateDrafts(await draftImporter.waitForBatch(firmId), changes),
    discardBatch: async (firmId) =>
      draftStore.removeDrafts(await draftImporter.waitForBatch(firmId)),
    moveDrafts: (drafts, firm) => {
      for (const { id } of drafts)
        void draftStore.updateDraft(id, (draft) => assignFirm(draft, firm));
      void pageRenderer.renderPendingPages();
    },
    receiveSharedFiles: createShareReceiver({ fileSharing, fileStorage, firmPrompt, addFiles }),
    restoreSession: async () => {
      await draftStore.restoreDrafts();
      void pageRenderer.renderPendingPages();
      // A draft that still cannot be queued becomes an ordinary draft, which the user is offered.
      batchSender.resumeSubmittedDrafts().catch(() => null);
    },
  };
}
