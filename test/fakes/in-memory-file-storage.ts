import { createHash } from 'node:crypto';

import { StorageFullError, type FileDownload, type FileStorage } from '@/src/device/file-storage';

const CACHE_DIRECTORY_URI = 'file:///cache/';

export class InMemoryFileStorage implements FileStorage {
  /** While true, `copyFile` rejects with StorageFullError. */
  isDiskFull = false;
  /** While set, `downloadToCache` rejects with it. */
  downloadError: Error | null = null;
  readonly downloads: FileDownload[] = [];

  private documentDirectoryUri = 'file:///documents/';
  private readonly contentByUri = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  /** Writes a cache file and returns its URI. The same `fileName` overwrites the earlier file. */
  addTemporaryFile(content: Uint8Array | string, fileName?: string): string {
    this.temporaryFileCount += 1;
    const uri = CACHE_DIRECTORY_URI + (fileName ?? `temporary-${this.temporaryFileCount}`);
    this.contentByUri.set(uri, typeof content === 'string' ? Buffer.from(content) : content);
    return uri;
  }

  deleteTemporaryFile(uri: string): void {
    this.contentByUri.delete(uri);
  }

  readFile(uri: string): Uint8Array {
    const content = this.contentByUri.get(uri);
    if (!content) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return content;
  }

  /** Returns the path of every file under the document directory, at any depth. */
  listAllPaths(): string[] {
    return this.findUris(this.documentDirectoryUri).map((uri) =>
      uri.slice(this.documentDirectoryUri.length),
    );
  }

  /** Changes the document directory's absolute path, as an iOS app update does. */
  moveDocumentDirectory(): void {
    const movedDirectoryUri = this.documentDirectoryUri.replace('file:///', 'file:///moved/');
    for (const path of this.listAllPaths()) {
      const previousUri = this.documentDirectoryUri + path;
      this.contentByUri.set(movedDirectoryUri + path, this.readFile(previousUri));
      this.contentByUri.delete(previousUri);
    }
    this.documentDirectoryUri = movedDirectoryUri;
  }

  copyFile = async (sourceUri: string, destinationPath: string): Promise<void> => {
    const content = await this.loadFile(sourceUri);
    if (this.isDiskFull) {
      throw new StorageFullError(`No disk space for destinationPath ${destinationPath}`);
    }
    this.contentByUri.set(this.documentDirectoryUri + destinationPath, content);
  };

  getFileUri = (path: string): Promise<string | null> => {
    const uri = this.documentDirectoryUri + path;
    return Promise.resolve(this.contentByUri.has(uri) ? uri : null);
  };

  listFiles = (directoryPath: string): Promise<string[]> => {
    const prefix = `${directoryPath}/`;
    return Promise.resolve(
      this.listAllPaths().filter(
        (path) => path.startsWith(prefix) && !path.includes('/', prefix.length),
      ),
    );
  };

  deleteFile = (path: string): Promise<void> => {
    this.contentByUri.delete(this.documentDirectoryUri + path);
    return Promise.resolve();
  };

  deleteDirectory = (directoryPath: string): Promise<void> => {
    this.deleteUris(`${this.documentDirectoryUri}${directoryPath}/`);
    return Promise.resolve();
  };

  getFileSize = async (uri: string): Promise<number> => {
    return (await this.loadFile(uri)).byteLength;
  };

  readFirstBytes = async (uri: string, byteCount: number): Promise<Uint8Array> => {
    return (await this.loadFile(uri)).subarray(0, byteCount);
  };

  computeSha256 = async (uri: string): Promise<string> => {
    const content = await this.loadFile(uri);
    return createHash('sha256').update(content).digest('hex');
  };

  /** The part's value is the file's URI, which a fake server passes to `readFile`. */
  appendFormFile = async (
    formData: FormData,
    fieldName: string,
    file: { uri: string },
  ): Promise<void> => {
    await this.loadFile(file.uri);
    formData.append(fieldName, file.uri);
  };

  downloadToCache = (download: FileDownload): Promise<string> => {
    this.downloads.push(download);
    return this.downloadError
      ? Promise.reject(this.downloadError)
      : Promise.resolve(this.addTemporaryFile(download.url, download.fileName));
  };

  copyToCache = async (sourceUri: string, fileName: string): Promise<string> => {
    return this.addTemporaryFile(await this.loadFile(sourceUri), fileName);
  };

  clearCache = (): Promise<void> => {
    this.deleteUris(CACHE_DIRECTORY_URI);
    return Promise.resolve();
  };

  private loadFile(uri: string): Promise<Uint8Array> {
    return Promise.resolve(this.readFile(uri));
  }

  private findUris(prefix: string): string[] {
    return [...this.contentByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  private deleteUris(prefix: string): void {
    this.findUris(prefix).forEach((uri) => this.contentByUri.delete(uri));
  }
}
