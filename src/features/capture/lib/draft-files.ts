import type { FileStorage } from '@/src/device/file-storage';
import { createId } from '@/src/shared/lib/id';

import { listFilePaths, type DraftPage } from './draft';
import type { FileExtension } from './file-inspection';

export const RENDERED_EXTENSION = 'page.jpg';

/** The files of one user's drafts. A failed deletion is repeated by `deleteOrphans`. */
export interface DraftFiles {
  /** Copies a temporary file under a generated name, and resolves to its path. */
  storeFile: (
    sourceUri: string,
    extension: FileExtension | typeof RENDERED_EXTENSION,
  ) => Promise<string>;
  /** Rejects when the file does not exist. */
  resolveUri: (path: string) => Promise<string>;
  /** Resolves to the URI of a temporary copy of the page's file, for another app. */
  createNamedCopy: (page: DraftPage, fileName: string) => Promise<string>;
  /** Deletes the files of `removedPages` that `remainingPages` do not share. Never rejects. */
  deletePageFiles: (removedPages: DraftPage[], remainingPages: DraftPage[]) => Promise<void>;
  /** Resolves to a new page for every picked file that is not part of `allPages`. */
  listOrphanPages: (allPages: DraftPage[]) => Promise<DraftPage[]>;
  /** Deletes every file that is not part of `allPages`. */
  deleteOrphans: (allPages: DraftPage[]) => Promise<void>;
}

export function createDraftFiles(fileStorage: FileStorage, userDirectoryPath: string): DraftFiles {
  const directoryPath = `${userDirectoryPath}/drafts`;

  async function resolveUri(path: string): Promise<string> {
    const uri = await fileStorage.getFileUri(path);
    if (uri === null) throw new Error(`No file exists at path ${path}`);
    return uri;
  }

  async function buildPage(path: string): Promise<DraftPage> {
    if (!path.endsWith('.pdf')) {
      return { kind: 'pending', id: createId(), sourcePath: path, fileName: null, attemptCount: 0 };
    }
    const sha256 = await fileStorage.computeSha256(await resolveUri(path));
    return { kind: 'pdf', id: createId(), path, sha256 };
  }

  async function deleteUnusedFiles(paths: string[], pages: DraftPage[]): Promise<void> {
    const unusedPaths = selectUnusedPaths(paths, pages);
    await Promise.allSettled(unusedPaths.map((path) => fileStorage.deleteFile(path)));
  }

  return {
    storeFile: async (sourceUri, extension) => {
      const path = `${directoryPath}/${createId()}.${extension}`;
      await fileStorage.copyFile(sourceUri, path);
      return path;
    },
    resolveUri,
    createNamedCopy: async (page, fileName) => {
      const path = page.kind === 'pending' ? page.sourcePath : page.path;
      return fileStorage.copyToCache(await resolveUri(path), fileName);
    },
    deletePageFiles: (removedPages, remainingPages) =>
      deleteUnusedFiles(listFilePaths(removedPages), remainingPages),
    listOrphanPages: async (allPages) => {
      const paths = selectUnusedPaths(await fileStorage.listFiles(directoryPath), allPages);
      const pages: DraftPage[] = [];
      const sourcePaths = paths.filter((path) => !path.endsWith(RENDERED_EXTENSION));
      for (const path of sourcePaths) pages.push(await buildPage(path));
      return pages;
    },
    deleteOrphans: async (allPages) =>
      deleteUnusedFiles(await fileStorage.listFiles(directoryPath), allPages),
  };
}

function selectUnusedPaths(paths: string[], pages: DraftPage[]): string[] {
  const usedPaths = new Set(listFilePaths(pages));
  return paths.filter((path) => !usedPaths.has(path));
}
