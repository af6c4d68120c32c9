import type { PickedFile } from './file-picker';

export interface FileSharing {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  openInViewer: (uri: string, mimeType: string) => Promise<void>;
  /** Resolves to the files that other apps shared. They stay pending until they are cleared. */
  getIncomingFiles: () => Promise<PickedFile[]>;
  clearIncomingFiles: () => void;
  /** Calls `listener` whenever files may have been shared. Returns the unsubscriber. */
  subscribeToIncomingFiles: (listener: () => void) => () => void;
}
