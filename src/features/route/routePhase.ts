import { findCurrentStop, isStopWithdrawn } from '../../domain/job/stopQueries';
import type { Job } from '../../domain/job/types';
import type { RoutePhase } from './types';

/** `hasStarted` opens the driving view before the job's first arrival. */
export function getRoutePhase(job: Job, hasStarted: boolean): RoutePhase {
  if (job.stops.every(isStopWithdrawn)) {
    return 'empty';
  }
  if (!findCurrentStop(job)) {
    return 'completed';
  }
  return hasStarted || job.state === 'in_progress' ? 'driving' : 'planning';
}
