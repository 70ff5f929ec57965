/** The prefix of every query that any local write can change, such as a list. */
export const JOB_COLLECTIONS_KEY = 'jobCollections';

export function getJobQueryKey(jobId: string): readonly string[] {
  return ['job', jobId];
}
