/** The prefix of every query that reads several jobs, such as a list. */
export const JOB_COLLECTIONS_KEY = 'jobCollections';

export function getJobQueryKey(jobId: string): readonly string[] {
  return ['job', jobId];
}
