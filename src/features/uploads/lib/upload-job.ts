import { z } from 'zod/v3';

import type { Schemas } from '@/src/api/types';
import { DOCUMENT_CATEGORIES } from '@/src/shared/lib/document-categories';

const optionalText = z.string().nullish();

const documentSchema = z.object({
  id: z.string(),
  category: z.enum(DOCUMENT_CATEGORIES),
  mimeType: z.enum(['application/pdf', 'image/jpeg', 'image/png', 'image/heic']),
  pageCount: z.number().int(),
  requestId: optionalText,
  fileName: optionalText,
  supplier: optionalText,
  supplierBusinessNumber: optionalText,
  docDate: optionalText,
  total: optionalText,
  gstAmount: optionalText,
  currency: optionalText,
  note: optionalText,
  ocrText: optionalText,
} satisfies Record<keyof Schemas['DocumentCreate'], unknown>);

const errorCodeSchema = z.enum([
  'no_connection',
  'server_unavailable',
  'rate_limited',
  'file_unreadable',
  'file_missing',
  'file_too_large',
  'unsupported_file_type',
  'membership_removed',
  'rejected',
  'record_unreadable',
]);

export const storedJobSchema = z.object({
  /** Informational. The storage key's prefix isolates each user's jobs. */
  userId: z.string(),
  firm: z.object({ id: z.string(), name: z.string() }),
  /** Its id is also the job's id, and makes every call to the server idempotent. */
  document: documentSchema,
  /** In page order, relative to the document directory. */
  filePaths: z.array(z.string()),
  firstFileSha256: z.string().nullable(),
  /** Orders the queue. `queuedAt` cannot, because the phone's clock can move backwards. */
  sequence: z.number().int(),
  queuedAt: z.string(),
  /** Restarts from zero at each launch. */
  attemptCount: z.number().int(),
  lastError: z.nullable(errorCodeSchema),
});

export type UploadErrorCode = z.infer<typeof errorCodeSchema>;
export type StoredJob = z.infer<typeof storedJobSchema>;

export interface UploadJob extends StoredJob {
  /** `uploading` starts when the server first answers, so an offline attempt stays `queued`. */
  state: 'queued' | 'uploading' | 'failed';
}

export type JobStatus = Pick<UploadJob, 'state' | 'attemptCount' | 'lastError'>;

export interface UploadJobInput extends Pick<StoredJob, 'firm' | 'document' | 'firstFileSha256'> {
  sourceUris: string[];
}
