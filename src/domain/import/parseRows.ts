import { cleanCell, hasContent } from './cellText';
import { getDataRows } from './mapping';
import { getDwellUnit } from './numberCells';
import { parseDraft } from './parseDraft';
import {
  type ColumnMapping,
  type ParsedRow,
  type RowDraft,
  STOP_FIELDS,
  type StopField,
  type StopTable,
} from './types';

const LENGTH_SAMPLE_ROW_COUNT = 100;
const HOUSE_NUMBER_PATTERN = /^\d{1,4}(-\d+)?( ?[a-z]( ?\d+)?)?$/i;

/** Joins "Bulevardi", "8" and "Helsinki" as "Bulevardi 8, Helsinki". */
function appendAddressPart(address: string, part: string): string {
  if (address === '') {
    return part;
  }
  const isOnePhrase = /\d$/.test(address)
    ? HOUSE_NUMBER_PATTERN.test(address)
    : HOUSE_NUMBER_PATTERN.test(part) || /[가-힣]$/.test(address);
  return `${address}${isOnePhrase ? ' ' : ', '}${part}`;
}

function createDraft(
  cells: string[],
  fields: readonly (StopField | null)[],
): RowDraft {
  const draft: RowDraft = {
    address: '',
    name: '',
    dwell: '',
    windowStart: '',
    windowEnd: '',
    window: '',
    note: '',
    lat: '',
    lng: '',
  };
  fields.forEach((field, index) => {
    const text = field && cells[index] ? cleanCell(cells[index]) : '';
    if (field === null || text === '') {
      return;
    }
    if (field === 'note') {
      draft.note = draft.note === '' ? text : `${draft.note}\n${text}`;
    } else if (field === 'address') {
      const lines = text.split('\n').filter(Boolean);
      draft.address = lines.reduce(appendAddressPart, draft.address);
    } else {
      draft[field] = text.replaceAll('\n', ' ');
    }
  });
  return draft;
}

/** Cleans text that the user typed in the same way as a file's cells. */
export function cleanDraft(draft: RowDraft): RowDraft {
  return createDraft(
    STOP_FIELDS.map(field => draft[field]),
    STOP_FIELDS,
  );
}

/** Detects a row that an unquoted delimiter has split into too many cells. */
function createExtraCellCheck(
  table: StopTable,
  mapping: ColumnMapping,
): (cells: string[]) => boolean {
  const lengths = getDataRows(table, mapping)
    .slice(0, LENGTH_SAMPLE_ROW_COUNT)
    .map(cells => cells.length)
    .sort((a, b) => a - b);
  const medianLength = lengths[Math.floor((lengths.length - 1) / 2)];
  const columnCount = Math.max(
    mapping.hasHeader ? table.rows[0].length : medianLength,
    mapping.fields.map(Boolean).lastIndexOf(true) + 1,
  );
  const hasTrailingDelimiters = lengths[0] > columnCount;
  return cells =>
    table.isDelimited &&
    cells.length > columnCount &&
    (!hasTrailingDelimiters || hasContent(cells.slice(columnCount)));
}

/** Returns one result for each data row of `table`. */
export function parseRows(
  table: StopTable,
  mapping: ColumnMapping,
): ParsedRow[] {
  const { fields, hasHeader } = mapping;
  const headers = hasHeader ? table.rows[0] : [];
  const dwellUnit = getDwellUnit(headers[fields.indexOf('dwell')] ?? '');
  const hasExtraCells = createExtraCellCheck(table, mapping);

  return getDataRows(table, mapping).map((cells, index) => {
    const draft = createDraft(cells, fields);
    if (dwellUnit !== '' && /^[\d.,]+$/.test(draft.dwell)) {
      draft.dwell += ` ${dwellUnit}`;
    }
    return {
      rowNumber: index + 1,
      cells,
      draft,
      result: hasExtraCells(cells)
        ? {
            kind: 'invalid',
            problem: { code: 'extra_cells', field: 'address' },
          }
        : parseDraft(draft),
    };
  });
}
