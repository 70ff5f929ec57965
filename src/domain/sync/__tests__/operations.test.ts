import {
  buildEntry,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../../testing/builders';
import { addStops, replaceStop } from '../../job/stopEdits';
import type { Job, Stop } from '../../job/types';
import { computeJobChanges } from '../jobChanges';
import {
  buildEditOperations,
  buildPutOperations,
  MAX_PAYLOAD_BYTES,
} from '../operations';

function changeFirstStop(job: Job, changes: Partial<Stop>): Job {
  return { ...job, stops: replaceStop(job, { ...job.stops[0], ...changes }) };
}

function buildLargeStops() {
  const note = '점'.repeat(1000);
  return Array.from({ length: 700 }, () =>
    buildStop({ entries: [buildEntry({ note })] }),
  );
}

describe('computeJobChanges', () => {
  it('sends a leg whole when one of its fields changes', () => {
    const job = buildJob({ stops: [buildStop({ travelDurationS: 60 })] });

    const changes = computeJobChanges(
      job,
      changeFirstStop(job, { travelDistanceM: 5 }),
    );

    expect(changes?.changedStops).toEqual([
      {
        id: job.stops[0].id,
        travelDurationS: 60,
        travelDistanceM: 5,
        legPolyline: null,
      },
    ]);
  });

  it('ignores a change of upload state', () => {
    const job = buildJob({ stops: [buildStop({ media: [buildMedia()] })] });
    const media = [{ ...job.stops[0].media[0], uploadState: 'done' as const }];

    expect(computeJobChanges(job, changeFirstStop(job, { media }))).toBeNull();
  });
});

describe('a job of more than 2 MB', () => {
  const payloads = buildPutOperations(
    buildJob({ stops: buildLargeStops() }),
  ).flatMap(operation => (operation.op === 'job.put' ? operation.payload : []));

  it('splits into puts of at most 1 MB', () => {
    const sizes = payloads.map(payload =>
      Buffer.byteLength(JSON.stringify(payload)),
    );

    expect(sizes).toHaveLength(3);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
  });

  it('sends each stop once', () => {
    expect(payloads.flatMap(payload => payload.job.stops)).toHaveLength(700);
  });

  it('retains the stops of the other puts in each put', () => {
    expect(
      payloads.map(
        ({ job, retainedStopIds }) => job.stops.length + retainedStopIds.length,
      ),
    ).toEqual([700, 700, 700]);
  });

  it('is sent as puts when one edit creates it', () => {
    const job = buildJob();

    const operations = buildEditOperations(
      job,
      addStops(job, buildLargeStops()),
    );

    expect(operations.map(({ op }) => op)).toEqual([
      'job.put',
      'job.put',
      'job.put',
    ]);
  });
});
