import type { Place } from '../domain/geo/types';
import { countDoneStops, isStopWithdrawn } from '../domain/job/stopQueries';
import type { Job, Media, Stop, StopEntry } from '../domain/job/types';
import type { ListDiff, StopsDiff } from '../domain/sync/diffJob';
import type { Database, SqlStatement } from '../platform/database';
import { getPlaceSearchText, normalizeSearchText } from './searchText';
import { buildDelete, buildInsert, buildUpdates, type Row } from './statements';

type JobRow = Omit<
  Job,
  'start' | 'end' | 'endLeg' | 'manualOrder' | 'shared' | 'stops'
> & {
  startJson: string;
  endJson: string;
  endLegJson: string;
  manualOrder: number;
  shared: number;
  // Lists and search read the following columns, which derive from the job.
  isArchived: number;
  stopCount: number;
  doneCount: number;
  searchText: string;
};

type StoredJobRow = JobRow & { needsFetch: number };

type StopRow = Omit<Stop & Place, 'place' | 'entries' | 'media'> & {
  searchText: string;
};

function encodeJobRow(job: Job): JobRow {
  const { start, end, endLeg, stops, ...columns } = job;
  return {
    ...columns,
    startJson: JSON.stringify(start),
    endJson: JSON.stringify(end),
    endLegJson: JSON.stringify(endLeg),
    manualOrder: Number(job.manualOrder),
    shared: Number(job.shared),
    isArchived: Number(job.state === 'archived'),
    stopCount: stops.filter(stop => !isStopWithdrawn(stop)).length,
    doneCount: countDoneStops(job),
    searchText: normalizeSearchText(job.name),
  };
}

function decodeJobRow(row: StoredJobRow, stops: Stop[]): Job {
  const {
    needsFetch,
    isArchived,
    stopCount,
    doneCount,
    searchText,
    ...jobColumns
  } = row;
  const { startJson, endJson, endLegJson, ...columns } = jobColumns;
  return {
    ...columns,
    start: JSON.parse(startJson),
    end: JSON.parse(endJson),
    endLeg: JSON.parse(endLegJson),
    manualOrder: Boolean(row.manualOrder),
    shared: Boolean(row.shared),
    stops,
  };
}

function encodeStopRow({ place, entries, media, ...columns }: Stop): StopRow {
  const { label, address, lat, lng } = place;
  const searchText = getPlaceSearchText(place);
  return { ...columns, label, address, lat, lng, searchText };
}

function decodeStopRow(row: StopRow): Stop {
  const { label, address, lat, lng, searchText, ...columns } = row;
  const place = { label, address, lat, lng };
  return { ...columns, place, entries: [], media: [] };
}

export async function selectJob(
  database: Database,
  jobId: string,
): Promise<Job | null> {
  const selectStopChildren = <Child>(table: string): Promise<Child[]> =>
    database.queryRows<Child>(
      `SELECT * FROM ${table}
       WHERE stopId IN (SELECT id FROM stops WHERE jobId = ?)
       ORDER BY createdAt, id`,
      [jobId],
    );
  const [[jobRow], stopRows, entries, media] = await Promise.all([
    database.queryRows<StoredJobRow>('SELECT * FROM jobs WHERE id = ?', [
      jobId,
    ]),
    database.queryRows<StopRow>(
      'SELECT * FROM stops WHERE jobId = ? ORDER BY seq',
      [jobId],
    ),
    selectStopChildren<StopEntry>('entries'),
    selectStopChildren<Media>('media'),
  ]);
  if (!jobRow) {
    return null;
  }
  const stopsById = new Map(stopRows.map(row => [row.id, decodeStopRow(row)]));
  entries.forEach(entry => stopsById.get(entry.stopId)?.entries.push(entry));
  media.forEach(item => stopsById.get(item.stopId)?.media.push(item));
  return decodeJobRow(jobRow, [...stopsById.values()]);
}

function buildTableWrites<Item extends { id: string }>(
  table: string,
  diff: ListDiff<Item>,
  encodeRow: (item: Item) => Row,
): SqlStatement[] {
  return [
    ...diff.removed.map(item => buildDelete(table, item.id)),
    ...diff.added.map(item => buildInsert(table, encodeRow(item))),
    ...diff.changed.flatMap(({ before, after }) =>
      buildUpdates(table, encodeRow(before), encodeRow(after)),
    ),
  ];
}

/** Returns the statements that change the stored `before` into `after`. */
export function buildJobWrites(
  before: Job | null,
  after: Job,
  { stops, entries, media }: StopsDiff,
): SqlStatement[] {
  return [
    ...(before
      ? buildUpdates('jobs', encodeJobRow(before), encodeJobRow(after))
      : [buildInsert('jobs', encodeJobRow(after))]),
    ...buildTableWrites('stops', { ...stops, removed: [] }, encodeStopRow),
    ...buildTableWrites('entries', entries, entry => ({ ...entry })),
    ...buildTableWrites('media', media, item => ({ ...item })),
    // Last, so that the cascade does not delete children that moved to another stop.
    ...stops.removed.map(stop => buildDelete('stops', stop.id)),
  ];
}

/** Records whether the server has a change that the revision does not reveal. */
export function buildNeedsFetchUpdate(
  jobId: string,
  needsFetch: boolean,
): SqlStatement {
  return {
    sql: 'UPDATE jobs SET needsFetch = ? WHERE id = ?',
    params: [Number(needsFetch), jobId],
  };
}
