import type { Place } from '../domain/geo/types';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const MAX_SEARCH_WORDS = 10;

/**
 * Folds case and accents, which SQLite does for ASCII only. Decomposition also
 * lets a half-typed Hangul syllable match.
 */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').toUpperCase();
}

export function getPlaceSearchText({ label, address }: Place): string {
  return normalizeSearchText(`${label} ${address}`);
}

export function splitSearchWords(text: string): string[] {
  const words = normalizeSearchText(text).split(/\s+/).filter(Boolean);
  return words.slice(0, MAX_SEARCH_WORDS);
}

/** Returns SQL that is true if `expression` contains each of the bound words. */
export function buildWordsCondition(
  expression: string,
  words: string[],
): string {
  return ['1', ...words.map(() => `instr(${expression}, ?)`)].join(' AND ');
}
