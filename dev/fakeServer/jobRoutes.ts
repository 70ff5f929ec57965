import { Hono } from 'hono';
import { ApiError, type Schemas } from '../../src/api/client';
import {
  buildSnapshot,
  createWriteContext,
  getJobRecord,
  isServerCopyNewer,
  type WriteContext,
} from './jobRecords';
import type { DeviceEnv } from './middleware';
import { applyOperation } from './operations';
import { type DeviceRecord, EPOCH, type MemberRecord } from './state';

/** `conflictedJobIds` holds the jobs that earlier items of the request blocked. */
function applyItem(
  context: WriteContext,
  item: Schemas['OutboxItem'],
  conflictedJobIds: Set<string>,
): Schemas['ItemResult'] {
  const { owner } = context;
  const { id, payload } = item;
  const appliedRevision = owner.revisionsByItemId.get(id);
  if (appliedRevision !== undefined) {
    return { id, status: 'accepted', revision: appliedRevision };
  }
  if (conflictedJobIds.has(payload.jobId)) {
    return { id, status: 'conflict', serverCopy: null };
  }
  const record = owner.jobsById.get(payload.jobId);
  if (
    record &&
    'baseRevision' in payload &&
    isServerCopyNewer(context, record, payload.baseRevision)
  ) {
    conflictedJobIds.add(payload.jobId);
    return { id, status: 'conflict', serverCopy: buildSnapshot(owner, record) };
  }
  try {
    const revision = applyOperation(context, item);
    owner.revisionsByItemId.set(id, revision);
    return { id, status: 'accepted', revision };
  } catch (error) {
    if (error instanceof ApiError) {
      const { code, message } = error;
      return { id, status: 'rejected', code, message };
    }
    throw error;
  }
}

function applyItems(
  device: DeviceRecord,
  { items, installationId }: Schemas['SyncRequest'],
): Schemas['SyncResponse'] {
  const context = createWriteContext(device, installationId);
  const conflictedJobIds = new Set<string>();
  // Unlike the real server, this one does not validate the payloads.
  const results = (items as Schemas['OutboxItem'][]).map(item =>
    applyItem(context, item, conflictedJobIds),
  );
  return { epoch: EPOCH, results };
}

function buildJobIndex(member: MemberRecord): Schemas['JobIndex'] {
  const jobs = [...member.jobsById].map(([id, { revision, isDeleted }]) => ({
    id,
    revision,
    deleted: isDeleted,
  }));
  return { epoch: EPOCH, jobs };
}

export const jobRoutes = new Hono<DeviceEnv>()
  .post('/sync', async context =>
    context.json(applyItems(context.var.device, await context.req.json())),
  )
  .get('/jobs', context =>
    context.json(buildJobIndex(context.var.device.member)),
  )
  .get('/jobs/:id', context => {
    const { member } = context.var.device;
    const record = getJobRecord(member, context.req.param('id'));
    return context.json(buildSnapshot(member, record));
  });
