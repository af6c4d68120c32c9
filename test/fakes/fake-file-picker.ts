import type { CameraResult, FilePicker, PickedFile } from '@/src/device/file-picker';

import type { InMemoryFileStorage } from './in-memory-file-storage';

export class FakeFilePicker implements FilePicker {
  isCameraDenied = false;
  pendingPhotos: PickedFile[] = [];
  readonly openedSources: ('camera' | 'library' | 'files')[] = [];

  private readonly queuedResults: PickedFile[][] = [];

  constructor(private readonly fileStorage: InMemoryFileStorage) {}

  /** Queues the result of the next picker of any source. With none queued, the user cancels. */
  enqueueResult(files: PickedFile[]): void {
    this.queuedResults.push(files);
  }

  takePhoto = async (): Promise<CameraResult> => {
    if (this.isCameraDenied) {
      return { status: 'denied' };
    }
    return { status: 'granted', files: await this.openPicker('camera') };
  };

  pickPhotos = (): Promise<PickedFile[]> => {
    return this.openPicker('library');
  };

  pickFiles = (): Promise<PickedFile[]> => {
    return this.openPicker('files');
  };

  getPendingPhotos = (): PickedFile[] => this.pendingPhotos;

  deletePendingPhotos = (files: PickedFile[]): void => {
    const photos = this.pendingPhotos.filter((photo) => files.some(({ uri }) => uri === photo.uri));
    photos.forEach(({ uri }) => this.fileStorage.deleteTemporaryFile(uri));
    this.pendingPhotos = this.pendingPhotos.filter((photo) => !photos.includes(photo));
  };

  reloadAppIfBlocked = (): Promise<void> => Promise.resolve();

  private openPicker(source: 'camera' | 'library' | 'files'): Promise<PickedFile[]> {
    this.openedSources.push(source);
    const files = this.queuedResults.shift() ?? [];
    if (source !== 'files') this.pendingPhotos.push(...files);
    return Promise.resolve(files);
  }
}
