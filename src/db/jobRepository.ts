import { updateDerivedFields } from '../domain/job/derivedFields';
import { addRoadLegs, type RoadLegs } from '../domain/job/legs';
import type { Job, JobEdit } from '../domain/job/types';
import {
  assertAdditionsAllowed,
  type WritePermission,
} from '../domain/sync/editPermissions';
import { markJobReturned } from '../domain/sync/returnJob';
import { updateSyncState } from '../domain/sync/syncState';
import type { JobStorage, StorageWriter } from './jobStorage';
import type { RunMemberWrite } from './memberWrites';
import {
  buildEditInserts,
  buildOutboxInsert,
  buildPutInserts,
  buildRejectedItemsDelete,
} from './outboxRows';

/**
 * Reads and writes whole jobs. A write stores its outbox item in the same
 * batch, and rejects with `PermissionDeniedError` if the company forbids it.
 */
export interface JobRepository {
  getJob(jobId: string): Promise<Job | null>;
  /** A job that is added as `shared` comes from a file, and needs `canImport`. */
  addJob(job: Job): Promise<Job>;
  editJob(
    jobId: string,
    edit: JobEdit,
    permission?: WritePermission,
  ): Promise<Job>;
  /** Stores road legs without recording an edit. */
  cacheRoadLegs(jobId: string, roadLegs: RoadLegs): Promise<void>;
  /** Queued edits are still sent, so that the company gets their visits. */
  deleteJob(jobId: string): Promise<void>;
  shareJob(jobId: string, recipientId: string): Promise<void>;
  returnJob(jobId: string): Promise<void>;
}

async function getExistingJob(
  writer: StorageWriter,
  jobId: string,
): Promise<Job> {
  const job = await writer.getJob(jobId);
  if (!job) {
    throw new Error(`job ${jobId} does not exist`);
  }
  return job;
}

function markJobEdited(job: Job): Job {
  return {
    ...updateSyncState(updateDerivedFields(job), { hasUnsentItems: true }),
    updatedAt: new Date().toISOString(),
  };
}

export function createJobRepository(
  storage: JobStorage,
  runMemberWrite: RunMemberWrite,
): JobRepository {
  return {
    getJob: jobId => storage.runExclusive(writer => writer.getJob(jobId)),

    addJob: newJob =>
      runMemberWrite(
        newJob.shared ? 'canImport' : 'canEdit',
        async (writer, permissions) => {
          const job = updateDerivedFields({
            ...newJob,
            revision: 0,
            syncState: 'local',
          });
          assertAdditionsAllowed(permissions, null, job);
          await writer.saveJob(null, job, buildPutInserts(job));
          return job;
        },
      ),

    editJob: (jobId, edit, permission = 'canEdit') =>
      runMemberWrite(permission, async (writer, permissions) => {
        const before = await getExistingJob(writer, jobId);
        // An Undo can return an earlier copy, whose sync fields are outdated.
        const { revision, syncState } = before;
        const after = markJobEdited({ ...edit(before), revision, syncState });
        assertAdditionsAllowed(permissions, before, after);
        const inserts = buildEditInserts(before, after);
        if (inserts.length === 0) {
          return before;
        }
        await writer.saveJob(before, after, inserts);
        return after;
      }),

    cacheRoadLegs: (jobId, roadLegs) =>
      storage.runExclusive(async writer => {
        const job = await writer.getJob(jobId);
        if (job) {
          const routedJob = updateDerivedFields(addRoadLegs(job, roadLegs));
          await writer.saveJob(job, routedJob);
        }
      }),

    deleteJob: jobId =>
      runMemberWrite('canEdit', async writer => {
        const job = await writer.getJob(jobId);
        if (job) {
          await writer.removeJob(job, [
            buildRejectedItemsDelete(jobId),
            buildOutboxInsert({ op: 'job.delete', payload: { jobId } }),
          ]);
        }
      }),

    shareJob: (jobId, recipientId) =>
      runMemberWrite('canShare', async writer => {
        const job = await getExistingJob(writer, jobId);
        const payload = { jobId, recipientId };
        await writer.saveJob(
          job,
          updateSyncState(job, { hasUnsentItems: true }),
          [buildOutboxInsert({ op: 'job.share', payload })],
        );
      }),

    returnJob: jobId =>
      runMemberWrite('canEdit', async writer => {
        const job = await getExistingJob(writer, jobId);
        if (job.sharedFrom === null) {
          throw new Error(`job ${jobId} was neither shared nor assigned`);
        }
        const returnedJob = markJobReturned(job, new Date().toISOString());
        await writer.saveJob(job, markJobEdited(returnedJob), [
          buildOutboxInsert({ op: 'job.return', payload: { jobId } }),
        ]);
      }),
  };
}
