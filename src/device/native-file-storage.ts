import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { requireDiskSpace } from './disk-space';
import { sanitizeFileName } from './file-name';
import type { FileStorage } from './file-storage';
import { encodeHex } from './hex';

declare global {
  // React Native's file part, which the DOM's declaration of FormData lacks.
  interface FormData {
    append(name: string, value: { uri: string; type: string; name: string }): void;
  }
}

const APP_CACHE_DIRECTORY = 'Paperbark';
// The rest of the cache holds fonts, and shares and photos that have not been imported yet.
const TEMPORARY_DIRECTORIES = [APP_CACHE_DIRECTORY, 'DocumentPicker', 'ImageManipulator'];

/** Turns the exception of a synchronous expo-file-system call into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Deletes downloads, exports and intermediate images. */
export function deleteTemporaryFiles(): Promise<void> {
  return runAsync(() => {
    for (const directoryName of TEMPORARY_DIRECTORIES) {
      deleteIfPresent(new Directory(Paths.cache, directoryName));
    }
  });
}

/** Gives each file its own directory, so that equal names do not collide. */
async function createCacheFile(
  fileName: string,
  writeContent: (file: File) => Promise<unknown>,
): Promise<File> {
  const directory = new Directory(Paths.cache, APP_CACHE_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, sanitizeFileName(fileName));
  try {
    await writeContent(file);
    return file;
  } catch (error) {
    deleteIfPresent(directory);
    throw error;
  }
}

function createCacheCopy(sourceUri: string, fileName: string): Promise<File> {
  const source = getExistingFile(sourceUri);
  requireDiskSpace(source.size);
  return createCacheFile(fileName, (file) => source.copy(file));
}

export const nativeFileStorage: FileStorage = {
  async copyFile(sourceUri, destinationPath) {
    // The move is a rename, so a process that ends during the copy leaves no partial destination.
    const stagedFile = await createCacheCopy(sourceUri, 'staged');
    const stagingDirectory = stagedFile.parentDirectory;
    const destination = new File(Paths.document, destinationPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await stagedFile.move(destination, { overwrite: true });
    deleteIfPresent(stagingDirectory);
  },

  getFileUri: (path) =>
    runAsync(() => {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    }),

  listFiles: (directoryPath) =>
    runAsync(() => {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map(({ name }) => `${directoryPath}/${name}`);
    }),

  deleteFile: (path) => runAsync(() => deleteIfPresent(new File(Paths.document, path))),

  deleteDirectory: (directoryPath) =>
    runAsync(() => deleteIfPresent(new Directory(Paths.document, directoryPath))),

  getFileSize: (uri) => runAsync(() => getExistingFile(uri).size),

  readFirstBytes: (uri, byteCount) =>
    runAsync(() => {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    }),

  async computeSha256(uri) {
    const content = await new File(uri).bytes();
    return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, content));
  },

  // React Native reads the file natively. A part without a name would be parsed as a text field.
  appendFormFile: (formData, fieldName, { uri, mimeType }) =>
    runAsync(() => formData.append(fieldName, { uri, type: mimeType, name: 'page' })),

  async downloadToCache({ url, headers, fileName }) {
    requireDiskSpace();
    const { uri } = await createCacheFile(fileName, (file) =>
      File.downloadFileAsync(url, file, { headers }),
    );
    return uri;
  },

  copyToCache: async (sourceUri, fileName) => (await createCacheCopy(sourceUri, fileName)).uri,

  async clearCache() {
    await deleteTemporaryFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
