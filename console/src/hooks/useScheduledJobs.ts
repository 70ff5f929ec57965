import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { computeSchedule } from '../../../src/domain/schedule/computeSchedule';
import type { Schedule } from '../../../src/domain/schedule/types';
import type { CompanyJob } from '../api/jobs';
import { useJobsWithRoadLegs } from '../api/roadLegs';

const CLOCK_INTERVAL_MS = 30_000;

export interface ScheduledJob extends CompanyJob {
  schedule: Schedule;
}

/** Adds road legs and ETAs, which advance with the clock. */
export function useScheduledJobs(companyJobs: CompanyJob[]): ScheduledJob[] {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS, {
    autoInvoke: true,
  });
  const jobs = useJobsWithRoadLegs(companyJobs.map(({ job }) => job));
  return jobs.map((job, index) => ({
    ...companyJobs[index],
    job,
    schedule: computeSchedule(job, now),
  }));
}
