const MAX_RANGE_COUNT = 8;

/** Formats ascending numbers as "4–5, 9". An ellipsis ends a long list. */
export function formatNumberRanges(numbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const range = ranges[ranges.length - 1];
    if (range?.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({ first: number, last: number });
    }
  }
  const text = ranges
    .slice(0, MAX_RANGE_COUNT)
    .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  return ranges.length > MAX_RANGE_COUNT ? `${text}, …` : text;
}
