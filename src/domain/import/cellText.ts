import { exceedsLength, sanitizeText, truncateText } from '../text';

/** Matches text that needs more than trimming. Most cells do not. */
const IRREGULAR_TEXT_PATTERN = /[^ -~\u00c0-\u024f가-힣]| {2}|^ ?'/;
const CONTROL_CHARACTER_PATTERN =
  /[^\s -~\u00a1-\uffff]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/**
 * Matches text that a spreadsheet would run as a formula, or that already looks
 * escaped. A writer prefixes it with an apostrophe, and `cleanCell` removes it.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Normalizes spaces and accents, and keeps line breaks. */
export function cleanCell(cell: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(cell)) {
    return cell.trim();
  }
  const isEscaped = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  const text = isEscaped ? cell.slice(1) : cell;
  return sanitizeText(text.replace(CONTROL_CHARACTER_PATTERN, ''))
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Folds case and full-width characters, for matching. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

export function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

const MAX_ROW_TEXT_LENGTH = 120;

/** Returns the start of a row on one line, for messages. */
export function getRowText(cells: string[]): string {
  const text = cells
    .map(cleanCell)
    .filter(Boolean)
    .join(', ')
    .replace(/\n/g, ' ');
  return exceedsLength(text, MAX_ROW_TEXT_LENGTH)
    ? `${truncateText(text, MAX_ROW_TEXT_LENGTH)}…`
    : text;
}
