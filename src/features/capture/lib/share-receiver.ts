import pLimit from 'p-limit';

import type { PickedFile } from '@/src/device/file-picker';
import type { FileSharing } from '@/src/device/file-sharing';
import type { PromptStore } from '@/src/features/capture/stores/prompt-store';

import type { CaptureTarget, DraftFirm } from './draft';

interface Dependencies {
  fileSharing: FileSharing;
  firmPrompt: PromptStore<DraftFirm>;
  addFiles: (target: CaptureTarget, files: PickedFile[]) => Promise<void>;
}

/** With 'no_firm' the files stay pending for a later call. */
export type ShareReceiver = (firms: DraftFirm[]) => Promise<'no_files' | 'no_firm' | 'handled'>;

/** Returns the function that adds the files that other apps shared to one of `firms`. */
export function createShareReceiver({
  fileSharing,
  firmPrompt,
  addFiles,
}: Dependencies): ShareReceiver {
  // One share can be reported twice. The second call runs after the first has cleared the files.
  const runInOrder = pLimit(1);

  return (firms) =>
    runInOrder(async () => {
      const files = await fileSharing.getIncomingFiles();
      if (files.length === 0) return 'no_files';
      if (firms.length === 0) return 'no_firm';

      const firm =
        firms.length > 1 ? await firmPrompt.getState().requestAnswer(files.length) : firms[0];
      if (firm) await addFiles({ firm, request: null }, files);

      // A share that arrived during a prompt has replaced these files, and has its own call.
      const pendingFiles = await fileSharing.getIncomingFiles();
      if (joinFileNames(pendingFiles) === joinFileNames(files)) fileSharing.clearIncomingFiles();
      return 'handled';
    });
}

function joinFileNames(files: PickedFile[]): string {
  return files.map(({ name }) => name).join('/');
}
