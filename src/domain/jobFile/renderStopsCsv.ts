import { encodeCsv } from '../import/writeCsv';
import { MAX_DWELL_MIN, MAX_NOTE_LENGTH } from '../job/limits';
import { getDisplayStatus } from '../job/stopQueries';
import type { Job, Stop, StopEntry } from '../job/types';
import type { Schedule } from '../schedule/types';
import { exceedsLength } from '../text';
import { formatEta } from './renderManifest';

const HEADERS = [
  'stop',
  'name',
  'address',
  'latitude',
  'longitude',
  'window start',
  'window end',
  'dwell',
  'note',
  'further dwell',
  'further notes',
  'eta',
  'late',
  'status',
  'status reason',
  'status at',
  'media',
];

function mergeEntries(
  entries: StopEntry[],
): [dwellMin: number | null, note: string] {
  const dwellMin = entries.reduce((sum, entry) => sum + entry.dwellMin, 0);
  const notes = entries.map(entry => entry.note).filter(Boolean);
  return [entries.length > 0 ? dwellMin : null, notes.join('\n')];
}

/**
 * An import makes `dwell` and `note` one entry, so the entries that would take
 * them past its limits go in the `further` columns.
 */
function getEntryCells({ entries }: Stop): (string | number | null)[] {
  const fittingCount = entries.filter((_, index) => {
    const [dwellMin, note] = mergeEntries(entries.slice(0, index + 1));
    return (
      Number(dwellMin) <= MAX_DWELL_MIN && !exceedsLength(note, MAX_NOTE_LENGTH)
    );
  }).length;
  return [
    ...mergeEntries(entries.slice(0, fittingCount)),
    ...mergeEntries(entries.slice(fittingCount)),
  ];
}

export function renderStopsCsv(job: Job, schedule: Schedule): Uint8Array {
  const rows = job.stops.map((stop, index) => [
    index + 1,
    stop.place.label,
    stop.place.address,
    stop.place.lat,
    stop.place.lng,
    stop.windowStart,
    stop.windowEnd,
    ...getEntryCells(stop),
    formatEta(job, schedule.stops[index])?.replace('T', ' ') ?? null,
    schedule.stops[index].late ? 'yes' : 'no',
    getDisplayStatus(stop),
    stop.statusReason,
    stop.statusAt,
    stop.media.map(item => item.localUri).join(' '),
  ]);
  return encodeCsv([HEADERS, ...rows]);
}
