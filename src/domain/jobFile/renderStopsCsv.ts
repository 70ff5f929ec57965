import { encodeCsv } from '../import/writeCsv';
import { MAX_NOTE_LENGTH } from '../job/limits';
import { getDisplayStatus, getDwellMin } from '../job/stopQueries';
import type { Job, Stop } from '../job/types';
import type { Schedule } from '../schedule/types';
import { formatEta } from './renderManifest';

const HEADERS = [
  'stop',
  'name',
  'address',
  'latitude',
  'longitude',
  'dwell',
  'window start',
  'window end',
  'note',
  'further notes',
  'eta',
  'late',
  'status',
  'status reason',
  'status at',
  'media',
];

/** An import makes `note` one entry, so notes past its limit go in a second cell. */
function splitNotes({ entries }: Stop): [string, string] {
  const notes = entries.map(entry => entry.note).filter(Boolean);
  let noteCount = notes.length;
  while (notes.slice(0, noteCount).join('\n').length > MAX_NOTE_LENGTH) {
    noteCount--;
  }
  return [
    notes.slice(0, noteCount).join('\n'),
    notes.slice(noteCount).join('\n'),
  ];
}

export function renderStopsCsv(job: Job, schedule: Schedule): Uint8Array {
  const rows = job.stops.map((stop, index) => [
    index + 1,
    stop.place.label,
    stop.place.address,
    stop.place.lat,
    stop.place.lng,
    getDwellMin(stop, job.defaultDwellMin),
    stop.windowStart,
    stop.windowEnd,
    ...splitNotes(stop),
    formatEta(job, schedule.stops[index])?.replace('T', ' ') ?? null,
    schedule.stops[index].late ? 'yes' : 'no',
    getDisplayStatus(stop),
    stop.statusReason,
    stop.statusAt,
    stop.media.map(item => item.localUri).join(' '),
  ]);
  return encodeCsv([HEADERS, ...rows]);
}
