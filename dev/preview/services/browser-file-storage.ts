import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { StorageFullError, type FileStorage } from '@/src/device/file-storage';
import { encodeHex } from '@/src/device/hex';

import { createTemporaryUri, deleteTemporaryFiles, fetchBlob } from './temporary-files';

const fileStore = createStore('paperbark-files', 'files');
// A stable URI for each path keeps images from reloading.
const uriByPath = new Map<string, string>();

async function findPaths(prefix: string): Promise<string[]> {
  const paths = await keys<string>(fileStore);
  return paths.filter((path) => path.startsWith(prefix));
}

async function deletePaths(paths: string[]): Promise<void> {
  await delMany(paths, fileStore);
  paths.forEach((path) => uriByPath.delete(path));
}

export const browserFileStorage: FileStorage = {
  async copyFile(sourceUri, destinationPath) {
    try {
      await set(destinationPath, await fetchBlob(sourceUri), fileStore);
      uriByPath.delete(destinationPath);
    } catch (error) {
      const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isQuotaError ? new StorageFullError(error.message) : error;
    }
  },
  async getFileUri(path) {
    const content = await get<Blob>(path, fileStore);
    if (!content) {
      return null;
    }
    const uri = uriByPath.get(path) ?? URL.createObjectURL(content);
    uriByPath.set(path, uri);
    return uri;
  },
  async listFiles(directoryPath) {
    const prefix = `${directoryPath}/`;
    const paths = await findPaths(prefix);
    return paths.filter((path) => !path.includes('/', prefix.length));
  },
  deleteFile: (path) => deletePaths([path]),
  deleteDirectory: async (directoryPath) => deletePaths(await findPaths(`${directoryPath}/`)),
  getFileSize: async (uri) => (await fetchBlob(uri)).size,
  async readFirstBytes(uri, byteCount) {
    const content = await fetchBlob(uri);
    return new Uint8Array(await content.slice(0, byteCount).arrayBuffer());
  },
  async computeSha256(uri) {
    const content = await fetchBlob(uri);
    const digest = await crypto.subtle.digest('SHA-256', await content.arrayBuffer());
    return encodeHex(digest);
  },
  async appendFormFile(formData, fieldName, { uri, mimeType }) {
    formData.append(fieldName, new Blob([await fetchBlob(uri)], { type: mimeType }));
  },
  downloadToCache: async ({ url, headers, fileName }) =>
    createTemporaryUri(await fetchBlob(url, headers), fileName),
  copyToCache: async (sourceUri, fileName) =>
    createTemporaryUri(await fetchBlob(sourceUri), fileName),
  clearCache: () => Promise.resolve(deleteTemporaryFiles()),
};
