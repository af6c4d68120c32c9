import type { PickedFile } from '@/src/device/file-picker';
import type { FileSharing } from '@/src/device/file-sharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];
  readonly viewedFiles: { uri: string; mimeType: string }[] = [];

  private incomingFiles: PickedFile[] = [];
  private readonly listeners = new Set<() => void>();

  /** Shares `files` from another app. They replace files that are still pending. */
  emitIncomingFiles(files: PickedFile[]): void {
    this.incomingFiles = files;
    this.listeners.forEach((listener) => listener());
  }

  shareFile = (uri: string, mimeType: string): Promise<void> => {
    this.sharedFiles.push({ uri, mimeType });
    return Promise.resolve();
  };

  openInViewer = (uri: string, mimeType: string): Promise<void> => {
    this.viewedFiles.push({ uri, mimeType });
    return Promise.resolve();
  };

  getIncomingFiles = (): Promise<PickedFile[]> => {
    return Promise.resolve(this.incomingFiles);
  };

  clearIncomingFiles = (): void => {
    this.incomingFiles = [];
  };

  subscribeToIncomingFiles = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}
