import type { Job } from '../job/types';
import type { Schedule, StopSchedule } from '../schedule/types';
import { SCHEMA_VERSION } from './format';

/** Returns the wall-clock arrival as `yyyy-MM-ddTHH:mm:ss`, with no time zone. */
export function formatEta(
  { date }: Job,
  { arrivalTimeS }: StopSchedule,
): string | null {
  if (arrivalTimeS === null) {
    return null;
  }
  // UTC arithmetic keeps daylight saving time out of a wall-clock sum.
  const timeMs = Date.parse(date) + Math.ceil(arrivalTimeS / 60) * 60_000;
  return new Date(timeMs).toISOString().slice(0, 19);
}

export function renderManifest(
  job: Job,
  schedule: Schedule,
  now: Date,
): string {
  const { stops, revision, pinnedStopId, ...jobFields } = job;
  const manifest = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    job: jobFields,
    stops: stops.map(({ entries, media, ...stopFields }, index) => ({
      ...stopFields,
      eta: formatEta(job, schedule.stops[index]),
      late: schedule.stops[index].late,
    })),
    entries: stops.flatMap(stop => stop.entries),
    media: stops.flatMap(stop =>
      stop.media.map(({ uploadErrorCode, ...mediaFields }) => mediaFields),
    ),
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}
