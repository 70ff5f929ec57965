import { Mutex } from 'async-mutex';
import { updateDerivedFields } from '../domain/job/derivedFields';
import { addRoadLegs, type RoadLegs } from '../domain/job/legs';
import type { Job, JobEdit } from '../domain/job/types';
import type { Database } from '../platform/database';
import { buildJobWrites, selectJob } from './jobRows';
import { buildDelete } from './statements';

/** Reads and writes whole jobs. Writes are atomic and run one at a time. */
export interface JobRepository {
  getJob(jobId: string): Promise<Job | null>;
  addJob(job: Job): Promise<Job>;
  editJob(jobId: string, edit: JobEdit): Promise<Job>;
  /** Stores road legs without recording an edit. */
  cacheRoadLegs(jobId: string, roadLegs: RoadLegs): Promise<void>;
  deleteJob(jobId: string): Promise<void>;
}

export type JobChangeListener = (jobId: string, job: Job | null) => void;

export function createJobRepository(
  database: Database,
  onJobChange: JobChangeListener,
): JobRepository {
  const mutex = new Mutex();

  async function writeJob(before: Job | null, editedJob: Job): Promise<Job> {
    const after = updateDerivedFields(editedJob);
    await database.executeBatch(buildJobWrites(before, after));
    onJobChange(after.id, after);
    return after;
  }

  return {
    getJob: jobId => mutex.runExclusive(() => selectJob(database, jobId)),

    addJob: job => mutex.runExclusive(() => writeJob(null, job)),

    editJob: (jobId, edit) =>
      mutex.runExclusive(async () => {
        const job = await selectJob(database, jobId);
        if (!job) {
          throw new Error(`job ${jobId} does not exist`);
        }
        const updatedAt = new Date().toISOString();
        return writeJob(job, { ...edit(job), updatedAt });
      }),

    cacheRoadLegs: (jobId, roadLegs) =>
      mutex.runExclusive(async () => {
        const job = await selectJob(database, jobId);
        if (job) {
          await writeJob(job, addRoadLegs(job, roadLegs));
        }
      }),

    deleteJob: jobId =>
      mutex.runExclusive(async () => {
        await database.executeBatch([buildDelete('jobs', jobId)]);
        onJobChange(jobId, null);
      }),
  };
}
