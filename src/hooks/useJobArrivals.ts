import { useEffect, useEffectEvent } from 'react';
import type { Job } from '../domain/job/types';
import { useServices } from '../services/ServicesContext';

/** Calls `listener` when a colleague or the console sends this member a job. */
export function useJobArrivals(listener: (job: Job) => void): void {
  const { sync } = useServices();
  const handleArrival = useEffectEvent(listener);
  useEffect(() => sync.watchJobArrivals(job => handleArrival(job)), [sync]);
}
