import type { Coordinates, Place } from '../../geo/types';
import type { ImportedStop, ParsedRow, RowProblem } from '../types';

export interface LookupReason {
  code:
    | 'multiple_matches'
    | 'near_match'
    | 'locality_mismatch'
    | 'number_missing'
    | 'outside_region'
    | 'number_not_found'
    | 'invalid_coordinates'
    | 'not_found'
    | 'no_region'
    // The server never sends these two.
    | 'far_from_start'
    | 'unreachable';
  street?: string | null;
  houseNumber?: string | null;
}

/** A result of `POST /geocode`, or the check of a row's own coordinates. */
export interface LookupResult {
  status: 'ok' | 'ambiguous' | 'failed';
  candidates: Place[];
  reason: LookupReason | null;
}

/** Resolves with one result per query, and rejects if the service fails. */
export type GeocodeAddresses = (
  queries: string[],
  near: Coordinates | null,
  signal: AbortSignal,
) => Promise<LookupResult[]>;

/** The job that receives the stops. */
export interface ImportTarget {
  start: Coordinates | null;
  existingPlaces: Place[];
  maxStopCount: number;
}

export interface PreviewRow extends ParsedRow {
  lookup?: LookupResult;
  /** The candidate that the user picked for an ambiguous row. */
  candidateIndex?: number;
  outcome?: 'added' | 'discarded';
}

/** An earlier row, or a stop of the job, at the same position. */
export interface Duplicate {
  kind: 'row' | 'stop';
  number: number;
}

export type RowState =
  | {
      status: 'ok';
      stop: ImportedStop;
      place: Place;
      lookup: LookupResult;
      duplicate?: Duplicate;
    }
  | { status: 'ambiguous' | 'failed'; lookup: LookupResult }
  | { status: 'invalid'; problem: RowProblem }
  | { status: 'skipped'; reason: 'blank_address' | 'total' | 'discarded' }
  /** `pending` awaits geocoding; `dropped` is cut off by the stop limit. */
  | { status: 'pending' | 'dropped' | 'added' };

export type RowStatus = RowState['status'];

export type ClassifiedRow = RowState & { row: PreviewRow };

/** The counts add up to the row count. */
export type RowCounts = Record<RowStatus, number>;
