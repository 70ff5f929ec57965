import { isRowUnreachable } from './classifyRows';
import type { ClassifiedRow } from './types';

/** The groups by which the preview counts and filters its rows. */
export type RowGroup =
  'ready' | 'check' | 'notFound' | 'skipped' | 'dropped' | 'added';

export function getRowGroup({ status, row }: ClassifiedRow): RowGroup {
  switch (status) {
    case 'ok':
      return 'ready';
    case 'failed':
      return isRowUnreachable(row) ? 'check' : 'notFound';
    case 'ambiguous':
    case 'invalid':
    case 'pending':
      return 'check';
    default:
      return status;
  }
}

export function needsCorrection({ status }: ClassifiedRow): boolean {
  return ['ambiguous', 'failed', 'invalid'].includes(status);
}

/** A row with a picked candidate stays in this group, so its index is stable. */
function needsReview(row: ClassifiedRow): boolean {
  return row.status === 'ok'
    ? row.lookup.status !== 'ok' || row.duplicate !== undefined
    : needsCorrection(row);
}

/** Returns the rows to list: those that need review, then the others. */
export function selectVisibleRows(
  rows: ClassifiedRow[],
  group: RowGroup | null,
): ClassifiedRow[] {
  const visibleRows = rows.filter(row =>
    group ? getRowGroup(row) === group : row.status !== 'added',
  );
  return visibleRows
    .filter(needsReview)
    .concat(visibleRows.filter(row => !needsReview(row)));
}
