import type { PickedFile } from '@/src/device/file-picker';
import { StorageFullError, type FileStorage } from '@/src/device/file-storage';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

// PDF readers accept other bytes before the header, within this distance from the start.
const HEADER_BYTE_COUNT = 1024;
const FILE_SIGNATURES = [
  { extension: 'jpg', pattern: /^\xff\xd8\xff/ },
  { extension: 'png', pattern: /^\x89PNG/ },
  { extension: 'heic', pattern: /^[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/ },
  { extension: 'pdf', pattern: /%PDF-/ },
] as const;

export type FileExtension = (typeof FILE_SIGNATURES)[number]['extension'];

export interface InspectedFile extends PickedFile {
  /** Determined from the content, whatever the name says. */
  extension: FileExtension;
}

type RefusalReason =
  | 'unsupported_type'
  | 'too_large'
  | 'empty'
  | 'unreadable'
  | 'storage_full'
  | 'page_limit'
  | 'too_tall'
  | 'batch_limit';

export interface Refusal {
  fileName: string | null;
  reason: RefusalReason;
}

export class FileRefusedError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`The file was refused with reason ${reason}`);
  }
}

export function getRefusalReason(error: unknown): RefusalReason {
  if (error instanceof FileRefusedError) return error.reason;
  return error instanceof StorageFullError ? 'storage_full' : 'unreadable';
}

/** Reads only the size and the header. Rejects with FileRefusedError when either is refused. */
export async function inspectFile(
  fileStorage: FileStorage,
  file: PickedFile,
): Promise<InspectedFile> {
  const sizeBytes = await fileStorage.getFileSize(file.uri);
  if (sizeBytes === 0) throw new FileRefusedError('empty');
  if (sizeBytes > MAX_FILE_BYTES) throw new FileRefusedError('too_large');

  const headerBytes = await fileStorage.readFirstBytes(file.uri, HEADER_BYTE_COUNT);
  const header = String.fromCharCode(...headerBytes);
  const signature = FILE_SIGNATURES.find(({ pattern }) => pattern.test(header));
  if (!signature) throw new FileRefusedError('unsupported_type');
  return { ...file, extension: signature.extension };
}
