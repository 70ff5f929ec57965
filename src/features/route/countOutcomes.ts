import type { Job, StopStatus } from '../../domain/job/types';

interface OutcomeCounts {
  doneCount: number;
  skippedCount: number;
  failedCount: number;
}

export function countOutcomes({ stops }: Job): OutcomeCounts {
  const countStops = (status: StopStatus): number =>
    stops.filter(stop => stop.status === status).length;
  return {
    doneCount: countStops('done'),
    skippedCount: countStops('skipped'),
    failedCount: countStops('failed'),
  };
}
