import { ApiError, type Schemas } from '../../src/api/client';
import { computePermissions } from '../../src/domain/company/permissions';
import { copyJobPlan } from '../../src/domain/job/copyJob';
import {
  decodeSnapshot,
  encodeJobDocument,
} from '../../src/domain/sync/jobDocument';
import { markJobReturned } from '../../src/domain/sync/returnJob';
import { applyJobChanges } from './applyJobChanges';
import {
  buildSnapshot,
  getJobRecord,
  recordEdit,
  recordWrite,
  type WriteContext,
} from './jobRecords';

function putJob(
  context: WriteContext,
  { job, retainedStopIds = [] }: Schemas['PutPayload'],
): number {
  const storedStops = context.owner.jobsById.get(job.id)?.job.stops ?? [];
  const retainedStops = storedStops.filter(stop =>
    retainedStopIds.includes(stop.id),
  );
  return recordEdit(context, {
    ...job,
    stops: [...retainedStops, ...job.stops],
  });
}

function patchJob(
  context: WriteContext,
  { jobId, changes }: Schemas['PatchPayload'],
): number {
  const record = context.owner.jobsById.get(jobId);
  if (!record) {
    throw new ApiError('whole_job_required', `No job has the id ${jobId}`);
  }
  return recordEdit(context, applyJobChanges(record.job, changes));
}

function deleteJob(context: WriteContext, jobId: string): number {
  const record = context.owner.jobsById.get(jobId);
  return record ? recordWrite(context, { ...record, isDeleted: true }) : 0;
}

function shareJob(
  context: WriteContext,
  { jobId, recipientId }: Schemas['SharePayload'],
): number {
  const { owner } = context;
  if (!computePermissions(owner, owner.company).canShare) {
    throw new ApiError('share_not_allowed', 'Sharing requires canShare');
  }
  const recipient = owner.company.members.find(({ id }) => id === recipientId);
  if (!recipient) {
    const message = `No member has the id ${recipientId}`;
    throw new ApiError('recipient_not_found', message);
  }
  const job = decodeSnapshot(buildSnapshot(owner, getJobRecord(owner, jobId)));
  const { name, date } = job;
  const copy = encodeJobDocument({
    ...copyJobPlan(job, { name, date, selection: 'all', now: new Date() }),
    state: job.state === 'draft' ? 'draft' : 'planned',
    shared: true,
    sharedFrom: owner.name,
  });
  recordEdit({ ...context, owner: recipient }, copy);
  return job.revision;
}

function returnJob(context: WriteContext, jobId: string): number {
  const record = getJobRecord(context.owner, jobId);
  if (record.job.sharedFrom === null) {
    throw new ApiError('job_not_shared', `Job ${jobId} has no sharedFrom`);
  }
  const job = markJobReturned(
    decodeSnapshot(buildSnapshot(context.owner, record)),
    new Date().toISOString(),
  );
  return recordWrite(context, { ...record, job: encodeJobDocument(job) });
}

/** Returns the job's revision after `item`. An `ApiError` rejects the item. */
export function applyOperation(
  context: WriteContext,
  { op, payload }: Schemas['OutboxItem'],
): number {
  switch (op) {
    case 'job.put':
      return putJob(context, payload);
    case 'job.patch':
      return patchJob(context, payload);
    case 'job.delete':
      return deleteJob(context, payload.jobId);
    case 'job.share':
      return shareJob(context, payload);
    case 'job.return':
      return returnJob(context, payload.jobId);
    default:
      throw new ApiError('invalid_change', `op ${op} is unknown`);
  }
}
