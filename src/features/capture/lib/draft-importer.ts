import pLimit from 'p-limit';

import type { FilePicker, PickedFile } from '@/src/device/file-picker';
import type { FileStorage } from '@/src/device/file-storage';
import type { DraftStore } from '@/src/features/capture/stores/draft-store';
import { DEFAULT_CURRENCY } from '@/src/features/documents/lib/document-labels';
import { toCalendarDate } from '@/src/shared/lib/calendar-date';
import { createId } from '@/src/shared/lib/id';

import {
  MAX_BATCH_SIZE,
  MAX_PAGE_COUNT,
  selectBatch,
  type CaptureTarget,
  type Draft,
  type DraftPage,
} from './draft';
import type { DraftFiles } from './draft-files';
import { FileRefusedError, inspectFile, type InspectedFile } from './file-inspection';
import type { PageRenderer } from './page-renderer';

/** Whether several images are separate documents or the pages of one. */
export type Grouping = 'documents' | 'pages';

interface Dependencies {
  draftStore: DraftStore;
  draftFiles: DraftFiles;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  pageRenderer: PageRenderer;
}

/** No method rejects: a refused file is reported to the store, and the others continue. */
export interface DraftImporter {
  /** Resolves to the files that have an accepted size and type. */
  inspectFiles: (files: PickedFile[]) => Promise<InspectedFile[]>;
  /** Resolves once every file is persisted. Images are rendered afterwards. */
  importFiles: (target: CaptureTarget, files: InspectedFile[], grouping: Grouping) => Promise<void>;
  /** Resolves to the firm's drafts once the files that are being copied have joined them. */
  waitForBatch: (firmId: string) => Promise<Draft[]>;
}

export function createDraftImporter(dependencies: Dependencies): DraftImporter {
  const { draftStore, draftFiles, filePicker, fileStorage, pageRenderer } = dependencies;
  const runExclusively = pLimit(1);

  async function storePage({ uri, name, extension }: InspectedFile): Promise<DraftPage> {
    const id = createId();
    const path = await draftFiles.storeFile(uri, extension);
    return extension === 'pdf'
      ? { kind: 'pdf', id, path, sha256: await fileStorage.computeSha256(uri) }
      : { kind: 'pending', id, sourcePath: path, fileName: name, attemptCount: 0 };
  }

  function requireCapacity(draftId: string, { firm, replacedPageId }: CaptureTarget): void {
    const draft = draftStore.getDraft(draftId);
    if (draft && !replacedPageId && draft.pages.length >= MAX_PAGE_COUNT) {
      throw new FileRefusedError('page_limit');
    }
    if (!draft && selectBatch(draftStore.getState().drafts, firm.id).length >= MAX_BATCH_SIZE) {
      throw new FileRefusedError('batch_limit');
    }
  }

  async function importFile(
    draftId: string,
    target: CaptureTarget,
    file: InspectedFile,
  ): Promise<void> {
    const { firm, request, replacedPageId } = target;
    requireCapacity(draftId, target);
    const page = await storePage(file);

    const draft = draftStore.getDraft(draftId);
    if (draft && !draft.isSubmitted) {
      const replacedPage = draft.pages.find(({ id }) => id === replacedPageId);
      return replacedPage?.kind === 'image' && page.kind === 'pending'
        ? draftStore.replacePage(draftId, replacedPage.id, [{ ...page, replacedPage }])
        : draftStore.updateDrafts([draft], { pages: [...draft.pages, page] });
    }
    return draftStore.addDraft({
      // A page for a draft that was sent meanwhile is a new document, so it needs a new id.
      id: draftId === target.draftId ? createId() : draftId,
      sequence: (draftStore.getState().drafts.at(-1)?.sequence ?? 0) + 1,
      captureDate: toCalendarDate(new Date()),
      firm: { id: firm.id, name: firm.name },
      request: request && { id: request.id, title: request.title },
      category: page.kind === 'pdf' ? 'invoice' : 'receipt',
      currency: DEFAULT_CURRENCY,
      fileName: file.name,
      pages: [page],
      typedValues: {},
      isSubmitted: false,
    });
  }

  function queueImport(draftId: string, target: CaptureTarget, file: InspectedFile): Promise<void> {
    draftStore.setState((state) => ({ incomingDraftIds: [...state.incomingDraftIds, draftId] }));
    return runExclusively(async () => {
      try {
        await importFile(draftId, target, file);
        // Otherwise a launch after an interrupted import would recover this photo again.
        filePicker.deletePendingPhotos([file]);
      } catch (error) {
        draftStore.reportRefusal(file.name, error);
      }
      draftStore.setState((state) => ({ incomingDraftIds: state.incomingDraftIds.slice(1) }));
    });
  }

  return {
    inspectFiles: async (files) => {
      const results = await Promise.allSettled(files.map((file) => inspectFile(fileStorage, file)));
      return results.flatMap((result, fileIndex) => {
        if (result.status === 'fulfilled') return [result.value];
        draftStore.reportRefusal(files[fileIndex]?.name ?? null, result.reason);
        return [];
      });
    },

    importFiles: async (target, files, grouping) => {
      const pagesDraftId = target.draftId ?? createId();
      const imports = files.map((file) => {
        const isPage = grouping === 'pages' && file.extension !== 'pdf';
        return queueImport(isPage ? pagesDraftId : createId(), target, file);
      });
      await Promise.all(imports);
      void pageRenderer.renderPendingPages();
    },

    waitForBatch: (firmId) =>
      runExclusively(() => selectBatch(draftStore.getState().drafts, firmId)),
  };
}
