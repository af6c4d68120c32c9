import type { TextRecognizer } from '@/src/device/text-recognizer';
import type { DraftStore } from '@/src/features/capture/stores/draft-store';

import { findPage, isUnreadPage, type ImagePage } from './draft';
import type { DraftFiles } from './draft-files';

export const RECOGNITION_TIMEOUT_MS = 30_000;

interface Dependencies {
  draftStore: DraftStore;
  draftFiles: DraftFiles;
  textRecognizer: TextRecognizer;
}

/** Reads each unread page as it appears in `draftStore`, one at a time and only with consent. */
export function attachTextReader({ draftStore, draftFiles, textRecognizer }: Dependencies): void {
  let isReading = false;

  /** A failure or a stall gives no text, which leaves the fields blank. */
  function recognizePage(page: ImagePage): Promise<string[]> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve([]), RECOGNITION_TIMEOUT_MS);
      void draftFiles
        .resolveUri(page.path)
        .then((uri) => textRecognizer.recognizeText(uri))
        .then(resolve, () => resolve([]))
        .finally(() => clearTimeout(timer));
    });
  }

  async function readNextPage(): Promise<void> {
    const { drafts, hasTextConsent, isActive } = draftStore.getState();
    // On iOS recognition and file copies share one native queue, so reading would delay Send.
    const unsentDrafts = drafts.filter(({ isSubmitted }) => !isSubmitted);
    const match = findPage(unsentDrafts, isUnreadPage);
    if (isReading || !match || !hasTextConsent || !isActive) return;

    isReading = true;
    const { draftId, page } = match;
    const textSegments = await recognizePage(page);
    // A page that was cropped meanwhile is a different object, and is read again.
    const isPageUnchanged = draftStore.getDraft(draftId)?.pages.includes(page);
    if (isPageUnchanged && draftStore.getState().isActive) {
      await draftStore.replacePage(draftId, page.id, [{ ...page, textSegments, isTextRead: true }]);
    }
    isReading = false;
    void readNextPage();
  }

  draftStore.subscribe(() => void readNextPage());
}
