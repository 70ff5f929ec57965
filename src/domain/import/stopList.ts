import type { ByteSource } from '../files/byteSource';
import { FileError } from '../files/FileError';
import { hasLocationColumns } from './mapping';
import { parseRows } from './parseRows';
import { readStopTable } from './stopTable';
import type { ImportedStop, ParsedRow, RowResult } from './types';

interface StopListSummary {
  rows: ImportedStop[];
  skippedRowNumbers: number[];
  invalidRowNumbers: number[];
}

/** Parses a file with its default column mapping. Rejects with `FileError`. */
export async function parseStopList(source: ByteSource): Promise<ParsedRow[]> {
  const table = await readStopTable(source);
  if (!hasLocationColumns(table.defaultMapping)) {
    throw new FileError({ code: 'no_address_column' });
  }
  return parseRows(table, table.defaultMapping);
}

export function summarizeRows(rows: ParsedRow[]): StopListSummary {
  const getRowNumbers = (kind: RowResult['kind']): number[] =>
    rows.filter(row => row.result.kind === kind).map(row => row.rowNumber);
  return {
    rows: rows.flatMap(({ result }) =>
      result.kind === 'valid' ? [result.stop] : [],
    ),
    skippedRowNumbers: getRowNumbers('skipped'),
    invalidRowNumbers: getRowNumbers('invalid'),
  };
}
