import JSZip from 'jszip';
import { type CellObject, read, SSF, utils, type WorkSheet } from 'xlsx';
import { BYTES_PER_MB, type ByteSource } from '../files/byteSource';
import { FileError } from '../files/FileError';
import { openZip } from '../files/openZip';
import { MINUTES_PER_DAY } from '../time/wallClock';
import { hasContent } from './cellText';
import { MAX_READ_ROW_COUNT, MAX_WORKBOOK_UNCOMPRESSED_MB } from './limits';
import { formatMinuteOfDay } from './timeCells';

const XML_PART_PATTERN = /\.(xml|rels)$/i;
const TIME_FORMAT_PATTERN = /h|m:s/i;
const MAX_SHEET_ROW_COUNT = 1_048_576;
const MAX_SHEET_COLUMN_COUNT = 16_384;

/** Above this size, the top rows are counted before the rest is parsed. */
const LARGE_WORKBOOK_BYTES = 16 * BYTES_PER_MB;

/**
 * Returns the workbook's XML parts as an uncompressed archive. The inflater of
 * `xlsx` does not verify declared sizes, so it never receives compressed data.
 */
async function inflateWorkbook(source: ByteSource): Promise<Uint8Array> {
  const reader = await openZip(source, MAX_WORKBOOK_UNCOMPRESSED_MB);
  if (!reader.entryNames.includes('[Content_Types].xml')) {
    throw new FileError({ code: 'unsupported_workbook' });
  }
  const zip = new JSZip();
  for (const name of reader.entryNames) {
    if (XML_PART_PATTERN.test(name)) {
      zip.file(name, await reader.readEntry(name), { createFolders: false });
    }
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}

function formatNumber(value: number, format: string): string {
  if (format === 'General') {
    return String(value);
  }
  if (!SSF.is_date(format)) {
    // A format may add the zeros of a postcode, but must not round a latitude.
    const text: string = SSF.format(format, value);
    return Number(text) === value ? text : String(value);
  }
  if (!TIME_FORMAT_PATTERN.test(format)) {
    return SSF.format('yyyy-mm-dd', value);
  }
  const dayFraction = value < 2 ? value : value % 1;
  return formatMinuteOfDay(Math.round(dayFraction * MINUTES_PER_DAY));
}

function formatCell(cell: CellObject | undefined): string {
  if (cell?.t === 'n' && typeof cell.v === 'number') {
    return formatNumber(cell.v, String(cell.z ?? 'General'));
  }
  return cell?.t === 'e'
    ? String(utils.format_cell(cell))
    : String(cell?.v ?? '');
}

/** A cell that is merged over several rows applies to each of them. */
function fillMergedRows(sheet: WorkSheet): void {
  const cellRows: CellObject[][] = sheet['!data'] ?? [];
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const mergedCell = cellRows[start.r]?.[start.c];
    cellRows.slice(start.r + 1, end.r + 1).forEach(cells => {
      if (cells.length > 0) {
        cells[start.c] = mergedCell;
      }
    });
  }
}

function parseFirstSheet(bytes: Uint8Array, sheetRows: number): string[][] {
  try {
    const { Sheets, SheetNames } = read(bytes, {
      type: 'array',
      sheets: 0,
      sheetRows,
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    const sheet = Sheets[SheetNames[0]];
    fillMergedRows(sheet);
    const cellRows: CellObject[][] = sheet['!data'] ?? [];
    return cellRows
      .map(cells =>
        Array.from(cells.slice(0, MAX_SHEET_COLUMN_COUNT), formatCell),
      )
      .filter(hasContent);
  } catch {
    throw new FileError({ code: 'unsupported_workbook' });
  }
}

/** Returns the non-empty rows of the first sheet of an xlsx file. */
export async function readWorkbookRows(
  source: ByteSource,
): Promise<string[][]> {
  const bytes = await inflateWorkbook(source);
  if (bytes.length > LARGE_WORKBOOK_BYTES) {
    const topRows = parseFirstSheet(bytes, 2 * MAX_READ_ROW_COUNT);
    if (topRows.length >= MAX_READ_ROW_COUNT) {
      return topRows;
    }
  }
  return parseFirstSheet(bytes, MAX_SHEET_ROW_COUNT);
}
