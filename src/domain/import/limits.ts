export const MAX_STOP_LIST_MB = 10;
export const MAX_WORKBOOK_UNCOMPRESSED_MB = 100;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;

/** The header is searched for in this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Readers stop after this many non-empty rows, which is past the limit. */
export const MAX_READ_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;
