import type { ScannedLine } from './types';

/** A word with a house number after it, or a house number and two words. */
const ADDRESS_PATTERN =
  /([a-z\u00c0-\u024f]{5}|[로길동리]) ?\d{1,4}(?![:./]?\d)|^\d{1,4}[a-z]? [a-z]+ [a-z]+/i;

/** Preselects the lines that look like addresses. */
export function createScannedLines(texts: string[]): ScannedLine[] {
  return texts
    .map(text => text.trim())
    .filter(Boolean)
    .map(text => ({ text, isSelected: ADDRESS_PATTERN.test(text) }));
}

export function getSelectedTexts(lines: ScannedLine[]): string[] {
  return lines
    .filter(line => line.isSelected && line.text.trim() !== '')
    .map(line => line.text);
}
