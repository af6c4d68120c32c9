import type { PickedFile } from '@/src/device/file-picker';
import type { FileSharing } from '@/src/device/file-sharing';

import { getTemporaryFileName, toPickedFiles } from './temporary-files';

function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getTemporaryFileName(uri) ?? '';
  link.click();
  return Promise.resolve();
}

/** An outgoing share is a download, and an incoming share is a drop on the window. */
export function createBrowserFileSharing(): FileSharing {
  let incomingFiles: PickedFile[] = [];

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    incomingFiles = toPickedFiles(event.dataTransfer?.files);
  });

  return {
    shareFile: downloadFile,
    openInViewer: downloadFile,
    getIncomingFiles: () => Promise.resolve(incomingFiles),
    clearIncomingFiles() {
      incomingFiles = [];
    },
    subscribeToIncomingFiles(listener) {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
  };
}
