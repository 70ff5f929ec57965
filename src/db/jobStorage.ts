import { Mutex } from 'async-mutex';
import type { Job } from '../domain/job/types';
import { diffStops } from '../domain/sync/diffJob';
import type { Database, SqlStatement } from '../platform/database';
import type { FileStore } from '../platform/files';
import { buildJobWrites, selectJob } from './jobRows';
import { buildOrphanInsert, deleteOrphanFiles } from './orphanFiles';
import { buildDelete } from './statements';

const MAX_CACHED_JOBS = 16;

/** Each write is one atomic batch, which includes `statements`. */
export interface StorageWriter {
  database: Database;
  getJob(jobId: string): Promise<Job | null>;
  saveJob(
    before: Job | null,
    after: Job,
    statements?: SqlStatement[],
  ): Promise<void>;
  removeJob(job: Job, statements: SqlStatement[]): Promise<void>;
  removeAllJobs(statements: SqlStatement[]): Promise<void>;
  /** Writes sync records without changing a job. */
  saveRecords(statements: SqlStatement[]): Promise<void>;
}

export interface JobStorage {
  database: Database;
  /** Runs tasks one at a time. Rejects if `signal` aborts before its turn. */
  runExclusive<Result>(
    task: (writer: StorageWriter) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}

export type StorageChange =
  | { type: 'job'; jobId: string; job: Job | null }
  | { type: 'records' }
  | { type: 'wipe' };

/** Keeps the rows, the media files and a cache of recent jobs consistent. */
export function createJobStorage(
  database: Database,
  files: FileStore,
  onChange: (change: StorageChange) => void,
): JobStorage {
  const mutex = new Mutex();
  // A Map iterates in insertion order, so its first key is the least recent.
  const cachedJobs = new Map<string, Job>();

  function cacheJob(job: Job): void {
    cachedJobs.delete(job.id);
    cachedJobs.set(job.id, job);
    if (cachedJobs.size > MAX_CACHED_JOBS) {
      const [leastRecentId] = cachedJobs.keys();
      cachedJobs.delete(leastRecentId);
    }
  }

  const writer: StorageWriter = {
    database,

    async getJob(jobId) {
      const job = cachedJobs.get(jobId) ?? (await selectJob(database, jobId));
      if (job) {
        cacheJob(job);
      }
      return job;
    },

    async saveJob(before, after, statements = []) {
      const diff = diffStops(before, after);
      const jobWrites = buildJobWrites(before, after, diff);
      if (jobWrites.length + statements.length > 0) {
        await database.executeBatch([
          ...jobWrites,
          ...diff.media.removed.map(buildOrphanInsert),
          ...statements,
        ]);
        cacheJob(after);
        onChange({ type: 'job', jobId: after.id, job: after });
        await deleteOrphanFiles(database, files, diff.media.removed);
      }
    },

    async removeJob(job, statements) {
      const media = job.stops.flatMap(stop => stop.media);
      await database.executeBatch([
        buildDelete('jobs', job.id),
        ...media.map(buildOrphanInsert),
        ...statements,
      ]);
      cachedJobs.delete(job.id);
      onChange({ type: 'job', jobId: job.id, job: null });
      await deleteOrphanFiles(database, files, media);
    },

    async removeAllJobs(statements) {
      await database.executeBatch([{ sql: 'DELETE FROM jobs' }, ...statements]);
      cachedJobs.clear();
      onChange({ type: 'wipe' });
    },

    async saveRecords(statements) {
      await database.executeBatch(statements);
      onChange({ type: 'records' });
    },
  };

  return {
    database,
    runExclusive: (task, signal) =>
      mutex.runExclusive(() => {
        if (signal?.aborted) {
          throw new Error('signal was aborted before the write');
        }
        return task(writer);
      }),
  };
}
