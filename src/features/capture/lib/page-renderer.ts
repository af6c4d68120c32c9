import pLimit from 'p-limit';

import { StorageFullError, type FileStorage } from '@/src/device/file-storage';
import type { ImageEditor } from '@/src/device/image-editor';
import type { DraftStore } from '@/src/features/capture/stores/draft-store';
import { waitForDelay } from '@/src/shared/lib/delay';
import { createId } from '@/src/shared/lib/id';

import { NO_CROP } from './crop-geometry';
import {
  findPage,
  isPendingPage,
  MAX_PAGE_COUNT,
  type Crop,
  type Draft,
  type DraftPage,
  type ImagePage,
  type PendingPage,
} from './draft';
import { RENDERED_EXTENSION, type DraftFiles } from './draft-files';
import { FileRefusedError } from './file-inspection';
import { getPageEdits, splitIntoPageRects } from './page-layout';
import { buildRecoveredDraft, UNASSIGNED_FIRM } from './recovered-draft';

/**
 * A failure can be transient, so rendering is retried. An attempt is stored before it starts,
 * because an image that exhausts memory ends the process, and would do so on every launch.
 */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

type PageSource = Pick<ImagePage, 'sourcePath' | 'sourceSize' | 'sourceRect'>;

interface Dependencies {
  draftStore: DraftStore;
  draftFiles: DraftFiles;
  fileStorage: FileStorage;
  imageEditor: ImageEditor;
}

export interface PageRenderer {
  /** Resolves when no page is pending, or when the disk is full. Never rejects. */
  renderPendingPages: () => Promise<void>;
  /** Rejects, and leaves the page as it was, when the result cannot be stored. */
  cropPage: (draftId: string, page: ImagePage, crop: Crop) => Promise<void>;
}

/** A quarantined draft is rendered again only after the client moves it to a firm. */
function isQuarantined({ firm, pages }: Draft): boolean {
  return (
    firm.id === UNASSIGNED_FIRM.id &&
    pages.filter(isPendingPage).some(({ attemptCount }) => attemptCount >= MAX_ATTEMPT_COUNT)
  );
}

export function createPageRenderer(dependencies: Dependencies): PageRenderer {
  const { draftStore, draftFiles, fileStorage, imageEditor } = dependencies;
  // A decoded photo takes about 50 MB, so only one is processed at a time.
  const runExclusively = pLimit(1);

  async function renderFile(
    source: PageSource,
    crop: Crop,
  ): Promise<Pick<ImagePage, 'path' | 'sha256'>> {
    const { uri } = await imageEditor.renderJpeg(
      await draftFiles.resolveUri(source.sourcePath),
      getPageEdits(source.sourceSize, source.sourceRect, crop),
    );
    const sha256 = await fileStorage.computeSha256(uri);
    return { path: await draftFiles.storeFile(uri, RENDERED_EXTENSION), sha256 };
  }

  function requirePageCapacity(draftId: string, replacementCount: number): void {
    const otherPageCount = (draftStore.getDraft(draftId)?.pages.length ?? 1) - 1;
    if (otherPageCount + replacementCount > MAX_PAGE_COUNT) throw new FileRefusedError('too_tall');
  }

  async function createImagePages(draftId: string, page: PendingPage): Promise<ImagePage[]> {
    const { sourcePath, attemptCount } = page;
    if (attemptCount >= MAX_ATTEMPT_COUNT) throw new FileRefusedError('unreadable');
    await draftStore.replacePage(draftId, page.id, [{ ...page, attemptCount: attemptCount + 1 }]);

    const sourceSize = await imageEditor.getUprightSize(await draftFiles.resolveUri(sourcePath));
    const sourceRects = splitIntoPageRects(sourceSize);
    requirePageCapacity(draftId, sourceRects.length);

    const imagePages: ImagePage[] = [];
    for (const sourceRect of sourceRects) {
      const source = { sourcePath, sourceSize, sourceRect };
      const file = await renderFile(source, NO_CROP);
      imagePages.push({
        kind: 'image',
        id: createId(),
        ...source,
        ...file,
        uncroppedPath: file.path,
        crop: NO_CROP,
        textSegments: [],
        isTextRead: false,
      });
    }
    // The user can add pages while these are rendered.
    requirePageCapacity(draftId, imagePages.length);
    return imagePages;
  }

  function isPageInDraft(draftId: string, page: DraftPage): boolean {
    return draftStore.getDraft(draftId)?.pages.some(({ id }) => id === page.id) ?? false;
  }

  async function commitPages(
    draftId: string,
    page: DraftPage,
    results: ImagePage[],
  ): Promise<void> {
    if (isPageInDraft(draftId, page) && draftStore.getState().isActive) {
      await draftStore.replacePage(draftId, page.id, results);
    } else {
      await draftFiles.deletePageFiles(results, [page]);
    }
  }

  /** Resolves to false, and leaves the page in its draft, when its quarantine was not stored. */
  async function refusePage(draftId: string, page: PendingPage, error: unknown): Promise<boolean> {
    draftStore.reportRefusal(page.fileName, error);
    // A camera photo has no file name, and no copy outside the app.
    if (page.fileName === null && !page.replacedPage) {
      const draft = buildRecoveredDraft({ ...page, attemptCount: MAX_ATTEMPT_COUNT });
      if (!draftStore.getDraft(draft.id)) await draftStore.addDraft(draft);
      if (draftStore.getState().hasSaveFailed) return false;
    }
    await draftStore.replacePage(draftId, page.id, page.replacedPage ? [page.replacedPage] : []);
    return true;
  }

  /** Resolves to whether rendering can continue with another page. */
  async function renderNextPage(): Promise<boolean> {
    const { drafts, isActive } = draftStore.getState();
    const match = findPage(
      drafts.filter((draft) => !isQuarantined(draft)),
      isPendingPage,
    );
    if (!match || !isActive) return false;

    const { draftId, page } = match;
    try {
      await commitPages(draftId, page, await createImagePages(draftId, page));
    } catch (error) {
      // Sign-out and Discard delete files, so a failure after them says nothing about the image.
      if (!draftStore.getState().isActive || !isPageInDraft(draftId, page)) return true;
      if (error instanceof StorageFullError) {
        draftStore.setState({ hasSaveFailed: true });
        await draftStore.replacePage(draftId, page.id, [{ ...page, attemptCount: 0 }]);
        return false;
      }
      if (error instanceof FileRefusedError) return refusePage(draftId, page, error);
      await waitForDelay(RETRY_DELAY_MS);
    }
    return true;
  }

  return {
    renderPendingPages: async () => {
      // The lock is released after each page, so that a crop does not wait for a whole batch.
      let canContinue = true;
      while (canContinue) canContinue = await runExclusively(renderNextPage);
    },

    cropPage: (draftId, page, crop) =>
      runExclusively(async () => {
        const file = await renderFile(page, crop);
        await commitPages(draftId, page, [{ ...page, ...file, crop, isTextRead: false }]);
      }),
  };
}
