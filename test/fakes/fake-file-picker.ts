import type { CameraResult, FilePicker, PickedFile } from '@/src/device/file-picker';

export class FakeFilePicker implements FilePicker {
  isCameraDenied = false;
  /** Returned once by `getPendingPhotos`. */
  pendingPhotos: PickedFile[] = [];
  readonly openedSources: ('camera' | 'library' | 'files')[] = [];

  private readonly queuedResults: PickedFile[][] = [];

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

  getPendingPhotos = (): Promise<PickedFile[]> => {
    const photos = this.pendingPhotos;
    this.pendingPhotos = [];
    return Promise.resolve(photos);
  };

  private openPicker(source: 'camera' | 'library' | 'files'): Promise<PickedFile[]> {
    this.openedSources.push(source);
    return Promise.resolve(this.queuedResults.shift() ?? []);
  }
}
