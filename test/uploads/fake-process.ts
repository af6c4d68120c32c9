import pLimit from 'p-limit';

import type { FileStorage } from '@/src/device/file-storage';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';

/** A promise delays the operation until it resolves. */
export type StorageFault = 'none' | 'kill' | 'error' | 'error_after_commit' | Promise<void>;
export type StorageOperation =
  keyof KeyValueStorage | 'copyFile' | 'deleteFile' | 'listFiles' | 'getFileUri';
/** Each call of an operation takes the next of its faults. */
export type StorageFaults = Partial<Record<StorageOperation, StorageFault[]>>;

/** One run of the app. Once it is killed, its I/O has no effect and never settles. */
export class FakeProcess {
  isKilled = false;
  readonly runExclusively = pLimit(1);

  constructor(private readonly getFaults: () => StorageFaults) {}

  runWhileAlive<Result>(operation: () => Result | Promise<Result>) {
    return this.isKilled ? new Promise<Result>(() => undefined) : Promise.resolve(operation());
  }

  openKeyValueStorage(valuesByKey: Map<string, string>): KeyValueStorage {
    return {
      getItem: (key) => this.runOperation('getItem', () => valuesByKey.get(key) ?? null),
      setItem: (key, value) => this.runOperation('setItem', () => void valuesByKey.set(key, value)),
      removeItem: (key) => this.runOperation('removeItem', () => void valuesByKey.delete(key)),
      getAllKeys: () => this.runOperation('getAllKeys', () => [...valuesByKey.keys()]),
    };
  }

  openFileStorage(files: FileStorage): FileStorage {
    return {
      ...files,
      copyFile: (uri, path) => this.runOperation('copyFile', () => files.copyFile(uri, path)),
      deleteFile: (path) => this.runOperation('deleteFile', () => files.deleteFile(path)),
      listFiles: (path) => this.runOperation('listFiles', () => files.listFiles(path)),
      getFileUri: (path) => this.runOperation('getFileUri', () => files.getFileUri(path)),
    };
  }

  private async runOperation<Result>(
    name: StorageOperation,
    operation: () => Result | Promise<Result>,
  ) {
    const fault = await (this.isKilled ? 'kill' : this.getFaults()[name]?.shift());
    if (fault === 'kill') this.isKilled = true;
    if (fault === 'error') throw new Error(`${name} failed`);
    const result = await this.runWhileAlive(operation);
    if (fault === 'error_after_commit') throw new Error(`${name} failed after its commit`);
    return result;
  }
}
