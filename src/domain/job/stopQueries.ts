import type { Job, Stop, StopStatus } from './types';

export function isStopFinished({ status }: Stop): boolean {
  return status === 'done' || status === 'skipped' || status === 'failed';
}

export function isArrivalStatus(status: StopStatus): boolean {
  return status === 'arrived' || status === 'done' || status === 'failed';
}

/** A stop that was logged before its withdrawal arrived stays in the job. */
export function isStopWithdrawn(stop: Stop): boolean {
  return stop.withdrawnAt !== null && stop.status === 'pending';
}

export function getDisplayStatus(stop: Stop): StopStatus | 'withdrawn' {
  return isStopWithdrawn(stop) ? 'withdrawn' : stop.status;
}

/** The route bypasses skipped and withdrawn stops. */
export function isStopRouted(stop: Stop): boolean {
  return stop.status !== 'skipped' && !isStopWithdrawn(stop);
}

export function isStopPending(stop: Stop): boolean {
  return stop.status === 'pending' && !isStopWithdrawn(stop);
}

export function findStop(job: Job, stopId: string): Stop | undefined {
  return job.stops.find(stop => stop.id === stopId);
}

export function getStop(job: Job, stopId: string): Stop {
  const stop = findStop(job, stopId);
  if (!stop) {
    throw new Error(`stop ${stopId} is not in job ${job.id}`);
  }
  return stop;
}

/** Returns the stop that the member is at, or else the next one to drive to. */
export function findCurrentStop(job: Job): Stop | undefined {
  return (
    job.stops.find(stop => stop.status === 'arrived') ??
    job.stops.find(isStopPending)
  );
}

export function getDwellMin(stop: Stop, defaultDwellMin: number): number {
  return stop.entries.length === 0
    ? defaultDwellMin
    : stop.entries.reduce((sum, entry) => sum + entry.dwellMin, 0);
}

export function countDoneStops(job: Job): number {
  return job.stops.filter(stop => stop.status === 'done').length;
}
