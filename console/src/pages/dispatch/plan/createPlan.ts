import type { ApiClient, Schemas } from '../../../../../src/api/client';
import { fetchMissingRoadLegs } from '../../../../../src/api/roadLegs';
import type { ProgressOptions } from '../../../../../src/domain/files/byteSource';
import { createImportedStops } from '../../../../../src/domain/import/preview/createStops';
import type { ClassifiedRow } from '../../../../../src/domain/import/preview/types';
import { createJob } from '../../../../../src/domain/job/factories';
import { addRoadLegs, updateRoute } from '../../../../../src/domain/job/legs';
import { getDwellMin } from '../../../../../src/domain/job/stopQueries';
import type { Job, Stop } from '../../../../../src/domain/job/types';
import { runDispatch } from '../../../api/dispatch';
import type { DispatchSettings } from './settings';
import type { Plan } from './types';

function buildDispatchRequest(
  settings: DispatchSettings,
  stops: Stop[],
): Schemas['DispatchRequest'] {
  const { name, date, defaultDwellMin, ...constraints } = settings;
  return {
    ...constraints,
    stops: stops.map(stop => ({
      lat: stop.place.lat,
      lng: stop.place.lng,
      dwellMin: getDwellMin(stop, defaultDwellMin),
      windowStart: stop.windowStart,
      windowEnd: stop.windowEnd,
    })),
  };
}

function createEmptyJob(settings: DispatchSettings): Job {
  const { memberIds, latestFinishTime, returnsToStart, ...fields } = settings;
  const endMode = returnsToStart ? 'start' : 'none';
  return createJob({ ...fields, endMode, state: 'planned' }, new Date());
}

export function replaceStops(job: Job, stops: Stop[]): Job {
  return updateRoute(job, {
    stops: stops.map(stop => ({ ...stop, jobId: job.id })),
  });
}

/** Splits the `ok` rows into one job per member, with road legs. */
export async function createPlan(
  client: ApiClient,
  rows: ClassifiedRow[],
  settings: DispatchSettings,
  options: ProgressOptions = {},
): Promise<Plan> {
  const stops = createImportedStops(rows, createEmptyJob(settings), new Date());
  const request = buildDispatchRequest(settings, stops);
  const result = await runDispatch(client, request, options);
  const assignments = await Promise.all(
    result.routes.map(async ({ memberId, stopIndexes }) => {
      const routeStops = stopIndexes.map(index => stops[index]);
      const job = replaceStops(createEmptyJob(settings), routeStops);
      const roadLegs = await fetchMissingRoadLegs(client, job, options.signal);
      return { memberId, job: addRoadLegs(job, roadLegs) };
    }),
  );
  return {
    dispatchId: result.dispatchId,
    settings,
    assignments,
    unassignedStops: result.unassignedStops.map(({ stopIndex, reason }) => ({
      stop: stops[stopIndex],
      reason,
    })),
  };
}
