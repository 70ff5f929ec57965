import { useMemo } from 'react';
import type { Job } from '../domain/job/types';
import { computeSchedule } from '../domain/schedule/computeSchedule';
import type { Schedule } from '../domain/schedule/types';
import { useCurrentMinute } from './useCurrentMinute';

export function useSchedule(job: Job): Schedule {
  const now = useCurrentMinute();
  return useMemo(() => computeSchedule(job, now), [job, now]);
}
