import type { Mutex } from 'async-mutex';
import { EPOCH_CHANGED, fetchJobIndex, fetchJobSnapshot } from '../api/jobs';
import { buildNeedsFetchUpdate } from '../db/jobRows';
import { selectMetadata } from '../db/metadata';
import { selectJobIdsToFetch, selectJobRevisions } from '../db/syncQueries';
import type { Job } from '../domain/job/types';
import { indexById } from '../domain/sync/diffJob';
import { adoptEpoch } from './adoptEpoch';
import { applySnapshot, applyTombstone } from './pullResults';
import { getErrorCode } from './retryingTask';
import type { SyncContext } from './types';

const CONCURRENT_REQUESTS = 4;

export interface JobPuller {
  /** Makes the next pull compare every job's revision. */
  invalidateIndex(): void;
  invalidateJob(jobId: string): void;
  /** Fetches whatever is invalid. Resolves with whether it compared all jobs. */
  pullJobs(signal: AbortSignal): Promise<boolean>;
}

interface JobPullerOptions {
  /** Shared with the push, so that no snapshot predates an accepted item. */
  requestMutex: Mutex;
  onJobAdded: (job: Job) => void;
  onServerRestored: () => void;
}

export function createJobPuller(
  { api, storage }: SyncContext,
  { requestMutex, onJobAdded, onServerRestored }: JobPullerOptions,
): JobPuller {
  const invalidJobIds = new Set<string>();
  let isIndexInvalid = false;

  async function compareIndex(signal: AbortSignal): Promise<void> {
    const index = await fetchJobIndex(api, signal);
    const serverJobs = indexById(index.jobs);
    if (await adoptEpoch(storage, index, signal)) {
      onServerRestored();
    }
    const localJobs = indexById(await selectJobRevisions(storage.database));
    for (const { id, revision, deleted } of serverJobs.values()) {
      if (deleted && localJobs.has(id)) {
        await storage.runExclusive(
          writer => applyTombstone(writer, id),
          signal,
        );
      } else if (!deleted && localJobs.get(id)?.revision !== revision) {
        invalidJobIds.add(id);
      }
    }
  }

  async function pullJob(jobId: string, signal: AbortSignal): Promise<void> {
    invalidJobIds.delete(jobId);
    const epoch = await selectMetadata(storage.database, 'epoch');
    try {
      const snapshot = await fetchJobSnapshot(api, jobId, epoch, signal);
      const addedJob = await storage.runExclusive(
        writer => applySnapshot(writer, snapshot),
        signal,
      );
      if (addedJob) {
        onJobAdded(addedJob);
      }
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'job_not_found') {
        await storage.runExclusive(
          writer => writer.saveRecords([buildNeedsFetchUpdate(jobId, false)]),
          signal,
        );
      } else if (code !== EPOCH_CHANGED) {
        throw error;
      }
      // Only the index tells a tombstone from a job that a backup lacks.
      isIndexInvalid = true;
    }
  }

  /** A job that fails does not stop the others, unless its whole group fails. */
  async function pullInvalidJobs(signal: AbortSignal): Promise<void> {
    const failures: PromiseRejectedResult[] = [];
    while (invalidJobIds.size > 0) {
      const jobIds = [...invalidJobIds].slice(0, CONCURRENT_REQUESTS);
      const results = await requestMutex.runExclusive(() =>
        Promise.allSettled(jobIds.map(jobId => pullJob(jobId, signal))),
      );
      const rejections = results.filter(result => result.status === 'rejected');
      failures.push(...rejections);
      if (rejections.length === jobIds.length) {
        break;
      }
    }
    if (failures.length > 0) {
      throw failures[0].reason;
    }
  }

  async function pullOnce(signal: AbortSignal): Promise<void> {
    if (isIndexInvalid) {
      isIndexInvalid = false;
      await requestMutex.runExclusive(() => compareIndex(signal));
    }
    for (const jobId of await selectJobIdsToFetch(storage.database)) {
      invalidJobIds.add(jobId);
    }
    await pullInvalidJobs(signal);
  }

  return {
    invalidateIndex() {
      isIndexInvalid = true;
    },

    invalidateJob(jobId) {
      invalidJobIds.add(jobId);
    },

    async pullJobs(signal) {
      const comparesIndex = isIndexInvalid;
      try {
        await pullOnce(signal);
        if (isIndexInvalid) {
          await pullOnce(signal);
        }
      } catch (error) {
        // The retry finds every remaining job through the index.
        invalidJobIds.clear();
        isIndexInvalid = true;
        throw error;
      }
      return comparesIndex;
    },
  };
}
