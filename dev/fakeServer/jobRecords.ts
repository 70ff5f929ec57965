import { ApiError, type Schemas } from '../../src/api/client';
import { publishEvent } from './events';
import type { DeviceRecord, JobRecord, MemberRecord } from './state';

export interface WriteContext {
  owner: MemberRecord;
  deviceName: string;
  installationId: string;
}

/** Without `installationId`, the device itself is the writer. */
export function createWriteContext(
  device: DeviceRecord,
  installationId: string | null | undefined,
): WriteContext {
  return {
    owner: device.member,
    deviceName: device.name,
    installationId: installationId ?? device.accessToken,
  };
}

export function getJobRecord(owner: MemberRecord, jobId: string): JobRecord {
  const record = owner.jobsById.get(jobId);
  if (!record || record.isDeleted) {
    throw new ApiError('job_not_found', `No job has the id ${jobId}`, 404);
  }
  return record;
}

export function buildSnapshot(
  owner: MemberRecord,
  { job, revision, changedAt, changedBy }: JobRecord,
): Schemas['JobSnapshot'] {
  const uploadedMediaIds = job.stops
    .flatMap(stop => stop.media.map(item => item.id))
    .filter(id => owner.filesByMediaId.has(id));
  return { job, revision, changedAt, changedBy, uploadedMediaIds };
}

export function isServerCopyNewer(
  context: WriteContext,
  record: JobRecord,
  baseRevision: number,
): boolean {
  return [...record.revisionsByInstallationId].some(
    ([installationId, revision]) =>
      installationId !== context.installationId && revision > baseRevision,
  );
}

/** Advances the revision without causing a conflict, and returns it. */
export function recordWrite(context: WriteContext, record: JobRecord): number {
  const { owner, installationId } = context;
  record.revision++;
  owner.jobsById.set(record.job.id, record);
  publishEvent(
    owner.company.devices.filter(device => device.member === owner),
    { type: 'job', jobId: record.job.id },
    installationId,
  );
  return record.revision;
}

/** Stores `job`, so that other writers' edits conflict. Returns the revision. */
export function recordEdit(
  context: WriteContext,
  job: Schemas['JobDocument'],
): number {
  const record: JobRecord = {
    revision: 0,
    isDeleted: false,
    revisionsByInstallationId: new Map(),
    ...context.owner.jobsById.get(job.id),
    job: { ...job, stops: job.stops.toSorted((a, b) => a.seq - b.seq) },
    changedAt: new Date().toISOString(),
    changedBy: { kind: 'phone', name: context.deviceName },
  };
  const revision = recordWrite(context, record);
  record.revisionsByInstallationId.set(context.installationId, revision);
  return revision;
}
