export class StorageFullError extends Error {}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/**
 * The app's private files. A `path` is relative to the document directory and is safe to persist.
 * A `uri` is absolute and is valid only until the app restarts.
 */
export interface FileStorage {
  /** Creates parent directories. Rejects with StorageFullError and leaves no partial file. */
  copyFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  getFileUri: (path: string) => Promise<string | null>;
  /** Resolves to the paths of the files in the directory, or to [] when it does not exist. */
  listFiles: (directoryPath: string) => Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Succeeds when the directory does not exist. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
  getFileSize: (uri: string) => Promise<number>;
  readFirstBytes: (uri: string, byteCount: number) => Promise<Uint8Array>;
  /** Resolves to the digest in lower-case hexadecimal. */
  computeSha256: (uri: string) => Promise<string>;
  appendFormFile: (
    formData: FormData,
    fieldName: string,
    file: { uri: string; mimeType: string },
  ) => Promise<void>;
  /** Resolves to the URI of the cached file. Rejects on any status other than 2xx. */
  downloadToCache: (download: FileDownload) => Promise<string>;
  /** Resolves to the URI of a cached copy named `fileName`, for sharing. */
  copyToCache: (sourceUri: string, fileName: string) => Promise<string>;
  /** Deletes downloads, picked documents and cached images. */
  clearCache: () => Promise<void>;
}
