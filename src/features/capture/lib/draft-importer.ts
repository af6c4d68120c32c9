import pLimit from 'p-limit';

import type { PickedFile } from '@/src/device/file-picker';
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
  fileStorage: FileStorage;
  pageRenderer: PageRenderer;
}

/** No method rejects: a refused file is reported to the store, and the others continue. */
export interface DraftImporter {
  /** Resolves to the files that have an accepted size and type. */
  inspectFiles: (files: PickedFile[]) => Promise<InspectedFile[]>;
  /** Resolves once every file is safe on disk. Images are rendered afterwards. */
  importFiles: (target: CaptureTarget, files: InspectedFile[], grouping: Grouping) => Promise<void>;
  /** Resolves to the firm's drafts once the files that are being copied have joined them. */
  waitForBatch: (firmId: string) => Promise<Draft[]>;
}

export function createDraftImporter(dependencies: Dependencies): DraftImporter {
  const { draftStore, draftFiles, fileStorage, pageRenderer } = dependencies;
  const runInOrder = pLimit(1);

  async function storePage({ uri, name, extension }: InspectedFile): Promise<DraftPage> {
    const id = createId();
    const path = await draftFiles.storeFile(uri, extension);
    return extension === 'pdf'
      ? { kind: 'pdf', id, path, sha256: await fileStorage.computeSha256(uri) }
      : { kind: 'pending', id, sourcePath: path, fileName: name, attemptCount: 0 };
  }

  async function createDraft(
    id: string,
    target: CaptureTarget,
    file: InspectedFile,
  ): Promise<void> {
    const { drafts } = draftStore.getState();
    if (selectBatch(drafts, target.firm.id).length >= MAX_BATCH_SIZE) {
      throw new FileRefusedError('batch_limit');
    }
    await draftStore.addDraft({
      id,
      sequence: (drafts.at(-1)?.sequence ?? 0) + 1,
      captureDate: toCalendarDate(new Date()),
      firm: { id: target.firm.id, name: target.firm.name },
      request: target.request && { id: target.request.id, title: target.request.title },
      category: file.extension === 'pdf' ? 'invoice' : 'receipt',
      currency: DEFAULT_CURRENCY,
      fileName: file.name,
      pages: [await storePage(file)],
      typedValues: {},
      isSubmitted: false,
    });
  }

  async function addPage(draft: Draft, target: CaptureTarget, file: InspectedFile): Promise<void> {
    const replacedPage = draft.pages.find(({ id }) => id === target.replacedPageId);
    if (replacedPage) {
      return draftStore.replacePage(draft.id, replacedPage.id, [await storePage(file)]);
    }
    if (draft.pages.length >= MAX_PAGE_COUNT) throw new FileRefusedError('page_limit');
    const page = await storePage(file);
    await draftStore.updateDraft(draft.id, ({ pages }) => ({ pages: [...pages, page] }));
  }

  async function importFile(
    draftId: string,
    target: CaptureTarget,
    file: InspectedFile,
  ): Promise<void> {
    const draft = draftStore.getDraft(draftId);
    try {
      await (draft ? addPage(draft, target, file) : createDraft(draftId, target, file));
    } catch (error) {
      draftStore.reportRefusal(file.name, error);
    }
    draftStore.setState((state) => ({ incomingDraftIds: state.incomingDraftIds.slice(1) }));
  }

  return {
    inspectFiles: async (files) => {
      const acceptedFiles: InspectedFile[] = [];
      for (const file of files) {
        try {
          acceptedFiles.push(await inspectFile(fileStorage, file));
        } catch (error) {
          draftStore.reportRefusal(file.name, error);
        }
      }
      return acceptedFiles;
    },

    importFiles: async (target, files, grouping) => {
      // The id of a draft that was sent meanwhile must not be used for another document.
      const sharedDraftId = draftStore.getDraft(target.draftId)?.id ?? createId();
      const imports = files.map((file) => {
        const isPage = grouping === 'pages' && file.extension !== 'pdf';
        const draftId = isPage ? sharedDraftId : createId();
        draftStore.setState((state) => ({
          incomingDraftIds: [...state.incomingDraftIds, draftId],
        }));
        return runInOrder(importFile, draftId, target, file);
      });
      await Promise.all(imports);
      void pageRenderer.renderPendingPages();
    },

    waitForBatch: (firmId) => runInOrder(() => selectBatch(draftStore.getState().drafts, firmId)),
  };
}
