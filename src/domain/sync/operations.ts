import { Buffer } from 'buffer';
import type { Job } from '../job/types';
import { computeJobChanges } from './jobChanges';
import { encodeJobDocument } from './jobDocument';
import type { Operation, StopDocument } from './types';

/** The size at which items and batches split. */
export const MAX_PAYLOAD_BYTES = 1_000_000;

export function isEditOperation({ op }: Pick<Operation, 'op'>): boolean {
  return op === 'job.put' || op === 'job.patch';
}

function measureBytes(value: object): number {
  return Buffer.byteLength(JSON.stringify(value));
}

function splitStops(stops: StopDocument[], maxBytes: number): StopDocument[][] {
  const parts: StopDocument[][] = [[]];
  let partBytes = 0;
  for (const stop of stops) {
    const stopBytes = measureBytes(stop) + ','.length;
    if (partBytes > 0 && partBytes + stopBytes > maxBytes) {
      parts.push([]);
      partBytes = 0;
    }
    parts[parts.length - 1].push(stop);
    partBytes += stopBytes;
  }
  return parts;
}

/**
 * Returns one put, or several for a large job. Each retains the stops of the
 * others, so that an interrupted sequence deletes nothing from the server.
 */
export function buildPutOperations(job: Job): Operation[] {
  const document = encodeJobDocument(job);

  function buildPut(stops: StopDocument[]): Operation {
    const includedStops = new Set(stops);
    return {
      op: 'job.put',
      payload: {
        jobId: job.id,
        baseRevision: job.revision,
        job: { ...document, stops },
        retainedStopIds: document.stops
          .filter(stop => !includedStops.has(stop))
          .map(stop => stop.id),
      },
    };
  }

  const maxStopBytes = MAX_PAYLOAD_BYTES - measureBytes(buildPut([]));
  return splitStops(document.stops, maxStopBytes).map(buildPut);
}

/** Returns the operations that change the server's `before` into `after`. */
export function buildEditOperations(before: Job, after: Job): Operation[] {
  const changes = computeJobChanges(before, after);
  if (!changes) {
    return [];
  }
  const payload = { jobId: after.id, baseRevision: after.revision, changes };
  return measureBytes(payload) > MAX_PAYLOAD_BYTES
    ? buildPutOperations(after)
    : [{ op: 'job.patch', payload }];
}
