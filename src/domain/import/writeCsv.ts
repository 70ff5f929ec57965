import { Buffer } from 'buffer';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './cellText';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** Returns a CSV file in which a spreadsheet shows every string as text. */
export function encodeCsv(rows: (string | number | null)[][]): Uint8Array {
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}
