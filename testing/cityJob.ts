import type { Job } from '../src/domain/job/types';
import { createSampleJob } from '../src/domain/sample/sampleJob';
import { buildJob } from './builders';

export { recordVisits } from '../src/domain/sample/recordVisits';

/** Returns a planned round trip of six stops on real roads. Stop 4 is late. */
export function buildCityJob(overrides: Partial<Job> = {}): Job {
  const { date, updatedAt } = buildJob();
  const job = createSampleJob(
    { name: 'City centre inspections', date },
    new Date(updatedAt),
  );
  return buildJob({ ...job, ...overrides });
}
