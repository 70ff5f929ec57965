import { Hono } from 'hono';
import { ApiError, type Schemas } from '../../src/api/client';
import { MEDIA_FORMATS } from '../../src/domain/job/factories';
import {
  createWriteContext,
  recordWrite,
  type WriteContext,
} from './jobRecords';
import { type DeviceEnv, requireContract } from './middleware';
import type { JobRecord, MemberRecord } from './state';

function getMedia(
  owner: MemberRecord,
  key: string,
): { item: Schemas['MediaDocument']; record: JobRecord } {
  for (const record of owner.jobsById.values()) {
    const media = record.job.stops.flatMap(stop => stop.media);
    const item = media.find(({ id }) => id === key);
    if (item) {
      return { item, record };
    }
  }
  throw new ApiError('media_not_found', `No media item has the id ${key}`, 404);
}

function storeFile(
  context: WriteContext,
  key: string,
  file: Blob,
): Schemas['UploadReceipt'] {
  const { owner } = context;
  const { record } = getMedia(owner, key);
  if (owner.filesByMediaId.has(key)) {
    return { key, revision: null };
  }
  if (!owner.company.scope.media) {
    throw new ApiError('media_not_allowed', 'scope.media is off', 403);
  }
  owner.filesByMediaId.set(key, file);
  return { key, revision: recordWrite(context, record) };
}

function buildFileResponse(owner: MemberRecord, key: string): Response {
  const { item } = getMedia(owner, key);
  const file = owner.filesByMediaId.get(key);
  if (!file) {
    throw new ApiError('media_not_uploaded', `File ${key} is absent`, 404);
  }
  const headers = { 'Content-Type': MEDIA_FORMATS[item.kind].mimeType };
  return new Response(file, { headers });
}

export const mediaRoutes = new Hono<DeviceEnv>()
  .put('/media/:key', requireContract, async context => {
    const { file } = await context.req.parseBody<{ file: File }>();
    const writeContext = createWriteContext(
      context.var.device,
      context.req.query('installationId'),
    );
    return context.json(
      storeFile(writeContext, context.req.param('key'), file),
    );
  })
  .get('/media/:key', context =>
    buildFileResponse(context.var.device.member, context.req.param('key')),
  );
