/** Joins the non-empty parts of a detail line. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
