import Papa from 'papaparse';
import { FileError } from '../files/FileError';
import { getRowText, hasContent } from './cellText';
import { findHeaderRow } from './headers';
import { HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT } from './limits';

const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 8 * 1024;

/** Excel's separator hint, and the code fence of text copied from a chat. */
const NON_DATA_LINE_PATTERN = /^(sep=.|```\w*)$/gm;

function parseSample(sample: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: 2 * HEADER_SEARCH_ROW_COUNT,
  }).data.filter(hasContent);
}

/** In a list without a header, ", " is the punctuation of an address. */
function isColumnDelimiter(rows: string[][], delimiter: string): boolean {
  if (delimiter === '\t') {
    return rows.some(cells => cells.length > 1);
  }
  return rows.every(cells =>
    cells.slice(1).some(cell => delimiter === ';' || !cell.startsWith(' ')),
  );
}

/**
 * Chooses the delimiter that yields the best header. Papa Parse's own guess
 * counts fields, which the commas inside addresses mislead.
 */
function detectDelimiter(sample: string): string {
  const candidates = DELIMITERS.filter(delimiter =>
    sample.includes(delimiter),
  ).map(delimiter => {
    const rows = parseSample(sample, delimiter);
    const header = findHeaderRow(rows);
    const hasColumns = header
      ? rows[header.index].length > 1
      : isColumnDelimiter(rows, delimiter);
    return { delimiter, hasColumns, fieldCount: header?.fieldCount ?? 0 };
  });
  const [best] = candidates
    .filter(candidate => candidate.hasColumns)
    .sort((a, b) => b.fieldCount - a.fieldCount);
  return best?.delimiter ?? '\t';
}

/** Papa Parse recognizes a quoted field only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedFieldPattern = new RegExp(
    `(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`,
    'gm',
  );
  return text.includes(' "') ? text.replace(quotedFieldPattern, '$1$2') : text;
}

function createQuoteError(
  previousRows: string[][],
  cells: string[],
): FileError {
  const headerIndex = findHeaderRow(previousRows)?.index ?? -1;
  return new FileError({
    code: 'unclosed_quote',
    rowNumber: previousRows.length - headerIndex,
    text: getRowText(cells.map(cell => cell.split('\n', 1)[0])),
  });
}

/** Returns the non-empty rows of comma, tab or semicolon separated text. */
export function parseDelimitedText(rawText: string): string[][] {
  const text = rawText
    .replace(/\r\n?/g, '\n')
    .replace(NON_DATA_LINE_PATTERN, '');
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  const rows: string[][] = [];
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      // After a quote error, one cell holds the following rows.
      if (errors.length > 0) {
        throw createQuoteError(rows, cells);
      }
      if (hasContent(cells)) {
        rows.push(cells);
      }
      if (rows.length === MAX_READ_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return rows;
}
