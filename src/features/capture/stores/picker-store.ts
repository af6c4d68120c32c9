import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilePicker, PickedFile } from '@/src/device/file-picker';
import {
  captureTargetSchema,
  MAX_BATCH_SIZE,
  selectBatch,
  type CaptureTarget,
} from '@/src/features/capture/lib/draft';
import type { DraftImporter, Grouping } from '@/src/features/capture/lib/draft-importer';
import { waitForDelay } from '@/src/shared/lib/delay';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

import type { DraftStore } from './draft-store';
import type { PromptStore } from './prompt-store';

const TARGET_RECORD_ID = 'picker';
/** iOS reports a photo while the camera is still closing, and cannot open another until then. */
const CAMERA_DISMISSAL_MS = 600;

export type CaptureSource = 'camera' | 'library' | 'files';

export interface PickerState {
  isSourceSheetOpen: boolean;
  target: CaptureTarget | null;
  /** Whether the camera reopens after each photo. */
  isContinuous: boolean;
  isCameraDenied: boolean;
  openSourceSheet: (target: CaptureTarget, options?: { isContinuous: boolean }) => void;
  closeSourceSheet: () => void;
  /** Opens a picker and adds its files. Rejects when the picker fails. */
  captureFiles: (
    source: CaptureSource,
    target: CaptureTarget,
    options?: { isContinuous: boolean },
  ) => Promise<void>;
  /** Asks how to group several images, opens the review, and resolves once the files are stored. */
  addFiles: (target: CaptureTarget, files: PickedFile[]) => Promise<void>;
  /** Adds the photos that this user picked and that were not stored. Resolves to false for none. */
  recoverPendingPhotos: () => Promise<boolean>;
}

interface Dependencies {
  storage: KeyValueStorage;
  filePicker: FilePicker;
  draftStore: DraftStore;
  draftImporter: DraftImporter;
  groupingPrompt: PromptStore<Grouping>;
  openReview: (firmId: string) => void;
}

export function createPickerStore(dependencies: Dependencies): StoreApi<PickerState> {
  const { storage, filePicker, draftStore, draftImporter, groupingPrompt, openReview } =
    dependencies;
  const targetTable = createRecordTable(storage, {
    tableName: 'capture-target',
    formatVersion: 1,
    schema: captureTargetSchema,
  });
  // All pickers share the target record and the pending photos, so one runs at a time.
  const runExclusively = pLimit(1);

  async function removeUnusedTarget(): Promise<void> {
    if (filePicker.getPendingPhotos().length > 0) return;
    await targetTable.removeRecord(TARGET_RECORD_ID).catch(() => null);
  }

  async function chooseGrouping(
    target: CaptureTarget,
    imageCount: number,
  ): Promise<Grouping | null> {
    if (target.draftId) return 'pages';
    return imageCount > 1 ? groupingPrompt.getState().requestAnswer(imageCount) : 'documents';
  }

  return createStore<PickerState>((set, get) => {
    async function addPickerResult(target: CaptureTarget, files: PickedFile[]): Promise<void> {
      await get().addFiles(target, files);
      // A photo stays pending if a full disk or the end of the session kept it from being stored.
      const { isActive, refusals } = draftStore.getState();
      const isDiskFull = refusals.some(({ reason }) => reason === 'storage_full');
      if (isActive && !isDiskFull) filePicker.deletePendingPhotos(filePicker.getPendingPhotos());
    }

    async function recoverPhotos(): Promise<boolean> {
      const target = await targetTable.readRecord(TARGET_RECORD_ID).catch(() => null);
      if (!target) return false;
      const photos = filePicker.getPendingPhotos();
      if (photos.length > 0 && target.draftId) openReview(target.firm.id);
      await addPickerResult(target, photos);
      await removeUnusedTarget();
      await filePicker.reloadAppIfBlocked();
      return photos.length > 0;
    }

    async function takePhotos(target: CaptureTarget, isContinuous: boolean): Promise<void> {
      const result = await filePicker.takePhoto();
      if (result.status === 'denied') {
        return set({ isSourceSheetOpen: true, target, isContinuous, isCameraDenied: true });
      }
      set({ isCameraDenied: false });
      await addPickerResult(target, result.files);

      const { drafts, refusals, hasSaveFailed } = draftStore.getState();
      // The camera would hide a failure, and every further photo would be lost as well.
      const isPhotoStored = result.files.length > 0 && refusals.length === 0 && !hasSaveFailed;
      const isBatchFull = selectBatch(drafts, target.firm.id).length >= MAX_BATCH_SIZE;
      if (isContinuous && isPhotoStored && !isBatchFull) {
        await waitForDelay(CAMERA_DISMISSAL_MS);
        if (draftStore.getState().isActive) await takePhotos(target, isContinuous);
      }
    }

    return {
      isSourceSheetOpen: false,
      target: null,
      isContinuous: false,
      isCameraDenied: false,

      openSourceSheet: (target, { isContinuous } = { isContinuous: false }) =>
        set({ isSourceSheetOpen: true, target, isContinuous, isCameraDenied: false }),

      closeSourceSheet: () => set({ isSourceSheetOpen: false }),

      captureFiles: (source, target, { isContinuous } = { isContinuous: false }) =>
        runExclusively(async () => {
          if (await recoverPhotos()) return;
          // Any remaining photo is another user's, and must not be recovered for this target.
          filePicker.deletePendingPhotos(filePicker.getPendingPhotos());
          // The record serves only a recovery, so a failed write does not withhold the picker.
          await targetTable.writeRecord(TARGET_RECORD_ID, target).catch(() => null);
          try {
            if (source === 'camera') return await takePhotos(target, isContinuous);
            const files =
              source === 'library' ? await filePicker.pickPhotos() : await filePicker.pickFiles();
            await addPickerResult(target, files);
          } finally {
            await removeUnusedTarget();
          }
        }),

      addFiles: async (target, pickedFiles) => {
        if (pickedFiles.length === 0) return;
        get().closeSourceSheet();
        const files = await draftImporter.inspectFiles(pickedFiles);
        const imageCount = files.filter(({ extension }) => extension !== 'pdf').length;
        const grouping = await chooseGrouping(target, imageCount);
        if (files.length === 0 || grouping === null) return;

        const importCompletion = draftImporter.importFiles(target, files, grouping);
        if (!target.draftId && draftStore.getState().isActive) openReview(target.firm.id);
        await importCompletion;
      },

      recoverPendingPhotos: () => runExclusively(recoverPhotos),
    };
  });
}
