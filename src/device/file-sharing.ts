import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { PickedFile } from './file-picker';
import { trackSystemScreen } from './system-screens';

export interface FileSharing {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  openInViewer: (uri: string, mimeType: string) => Promise<void>;
  /** Resolves to the files that other apps shared. They stay pending until they are cleared. */
  getIncomingFiles: () => Promise<PickedFile[]>;
  /** Also deletes the files, so callers copy them first. */
  clearIncomingFiles: () => void;
  /** Calls `listener` whenever files may have been shared. Returns the unsubscriber. */
  subscribeToIncomingFiles: (listener: () => void) => () => void;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(uri: string, mimeType: string): Promise<void> {
  return trackSystemScreen(() => Sharing.shareAsync(uri, { mimeType }));
}

async function openInAndroidViewer(uri: string, mimeType: string): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app can view mimeType.
    await shareFile(uri, mimeType);
  }
}

async function getIncomingUris(): Promise<string[]> {
  const filePayloads = Sharing.getSharedPayloads().filter(
    ({ shareType }) => shareType === 'image' || shareType === 'file',
  );
  // Resolving fetches any shared web link, so it runs only to copy Android's content:// URIs.
  if (Platform.OS === 'android' && filePayloads.length > 0) {
    const resolvedPayloads = await Sharing.getResolvedSharedPayloadsAsync();
    return resolvedPayloads.flatMap(({ contentUri }) => contentUri ?? []);
  }
  return filePayloads.map(({ value }) => value);
}

export const nativeFileSharing: FileSharing = {
  shareFile,

  // iOS lists its viewers in the share sheet.
  openInViewer: Platform.OS === 'android' ? openInAndroidViewer : shareFile,

  async getIncomingFiles() {
    const files = (await getIncomingUris()).map((uri) => new File(uri));
    return files.map(({ uri, name }) => ({ uri, name }));
  },

  clearIncomingFiles: Sharing.clearSharedPayloads,

  subscribeToIncomingFiles(listener) {
    const subscriptions = [
      Linking.addEventListener('url', () => listener()),
      // The iOS share extension stores the files even when it fails to open the app.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
