import pLimit from 'p-limit';

import type { PickedFile } from '@/src/device/file-picker';
import type { FileSharing } from '@/src/device/file-sharing';
import type { FileStorage } from '@/src/device/file-storage';
import type { PromptStore } from '@/src/features/capture/stores/prompt-store';

import type { CaptureTarget, DraftFirm } from './draft';
import { MAX_FILE_BYTES } from './file-inspection';

interface Dependencies {
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  firmPrompt: PromptStore<DraftFirm>;
  addFiles: (target: CaptureTarget, files: PickedFile[]) => Promise<void>;
}

/** With 'no_firm' the files stay pending for a later call. */
export type ShareReceiver = (
  firms: DraftFirm[],
) => Promise<'no_files' | 'no_firm' | 'failed' | 'handled'>;

/** Returns the function that adds the files that other apps shared to one of `firms`. */
export function createShareReceiver({
  fileSharing,
  fileStorage,
  firmPrompt,
  addFiles,
}: Dependencies): ShareReceiver {
  // One share can be reported twice. The second call runs after the first has cleared the files.
  const runExclusively = pLimit(1);

  async function identifyFile(uri: string): Promise<string> {
    // Hashing reads the whole file into memory, and another app can share a file of any size.
    const sizeBytes = await fileStorage.getFileSize(uri);
    return sizeBytes > MAX_FILE_BYTES ? String(sizeBytes) : fileStorage.computeSha256(uri);
  }

  async function computeFingerprint(files: PickedFile[]): Promise<string> {
    const digests: string[] = [];
    for (const { uri } of files) digests.push(await identifyFile(uri).catch(() => ''));
    return digests.join();
  }

  return (firms) =>
    runExclusively(async () => {
      const files = await fileSharing.getIncomingFiles().catch(() => null);
      if (!files) {
        // A share that cannot be read would otherwise fail again on every foregrounding.
        fileSharing.clearIncomingFiles();
        return 'failed';
      }
      if (files.length === 0) return 'no_files';
      if (firms.length === 0) return 'no_firm';

      const fingerprint = await computeFingerprint(files);
      const firm =
        firms.length > 1 ? await firmPrompt.getState().requestAnswer(files.length) : firms[0];
      if (firm) await addFiles({ firm, request: null }, files);

      // A share that arrived during a prompt has replaced these files, and has its own call.
      const pendingFiles = await fileSharing.getIncomingFiles().catch(() => files);
      if ((await computeFingerprint(pendingFiles)) === fingerprint)
        fileSharing.clearIncomingFiles();
      return 'handled';
    });
}
