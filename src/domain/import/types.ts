import type { Coordinates } from '../geo/types';
import type { WallClockTime } from '../time/types';

export const STOP_FIELDS = [
  'address',
  'name',
  'dwell',
  'windowStart',
  'windowEnd',
  'window',
  'note',
  'lat',
  'lng',
] as const;

/** `window` is a column that holds both sides, such as "09:00-11:00". */
export type StopField = (typeof STOP_FIELDS)[number];

/** The non-empty rows of a list, starting at its header if it has one. */
export interface StopTable {
  rows: string[][];
  /** In delimited text, an unquoted delimiter shifts the cells after it. */
  isDelimited: boolean;
  defaultMapping: ColumnMapping;
}

export interface ColumnMapping {
  hasHeader: boolean;
  /** The field of each column; null ignores the column. */
  fields: (StopField | null)[];
}

/** The text of each field of a row, which the user can edit. */
export type RowDraft = Record<StopField, string>;

export interface ImportedStop {
  address: string;
  name: string;
  dwellMin: number | null;
  windowStart: WallClockTime | null;
  windowEnd: WallClockTime | null;
  note: string;
  /** Present when the row gives its own position. */
  coordinates?: Coordinates;
}

/** Why a row is invalid, and the field to correct. */
export type RowProblem = { field: StopField } & (
  | { code: 'extra_cells' }
  | { code: 'too_long'; limit: number }
  | { code: 'invalid_dwell'; value: string; limit: number }
  | { code: 'invalid_time' | 'invalid_window' | 'window_order'; value: string }
  | { code: 'invalid_coordinates' | 'swapped_coordinates'; value: string }
);

export type RowResult =
  | { kind: 'valid'; stop: ImportedStop }
  | { kind: 'skipped'; reason: 'blank_address' | 'total' }
  | { kind: 'invalid'; problem: RowProblem };

export interface ParsedRow {
  /** Counts from 1 at the first data row. Empty rows are not counted. */
  rowNumber: number;
  /** The row as the file has it. */
  cells: string[];
  draft: RowDraft;
  result: RowResult;
}
