import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/src/api/api-client';
import type { PickedFile } from '@/src/device/file-picker';
import type { ImageSize } from '@/src/device/image-editor';
import { openUserData } from '@/src/features/auth/lib/user-data';
import type { CaptureTarget, Draft, ImagePage } from '@/src/features/capture/lib/draft';
import type { Grouping } from '@/src/features/capture/lib/draft-importer';
import { createCaptureSession } from '@/src/features/capture/stores/capture-session';
import type { UploadJobInput } from '@/src/features/uploads/lib/upload-job';
import { waitForDelay } from '@/src/shared/lib/delay';

import { createFakeServices } from './fakes/fake-services';
import { HARBOUR_FIRM, TEST_USER } from './fixtures';

export const HARBOUR_TARGET: CaptureTarget = { firm: HARBOUR_FIRM, request: null };
export const RECEIPT_TEXT = ['COASTAL FUEL', '07/01/2027', 'TOTAL $92.15'];

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

/** Capture without its screens, on a fake phone, upload queue and clock. */
export class TestCapture {
  readonly services = createFakeServices();
  readonly userData = openUserData(TEST_USER.id, AsyncStorage, this.services.fileStorage);
  readonly enqueueUploadJob = jest.fn<Promise<void>, [UploadJobInput]>().mockResolvedValue();
  readonly openReview = jest.fn();
  session = this.createSession();

  constructor() {
    jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00') });
  }

  get state() {
    return this.session.draftStore.getState();
  }

  get picker() {
    return this.session.pickerStore.getState();
  }

  get firstDraft() {
    return this.state.drafts[0] as Draft;
  }

  get firstPage() {
    return this.firstDraft.pages[0] as ImagePage;
  }

  get queuedDocuments() {
    return this.enqueueUploadJob.mock.calls.map(([job]) => job.document);
  }

  createPhoto(name: string | null = null, size?: ImageSize): PickedFile {
    return { uri: this.services.imageEditor.addJpeg(size), name };
  }

  createPhotos(count: number) {
    return Array.from({ length: count }, (_, index) => this.createPhoto(`photo-${index + 1}.jpg`));
  }

  /** Each character of `content` is one byte. */
  createFile(name: string, content = `%PDF-1.7 ${name}`): PickedFile {
    return {
      uri: this.services.fileStorage.addTemporaryFile(Buffer.from(content, 'latin1')),
      name,
    };
  }

  /** Resolves when all background work has finished or stalled. */
  async addFiles(
    files: PickedFile[],
    options: Partial<CaptureTarget> & { grouping?: Grouping } = {},
  ) {
    const { grouping = 'documents', ...target } = options;
    void this.picker.addFiles({ ...HARBOUR_TARGET, ...target }, files);
    await flushPromises();
    this.session.groupingPrompt.getState().submitAnswer(grouping);
    await flushPromises();
  }

  addReceipt(text: string[] | Promise<string[]> | Error = RECEIPT_TEXT) {
    this.services.textRecognizer.enqueueResult(text);
    return this.addFiles([this.createPhoto()]);
  }

  delayRendering(delayMs: number) {
    const { imageEditor } = this.services;
    const { renderJpeg } = imageEditor;
    imageEditor.renderJpeg = async (uri, edits) => {
      const image = await renderJpeg(uri, edits);
      await waitForDelay(delayMs);
      return image;
    };
  }

  setTypedValues(typedValues: Draft['typedValues']) {
    return this.session.draftStore.updateDrafts([this.firstDraft], { typedValues });
  }

  sendBatch() {
    return this.session.sendBatch(HARBOUR_FIRM.id);
  }

  /** Ends the process, empties the cache and launches again. */
  async restart() {
    this.session.draftStore.setState({ isActive: false });
    await this.services.fileStorage.clearCache();
    this.session = this.createSession();
    await this.session.restoreSession();
    await flushPromises();
  }

  private createSession() {
    const { services, userData, enqueueUploadJob, openReview } = this;
    const api = createApiClient(services.apiUrl);
    const session = createCaptureSession({ api, services, userData, enqueueUploadJob, openReview });
    session.draftStore.setState({ isActive: true });
    return session;
  }
}
