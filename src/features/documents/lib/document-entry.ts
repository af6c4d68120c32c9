import type { Schemas } from '@/src/api/types';
import type { UploadJob } from '@/src/features/uploads/lib/upload-job';

export type UploadedDocument = Schemas['DocumentResponse'] & { ocrText?: string | null };

/** A document that is on the server, or still on the phone. `sentAt` is an ISO 8601 instant. */
export type DocumentEntry =
  | { document: UploadedDocument; job: null; sentAt: string }
  | { document: Schemas['DocumentCreate']; job: UploadJob; sentAt: string };

export function getUploadTime(document: UploadedDocument): string {
  return document.uploadedAt ?? document.createdAt;
}

export function toUploadedEntry(document: UploadedDocument): DocumentEntry {
  return { document, job: null, sentAt: getUploadTime(document) };
}

export function toJobEntry(job: UploadJob): DocumentEntry {
  return { document: job.document, job, sentAt: job.queuedAt };
}

/** Lists `jobs` newest first, then `documents`. A lost response leaves a document in both. */
export function mergeEntries(jobs: UploadJob[], documents: UploadedDocument[]): DocumentEntry[] {
  const uploadedIds = new Set(documents.map(({ id }) => id));
  const unsentJobs = jobs.filter(({ document }) => !uploadedIds.has(document.id));
  return [...unsentJobs.reverse().map(toJobEntry), ...documents.map(toUploadedEntry)];
}
