import { normalizeHeader } from './headers';
import type { ColumnMapping, StopField, StopTable } from './types';

const MULTI_COLUMN_FIELDS: (StopField | null)[] = ['address', 'note'];

/** Whether the mapped columns can locate a stop. */
export function hasLocationColumns({ fields }: ColumnMapping): boolean {
  return (
    fields.includes('address') ||
    (fields.includes('lat') && fields.includes('lng'))
  );
}

/** Only the address and the note can span columns; other fields move. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: StopField | null,
): ColumnMapping {
  const fields = mapping.fields.map(other =>
    other === field && !MULTI_COLUMN_FIELDS.includes(field) ? null : other,
  );
  fields[columnIndex] = field;
  return { ...mapping, fields };
}

export function getDataRows(
  { rows }: StopTable,
  { hasHeader }: ColumnMapping,
): string[][] {
  return hasHeader ? rows.slice(1) : rows;
}

/** Identifies a header set, under which its mapping is stored. */
export function getHeaderKey({ rows, defaultMapping }: StopTable): string {
  return defaultMapping.fields
    .map((_, index) => normalizeHeader(rows[0][index] ?? ''))
    .join('|');
}

export interface ColumnSummary {
  index: number;
  /** Empty when the list or the column has no header. */
  header: string;
  /** The column's first value. */
  sample: string;
  field: StopField | null;
}

/** Returns the columns that have a header or a value. */
export function summarizeColumns(
  table: StopTable,
  mapping: ColumnMapping,
): ColumnSummary[] {
  const dataRows = getDataRows(table, mapping);
  const headers = mapping.hasHeader ? table.rows[0] : [];
  return mapping.fields
    .map((field, index) => ({
      index,
      field,
      header: headers[index]?.trim() ?? '',
      sample: dataRows.find(row => row[index]?.trim())?.[index].trim() ?? '',
    }))
    .filter(({ header, sample }) => header !== '' || sample !== '');
}
