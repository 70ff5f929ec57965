import type { Place } from '../domain/geo/types';
import type { Job, JobSummary } from '../domain/job/types';
import type { IsoDate } from '../domain/time/types';
import type { Database } from '../platform/database';
import {
  type EarlierNote,
  selectEarlierNotes,
  selectPastPlaces,
} from './placeQueries';
import { buildWordsCondition, splitSearchWords } from './searchText';

const MAX_SEARCH_RESULTS = 50;

export type JobSection = 'today' | 'upcoming' | 'earlier' | 'archived';

export interface JobPageRequest {
  section: JobSection;
  today: IsoDate;
  offset: number;
  limit: number;
}

export interface JobSearchResult {
  job: JobSummary;
  /** The first stop that matches; null when the job's name does. */
  matchedPlace: Place | null;
}

/** Reads across jobs. Only the `archived` section reveals archived jobs. */
export interface JobQueries {
  listJobSummaries(request: JobPageRequest): Promise<JobSummary[]>;
  /** Matches every word in a job's name and in one of its stops. */
  searchJobs(text: string): Promise<JobSearchResult[]>;
  /** Also considers yesterday, because a shift can run past midnight. */
  findJobInProgress(today: IsoDate): Promise<JobSummary | null>;
  /** Returns recently used places first. Empty `text` matches all. */
  searchPastPlaces(text: string): Promise<Place[]>;
  listEarlierNotes(
    job: Pick<Job, 'id' | 'date'>,
    place: Place,
  ): Promise<EarlierNote[]>;
}

type SummaryRow = Omit<JobSummary, 'shared'> & { shared: number };

const SUMMARY_COLUMNS = `id, name, date, state, shared, sharedFrom, returnedAt,
  syncState, stopCount, doneCount`;
const EARLIEST_FIRST = 'ORDER BY date, departureTime, id';
const LATEST_FIRST = 'ORDER BY date DESC, departureTime DESC, id DESC';

const SECTION_CLAUSES: Record<JobSection, string> = {
  today: `isArchived = 0 AND date = ? ${EARLIEST_FIRST}`,
  upcoming: `isArchived = 0 AND date > ? ${EARLIEST_FIRST}`,
  earlier: `isArchived = 0 AND date < ? ${LATEST_FIRST}`,
  archived: `isArchived = 1 ${LATEST_FIRST}`,
};

function decodeSummaryRow(row: SummaryRow): JobSummary {
  return { ...row, shared: Boolean(row.shared) };
}

async function searchJobs(
  database: Database,
  text: string,
): Promise<JobSearchResult[]> {
  const words = splitSearchWords(text);
  if (words.length === 0) {
    return [];
  }
  const isNameMatch = buildWordsCondition('jobs.searchText', words);
  const isStopMatch = buildWordsCondition(
    "jobs.searchText || ' ' || stops.searchText",
    words,
  );
  // matchedStopId is empty when the name matches, and null when nothing does.
  const rows = await database.queryRows<SummaryRow & { matchedStopId: string }>(
    `SELECT ${SUMMARY_COLUMNS}, CASE WHEN ${isNameMatch} THEN '' ELSE (
       SELECT id FROM stops WHERE jobId = jobs.id AND ${isStopMatch} ORDER BY seq
     ) END AS matchedStopId
     FROM jobs WHERE isArchived = 0 AND matchedStopId IS NOT NULL
     ${LATEST_FIRST} LIMIT ${MAX_SEARCH_RESULTS}`,
    [...words, ...words],
  );
  const stopRows = await database.queryRows<Place & { id: string }>(
    `SELECT id, label, address, lat, lng FROM stops
     WHERE id IN (${rows.map(() => '?').join()})`,
    rows.map(row => row.matchedStopId),
  );
  const placesById = new Map(stopRows.map(({ id, ...place }) => [id, place]));
  return rows.map(({ matchedStopId, ...row }) => ({
    job: decodeSummaryRow(row),
    matchedPlace: placesById.get(matchedStopId) ?? null,
  }));
}

export function createJobQueries(database: Database): JobQueries {
  return {
    async listJobSummaries({ section, today, offset, limit }) {
      const rows = await database.queryRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM jobs WHERE ${SECTION_CLAUSES[section]}
         LIMIT ? OFFSET ?`,
        [...(section === 'archived' ? [] : [today]), `${limit}`, `${offset}`],
      );
      return rows.map(decodeSummaryRow);
    },

    async findJobInProgress(today) {
      const [row] = await database.queryRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM jobs
         WHERE isArchived = 0 AND date BETWEEN date(?1, '-1 day') AND ?1
           AND state = 'in_progress'
         ORDER BY date DESC, updatedAt DESC LIMIT 1`,
        [today],
      );
      return row ? decodeSummaryRow(row) : null;
    },

    searchJobs: text => searchJobs(database, text),
    searchPastPlaces: text => selectPastPlaces(database, text),
    listEarlierNotes: (job, place) => selectEarlierNotes(database, job, place),
  };
}
