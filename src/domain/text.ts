export const REPLACEMENT_CHARACTER = '\ufffd';

/** Matches a surrogate pair, which it captures, an unpaired surrogate, or NUL. */
const SURROGATE_OR_NUL_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\0]/g;

/**
 * Replaces NUL, at which SQLite's bindings end a string and which PostgreSQL
 * rejects, and unpaired surrogates, which have no UTF-8 or URL encoding.
 */
export function sanitizeText(text: string): string {
  return text.replace(
    SURROGATE_OR_NUL_PATTERN,
    (_match, surrogatePair?: string) => surrogatePair ?? REPLACEMENT_CHARACTER,
  );
}

/** Keeps `maxLength` code points, so it never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // A code point has at most two code units, and a cell can hold megabytes.
  const codePoints = Array.from(text.slice(0, 2 * maxLength));
  return codePoints.slice(0, maxLength).join('');
}

/** Counts code points, as the length limits of zod and the server do. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength).length < text.length;
}
