import type { Place } from '../domain/geo/types';
import type { Job, StopEntry } from '../domain/job/types';
import type { IsoDate } from '../domain/time/types';
import type { Database } from '../platform/database';
import {
  buildWordsCondition,
  getPlaceSearchText,
  splitSearchWords,
} from './searchText';

const MAX_RESULTS = 20;
const RECENT_JOB_COUNT = 50;
// About 100 m and 1 m of latitude.
const SAME_ADDRESS_DEGREES = 0.001;
const SAME_POSITION_DEGREES = 0.00001;

export interface EarlierNote extends Pick<
  StopEntry,
  'id' | 'note' | 'createdAt'
> {
  jobName: string;
  date: IsoDate;
}

async function selectRecentEndpoints(database: Database): Promise<Place[]> {
  const rows = await database.queryRows<{ startJson: string; endJson: string }>(
    `SELECT startJson, endJson FROM jobs WHERE isArchived = 0
     ORDER BY date DESC LIMIT ${RECENT_JOB_COUNT}`,
  );
  return rows
    .flatMap(row => [JSON.parse(row.startJson), JSON.parse(row.endJson)])
    .filter(Boolean);
}

/** Returns matching start and end points, then matching stops. */
export async function selectPastPlaces(
  database: Database,
  text: string,
): Promise<Place[]> {
  const words = splitSearchWords(text);
  const endpoints = (await selectRecentEndpoints(database)).filter(place =>
    words.every(word => getPlaceSearchText(place).includes(word)),
  );
  const stopPlaces = await database.queryRows<Place>(
    `SELECT label, address, lat, lng
     FROM stops CROSS JOIN jobs ON jobs.id = stops.jobId
     WHERE isArchived = 0 AND ${buildWordsCondition('stops.searchText', words)}
     GROUP BY label, address, lat, lng
     ORDER BY max(date) DESC, label LIMIT ${MAX_RESULTS}`,
    words,
  );
  const placesByKey = new Map(
    [...endpoints, ...stopPlaces].map(place => [
      `${place.lat},${place.lng},${place.label}`,
      place,
    ]),
  );
  return [...placesByKey.values()].slice(0, MAX_RESULTS);
}

/** A place is the same at the same position, or nearby with the same address. */
export function selectEarlierNotes(
  database: Database,
  job: Pick<Job, 'id' | 'date'>,
  place: Place,
): Promise<EarlierNote[]> {
  const isWithin = (degrees: number): string =>
    `lat BETWEEN ?1 - ${degrees} AND ?1 + ${degrees}
     AND lng BETWEEN ?2 - ${degrees} AND ?2 + ${degrees}`;
  return database.queryRows(
    `SELECT entries.id AS id, note, createdAt, jobs.name AS jobName, date
     FROM stops
     CROSS JOIN jobs ON jobs.id = stops.jobId
     CROSS JOIN entries ON entries.stopId = stops.id
     WHERE ${isWithin(SAME_ADDRESS_DEGREES)}
       AND ((address = ?3 AND address <> '') OR (${isWithin(SAME_POSITION_DEGREES)}))
       AND status <> 'pending' AND note <> ''
       AND isArchived = 0 AND jobs.id <> ?4 AND date <= ?5
     ORDER BY date DESC, createdAt DESC LIMIT ${MAX_RESULTS}`,
    [`${place.lat}`, `${place.lng}`, place.address, job.id, job.date],
  );
}
