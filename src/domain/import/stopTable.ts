import {
  assertSizeLimit,
  type ByteSource,
  readAllBytes,
} from '../files/byteSource';
import { decodeText } from '../files/decodeText';
import { FileError } from '../files/FileError';
import { hasContent } from './cellText';
import { parseDelimitedText } from './delimitedText';
import { findHeaderRow, matchHeaders } from './headers';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_STOP_LIST_MB } from './limits';
import type { StopField, StopTable } from './types';
import { readWorkbookRows } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an .xls file, and of a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** A bullet or an ordinal, which a geocoder would take for a house number. */
const LIST_MARKER_PATTERN = /^\s*([-*•·–]|\d{1,3}[.)])\s+/;

function countColumns(rows: string[][]): number {
  return rows.reduce((columnCount, cells) => {
    let length = cells.length;
    while (length > columnCount && cells[length - 1].trim() === '') {
      length--;
    }
    return Math.max(columnCount, length);
  }, 0);
}

/** Without a header, only a single column is known to be the address. */
function matchHeaderlessColumns(
  rows: string[][],
  columnCount: number,
): (StopField | null)[] {
  const fields = new Array<StopField | null>(columnCount).fill(null);
  if (!rows.some(cells => hasContent(cells.slice(0, columnCount - 1)))) {
    fields[columnCount - 1] = 'address';
  }
  return fields;
}

function createStopTable(allRows: string[][], isDelimited: boolean): StopTable {
  const header = findHeaderRow(allRows);
  const rows = allRows.slice(header?.index ?? 0);
  const dataRowCount = rows.length - (header ? 1 : 0);
  const columnCount = countColumns(rows);
  if (dataRowCount === 0) {
    throw new FileError({ code: 'no_rows' });
  }
  if (dataRowCount > MAX_ROW_COUNT) {
    throw new FileError({ code: 'too_many_rows', limit: MAX_ROW_COUNT });
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new FileError({ code: 'too_many_columns', limit: MAX_COLUMN_COUNT });
  }
  const matchedFields = header
    ? matchHeaders(rows[0])
    : matchHeaderlessColumns(rows, columnCount);
  const fields = Array.from(
    { length: columnCount },
    (_, index) => matchedFields[index] ?? null,
  );
  const defaultMapping = { hasHeader: header !== null, fields };
  return { rows, isDelimited, defaultMapping };
}

/** A column with no header and few numbers is a cover sheet or a list of names. */
function clearNonAddressMapping(table: StopTable): StopTable {
  const { hasHeader, fields } = table.defaultMapping;
  const isNonAddressText =
    !hasHeader &&
    table.rows.filter(cells => /\d/.test(cells.join())).length <=
      table.rows.length / 2;
  return isNonAddressText
    ? {
        ...table,
        defaultMapping: { hasHeader, fields: fields.map(() => null) },
      }
    : table;
}

/** Reads a CSV, TSV or xlsx file, by its content. Throws `FileError`. */
export async function readStopTable(source: ByteSource): Promise<StopTable> {
  assertSizeLimit(source.sizeBytes, MAX_STOP_LIST_MB);
  const firstBytes = await source.readBytes(0, ZIP_SIGNATURE.length);
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => firstBytes[index] === byte);

  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    throw new FileError({ code: 'unsupported_workbook' });
  }
  const table = hasSignature(ZIP_SIGNATURE)
    ? createStopTable(await readWorkbookRows(source), false)
    : parseStopText(decodeText(await readAllBytes(source)));
  return clearNonAddressMapping(table);
}

/** Parses delimited text, or one address per line. Throws `FileError`. */
export function parseStopText(text: string): StopTable {
  assertSizeLimit(text.length, MAX_STOP_LIST_MB);
  const rows = parseDelimitedText(text);
  return rows.every(cells => cells.length === 1)
    ? parseAddressLines(rows.flat())
    : createStopTable(rows, true);
}

/** Takes each line as one address. Throws `FileError`. */
export function parseAddressLines(lines: string[]): StopTable {
  const rows = lines.map(line => [line.replace(LIST_MARKER_PATTERN, '')]);
  return createStopTable(rows.filter(hasContent), false);
}
