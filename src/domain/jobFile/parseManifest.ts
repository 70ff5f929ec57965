import type { z } from 'zod';
import { createId } from '../createId';
import { FileError } from '../files/FileError';
import { updateDerivedFields } from '../job/derivedFields';
import { createJob, getMediaPath } from '../job/factories';
import { MAX_ENTRIES_PER_STOP } from '../job/limits';
import { isArrivalStatus } from '../job/stopQueries';
import type { Job, Stop } from '../job/types';
import { sortByCreation } from '../job/visitEdits';
import { SCHEMA_VERSION } from './format';
import { type Manifest, manifestSchema, versionSchema } from './manifestSchema';

interface ParsedManifest {
  job: Job;
  entryNamesByMediaId: Map<string, string>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError({ code: 'invalid_json' });
  }
}

function validateJson<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
): Output {
  const result = schema.safeParse(json);
  if (!result.success) {
    const path = result.error.issues[0].path.join('.') || 'schemaVersion';
    throw new FileError({ code: 'invalid_job', path });
  }
  return result.data;
}

/** Ascending ids keep the order of items that have the same `createdAt`. */
function createSortedIds(count: number): string[] {
  return Array.from({ length: count }, createId).sort();
}

function createSharedJob({ job }: Manifest, now: Date): Job {
  const { state, stateBeforeArchive, endMode, ...fields } = job;
  return createJob(
    {
      ...fields,
      endMode: endMode ?? (job.end ? 'place' : 'none'),
      state: state === 'archived' ? (stateBeforeArchive ?? 'draft') : state,
      shared: true,
    },
    now,
  );
}

function convertManifest(manifest: Manifest, now: Date): ParsedManifest {
  const job = createSharedJob(manifest, now);
  const importedAt = now.toISOString();

  const stopsByFileId = new Map<string, Stop>();
  manifest.stops.forEach((stop, index) => {
    if (stopsByFileId.has(stop.id)) {
      throw new FileError({ code: 'invalid_job', path: `stops.${index}.id` });
    }
    const ids = { id: createId(), jobId: job.id };
    // The job's state derives from arrivedAt, which job.json may omit.
    const { arrivedAt = isArrivalStatus(stop.status) ? stop.statusAt : null } =
      stop;
    stopsByFileId.set(stop.id, {
      ...stop,
      ...ids,
      arrivedAt,
      entries: [],
      media: [],
    });
  });

  const entryIds = createSortedIds(manifest.entries.length);
  manifest.entries.forEach(({ createdAt = importedAt, ...entry }, index) => {
    const stop = stopsByFileId.get(entry.stopId);
    if (!stop || stop.entries.length === MAX_ENTRIES_PER_STOP) {
      throw new FileError({ code: 'invalid_job', path: `entries.${index}` });
    }
    const ids = { id: entryIds[index], stopId: stop.id };
    stop.entries.push({ ...entry, ...ids, createdAt });
  });

  const mediaIds = createSortedIds(manifest.media.length);
  const entryNamesByMediaId = new Map<string, string>();
  manifest.media.forEach(({ createdAt = importedAt, ...item }, index) => {
    const stop = stopsByFileId.get(item.stopId);
    if (!stop) {
      throw new FileError({ code: 'invalid_job', path: `media.${index}` });
    }
    const id = mediaIds[index];
    entryNamesByMediaId.set(id, item.localUri.replace(/\\/g, '/'));
    stop.media.push({
      ...item,
      id,
      stopId: stop.id,
      createdAt,
      localUri: getMediaPath({ id, kind: item.kind }),
      remoteKey: null,
      uploadState: 'queued',
      uploadErrorCode: null,
    });
  });

  const stops = [...stopsByFileId.values()]
    .sort((a, b) => a.seq - b.seq)
    .map((stop, seq) => ({
      ...stop,
      seq,
      entries: sortByCreation(stop.entries),
      media: sortByCreation(stop.media),
    }));
  return { job: updateDerivedFields({ ...job, stops }), entryNamesByMediaId };
}

/** Converts job.json into a new shared job, with new ids throughout. */
export function parseManifest(text: string, now: Date): ParsedManifest {
  const json = parseJson(text);
  const version = validateJson(versionSchema, json).schemaVersion;
  if (version !== SCHEMA_VERSION) {
    throw new FileError({ code: 'unsupported_version', version });
  }
  return convertManifest(validateJson(manifestSchema, json), now);
}
