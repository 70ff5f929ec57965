import type { ApiClient, Schemas } from '../../../../../src/api/client';
import { updateDerivedFields } from '../../../../../src/domain/job/derivedFields';
import { encodeJobDocument } from '../../../../../src/domain/sync/jobDocument';
import { sendDispatch } from '../../../api/dispatch';
import type { Assignment, Plan } from './types';

export function hasStops({ job }: Assignment): boolean {
  return job.stops.length > 0;
}

/** A member without stops gets no job. */
export function sendPlan(
  client: ApiClient,
  { dispatchId, assignments }: Plan,
): Promise<Schemas['SendReceipt']> {
  return sendDispatch(client, dispatchId, {
    assignments: assignments.filter(hasStops).map(({ memberId, job }) => ({
      memberId,
      job: encodeJobDocument(updateDerivedFields(job)),
    })),
  });
}
