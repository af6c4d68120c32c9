import type { ApiClient } from '@/src/api/api-client';
import { ApiError, hasErrorCode } from '@/src/api/api-error';
import type { Schemas } from '@/src/api/types';
import type { FileStorage } from '@/src/device/file-storage';

import type { Clock } from './clock';
import { sendWithStallTimeout } from './stall-timeout';
import type { StoredJob } from './upload-job';

type ServerDocument = Schemas['DocumentResponse'];

export class FileMissingError extends Error {}

export interface UploadDependencies {
  api: ApiClient;
  fileStorage: FileStorage;
  clock: Clock;
}

interface AttemptContext extends UploadDependencies {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Makes one attempt, and resolves only when the server confirms that it has every page. */
export async function uploadDocument(
  job: StoredJob,
  context: AttemptContext,
): Promise<ServerDocument> {
  let document = await createDocument(job, context);

  for (const [pageIndex, filePath] of job.filePaths.entries()) {
    if (document.uploadedPageIndexes.includes(pageIndex)) continue;
    const onProgress = (pageProgress: number): void =>
      context.onProgress((pageIndex + pageProgress) / job.filePaths.length);
    onProgress(0);
    document = await uploadPage(job, { pageIndex, filePath }, { ...context, onProgress });
  }

  if (document.uploadState !== 'uploaded') throw new ApiError('unexpected_response');
  return document;
}

async function createDocument(
  job: StoredJob,
  { api, clock, signal }: AttemptContext,
): Promise<ServerDocument> {
  const request = { path: { firmId: job.firm.id }, body: job.document };
  const response = await sendWithStallTimeout(
    (options) => api.post('/firms/{firmId}/documents', { ...request, ...options }),
    { clock, signal },
  );
  return requireJobDocument(job, response);
}

async function uploadPage(
  job: StoredJob,
  { pageIndex, filePath }: { pageIndex: number; filePath: string },
  context: AttemptContext,
): Promise<ServerDocument> {
  const { api, fileStorage } = context;
  const uri = await fileStorage.getFileUri(filePath);
  if (uri === null) throw new FileMissingError(`no file exists at filePath ${filePath}`);

  const body = new FormData();
  body.append('pageIndex', String(pageIndex));
  await fileStorage.appendFormFile(body, 'file', { uri, mimeType: job.document.mimeType });
  const request = { path: { firmId: job.firm.id, documentId: job.document.id }, body };

  try {
    const response = await sendWithStallTimeout(
      (options) =>
        api.post('/firms/{firmId}/documents/{documentId}/files', { ...request, ...options }),
      context,
    );
    return requireJobDocument(job, response);
  } catch (error) {
    // The server has just removed the incomplete document. The next attempt creates it again.
    throw hasErrorCode(error, 'not_found') ? new ApiError('unexpected_response') : error;
  }
}

/** A captive portal answers with status 200 and its own page, so the status proves nothing. */
function requireJobDocument(job: StoredJob, response: ServerDocument | null): ServerDocument {
  if (response?.id !== job.document.id) throw new ApiError('network_error');
  return response;
}
