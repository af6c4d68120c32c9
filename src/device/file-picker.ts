/** A temporary file. Its name may not match its content, so callers inspect the bytes. */
export interface PickedFile {
  uri: string;
  name: string | null;
}

export type CameraResult = { status: 'denied' } | { status: 'granted'; files: PickedFile[] };

/** Each method resolves with no files when the user cancels. */
export interface FilePicker {
  takePhoto: () => Promise<CameraResult>;
  pickPhotos: () => Promise<PickedFile[]>;
  pickFiles: () => Promise<PickedFile[]>;
  /** Resolves to the photos that were being picked when Android ended the app's process. */
  getPendingPhotos: () => Promise<PickedFile[]>;
}
