import type { Coordinates } from '../../geo/types';
import { checkCoordinates, createStopPlace } from './places';
import type {
  ClassifiedRow,
  Duplicate,
  ImportTarget,
  PreviewRow,
  RowCounts,
  RowStatus,
} from './types';

function classifyRow(
  row: PreviewRow,
  start: Coordinates | null,
  hasCapacity: boolean,
): ClassifiedRow {
  const { result, outcome, candidateIndex } = row;
  if (outcome === 'added') {
    return { row, status: 'added' };
  }
  if (outcome === 'discarded') {
    return { row, status: 'skipped', reason: 'discarded' };
  }
  if (result.kind === 'skipped') {
    return { row, status: 'skipped', reason: result.reason };
  }
  if (result.kind === 'invalid') {
    return { row, status: 'invalid', problem: result.problem };
  }
  if (!hasCapacity) {
    return { row, status: 'dropped' };
  }
  const { stop } = result;
  const lookup = stop.coordinates
    ? checkCoordinates(stop.coordinates, start)
    : row.lookup;
  if (!lookup) {
    return { row, status: 'pending' };
  }
  if (lookup.status !== 'ok' && candidateIndex === undefined) {
    return { row, status: lookup.status, lookup };
  }
  const candidate = lookup.candidates[candidateIndex ?? 0];
  const place = createStopPlace(stop, candidate, lookup.status === 'ok');
  return { row, status: 'ok', stop, place, lookup };
}

/** Five decimals are about a metre. */
function getPositionKey({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/** The first `ok` rows fill the job; the valid rows after them are dropped. */
export function classifyRows(
  rows: PreviewRow[],
  { start, existingPlaces, maxStopCount }: ImportTarget,
): ClassifiedRow[] {
  const duplicatesByPosition = new Map<string, Duplicate>(
    existingPlaces.map((place, index) => [
      getPositionKey(place),
      { kind: 'stop', number: index + 1 },
    ]),
  );
  let stopCount = existingPlaces.length;

  return rows.map(row => {
    const classified = classifyRow(row, start, stopCount < maxStopCount);
    if (classified.status !== 'ok') {
      return classified;
    }
    stopCount++;
    const positionKey = getPositionKey(classified.place);
    const duplicate = duplicatesByPosition.get(positionKey);
    duplicatesByPosition.set(
      positionKey,
      duplicate ?? { kind: 'row', number: row.rowNumber },
    );
    return { ...classified, duplicate };
  });
}

export function countRows(rows: ClassifiedRow[]): RowCounts {
  const counts = {
    ok: 0,
    ambiguous: 0,
    failed: 0,
    invalid: 0,
    skipped: 0,
    pending: 0,
    dropped: 0,
    added: 0,
  };
  rows.forEach(({ status }) => counts[status]++);
  return counts;
}

/** Counts the rows that the user has yet to fix or discard. */
export function countOpenRows(counts: RowCounts): number {
  return counts.ambiguous + counts.failed + counts.invalid + counts.pending;
}

export function isRowUnreachable({ lookup }: PreviewRow): boolean {
  return lookup?.reason?.code === 'unreachable';
}

export function getRowNumbers(
  rows: ClassifiedRow[],
  status: RowStatus,
): number[] {
  return rows
    .filter(row => row.status === status)
    .map(({ row }) => row.rowNumber);
}
