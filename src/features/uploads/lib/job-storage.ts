import type { Limit } from 'p-limit';
import { z } from 'zod/v3';

import type { FileStorage } from '@/src/device/file-storage';
import type { UserData } from '@/src/features/auth/lib/user-data';
import { createRecordTable } from '@/src/shared/lib/record-table';

import type { Clock } from './clock';
import { FILE_EXTENSIONS } from './file-extensions';
import { storedJobSchema, type JobStatus, type StoredJob, type UploadJobInput } from './upload-job';

const MARKER_ID = 'initialized';
const UNKNOWN_FIRM = { id: '', name: '' };

export interface JobStorageDependencies {
  userId: string;
  userData: UserData;
  fileStorage: FileStorage;
  clock: Clock;
  /** Shared by all sessions, so that none treats files that another is still copying as orphans. */
  runExclusively: Limit;
}

/** A record is written after its files and removed before them, so it never lacks a file. */
interface JobStorage {
  /** Also deletes the files that an interrupted addJob or removeJob left without a record. */
  loadJobs: () => Promise<StoredJob[]>;
  /** Resolves to the existing job when one has the same document id. */
  addJob: (input: UploadJobInput, sequence: number) => Promise<StoredJob>;
  /** Does nothing when the job has been removed. */
  saveStatus: (jobId: string, status: JobStatus) => Promise<void>;
  removeJob: (job: StoredJob) => Promise<void>;
}

export function createJobStorage(dependencies: JobStorageDependencies): JobStorage {
  const { userId, userData, fileStorage, clock, runExclusively } = dependencies;
  const directoryPath = `${userData.directoryPath}/uploads`;
  const table = createRecordTable(userData.storage, {
    tableName: 'upload-jobs',
    formatVersion: 1,
    schema: storedJobSchema,
  });
  // AsyncStorage replaces a damaged database with an empty one. This record shows that it has not.
  const markerTable = createRecordTable(userData.storage, {
    tableName: 'upload-markers',
    formatVersion: 1,
    schema: z.literal(true),
  });

  function getJobId(filePath: string): string {
    return filePath.slice(directoryPath.length + 1, filePath.lastIndexOf('_'));
  }

  function buildJob({ sourceUris, ...input }: UploadJobInput, sequence: number): StoredJob {
    const { id, mimeType } = input.document;
    const filePaths = sourceUris.map((_uri, pageIndex) => {
      const sortableIndex = String(pageIndex).padStart(2, '0');
      return `${directoryPath}/${id}_${sortableIndex}.${FILE_EXTENSIONS[mimeType]}`;
    });
    const queuedAt = clock.getCurrentTime().toISOString();
    return { ...input, userId, filePaths, sequence, queuedAt, attemptCount: 0, lastError: null };
  }

  /** Describes the files of a lost or unreadable record, so that the client can still save them. */
  function buildUnreadableJob(id: string, allFilePaths: string[]): StoredJob {
    const filePaths = allFilePaths.filter((path) => getJobId(path) === id).sort();
    const mimeType = filePaths[0]?.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
    const document = { id, category: 'other', mimeType, pageCount: filePaths.length } as const;
    const input = { firm: UNKNOWN_FIRM, document, sourceUris: [], firstFileSha256: null };
    return { ...buildJob(input, 0), filePaths, lastError: 'record_unreadable' };
  }

  async function deleteFiles(filePaths: string[]): Promise<void> {
    // A file that cannot be deleted now is an orphan for the next loadJobs.
    await Promise.allSettled(filePaths.map((path) => fileStorage.deleteFile(path)));
  }

  /** Resolves to the files that it retains, because their records may have been lost. */
  async function deleteOrphanFiles(
    recordIds: readonly string[],
    filePaths: string[],
  ): Promise<string[]> {
    const orphanPaths = filePaths.filter((path) => !recordIds.includes(getJobId(path)));
    const hasMarker = (await markerTable.listIds()).includes(MARKER_ID);
    if (!hasMarker && orphanPaths.length > 0) return orphanPaths;
    if (!hasMarker) await markerTable.writeRecord(MARKER_ID, true).catch(() => null);
    await deleteFiles(orphanPaths);
    return [];
  }

  async function loadJobs(): Promise<StoredJob[]> {
    const recordIds = await table.listIds();
    const filePaths = await fileStorage.listFiles(directoryPath);
    const retainedPaths = await deleteOrphanFiles(recordIds, filePaths);
    const jobIds = [...new Set([...recordIds, ...retainedPaths.map(getJobId)])];
    const jobs = await Promise.all(jobIds.map((id) => table.readRecord(id).catch(() => null)));
    return jobIds.map((id, index) => jobs[index] ?? buildUnreadableJob(id, filePaths));
  }

  async function addJob(input: UploadJobInput, sequence: number): Promise<StoredJob> {
    const existingJob = await table.readRecord(input.document.id);
    if (existingJob) return existingJob;

    // Parsing refuses a job that the next launch could not read.
    const job = storedJobSchema.parse(buildJob(input, sequence));
    try {
      for (const [pageIndex, filePath] of job.filePaths.entries()) {
        await fileStorage.copyFile(input.sourceUris[pageIndex] as string, filePath);
      }
      await table.writeRecord(job.document.id, job);
    } catch (error) {
      await removeJob(job).catch(() => null);
      throw error;
    }
    return job;
  }

  async function saveStatus(jobId: string, { attemptCount, lastError }: JobStatus): Promise<void> {
    const job = await table.readRecord(jobId);
    if (job) await table.writeRecord(jobId, { ...job, attemptCount, lastError });
  }

  async function removeJob(job: StoredJob): Promise<void> {
    await table.removeRecord(job.document.id);
    await deleteFiles(job.filePaths);
  }

  return {
    loadJobs: () => runExclusively(loadJobs),
    addJob: (input, sequence) => runExclusively(addJob, input, sequence),
    saveStatus: (jobId, status) => runExclusively(saveStatus, jobId, status),
    removeJob: (job) => runExclusively(removeJob, job),
  };
}
