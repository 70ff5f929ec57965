import type { Schemas } from '../../../../../src/api/client';
import type { Job, Stop } from '../../../../../src/domain/job/types';
import type { DispatchSettings } from './settings';

export interface Assignment {
  memberId: string;
  job: Job;
}

export interface UnassignedStop {
  stop: Stop;
  reason: Schemas['UnassignedStop']['reason'];
}

/** The jobs under review. They exist only in the browser until they are sent. */
export interface Plan {
  dispatchId: string;
  settings: DispatchSettings;
  assignments: Assignment[];
  unassignedStops: UnassignedStop[];
}
