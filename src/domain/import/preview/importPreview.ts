import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseDraft } from '../parseDraft';
import { cleanDraft } from '../parseRows';
import type { ParsedRow, RowDraft } from '../types';
import { classifyRows, countRows, isRowUnreachable } from './classifyRows';
import type {
  ClassifiedRow,
  GeocodeAddresses,
  ImportTarget,
  LookupResult,
  PreviewRow,
  RowCounts,
} from './types';

/** Small enough for visible progress, and for a batch of typos to finish in time. */
const GEOCODE_BATCH_SIZE = 50;

const UNREACHABLE_RESULT: LookupResult = {
  status: 'failed',
  candidates: [],
  reason: { code: 'unreachable' },
};

export interface ImportPreviewState {
  /** In file order. */
  rows: ClassifiedRow[];
  counts: RowCounts;
  isGeocoding: boolean;
  /** Whether a row has been edited, resolved, discarded or added. */
  hasUserChanges: boolean;
}

export interface ImportPreview {
  store: StoreApi<ImportPreviewState>;
  setTarget(target: ImportTarget): void;
  /** Geocodes the pending rows, and the rows for which the service failed. */
  geocodeRows(): Promise<void>;
  /** The remaining rows stay pending until `geocodeRows` is called again. */
  cancelGeocoding(): void;
  pickCandidate(rowNumber: number, candidateIndex: number): void;
  editRow(rowNumber: number, draft: RowDraft): Promise<void>;
  setOutcome(rowNumbers: number[], outcome: PreviewRow['outcome']): void;
}

/** Holds the rows of one import while they are geocoded and corrected. */
export function createImportPreview(
  parsedRows: ParsedRow[],
  initialTarget: ImportTarget,
  geocodeAddresses: GeocodeAddresses,
): ImportPreview {
  let rows: PreviewRow[] = parsedRows;
  let target = initialTarget;
  let abortController: AbortController | null = null;

  function computeState(): ImportPreviewState {
    const classifiedRows = classifyRows(rows, target);
    return {
      rows: classifiedRows,
      counts: countRows(classifiedRows),
      isGeocoding: abortController !== null,
      hasUserChanges: rows.some(
        ({ draft, outcome, candidateIndex }, index) =>
          draft !== parsedRows[index].draft ||
          outcome !== undefined ||
          candidateIndex !== undefined,
      ),
    };
  }
  const store = createStore(computeState);

  function updateRows(updateRow: (row: PreviewRow) => PreviewRow): void {
    rows = rows.map(updateRow);
    store.setState(computeState());
  }

  /** Rows past the stop limit are not pending, so they are never sent. */
  function getPendingRows(): PreviewRow[] {
    return store
      .getState()
      .rows.filter(({ status }) => status === 'pending')
      .map(({ row }) => row);
  }

  async function geocodeBatch(signal: AbortSignal): Promise<void> {
    const pendingAddresses = getPendingRows().map(row => row.draft.address);
    const queries = [...new Set(pendingAddresses.slice(0, GEOCODE_BATCH_SIZE))];
    const results = await geocodeAddresses(queries, target.start, signal).catch(
      () => [],
    );
    if (signal.aborted) {
      return;
    }
    // Results are matched by address, because a row can be edited meanwhile.
    const lookupsByAddress = new Map(
      results.length === queries.length
        ? queries.map((address, index) => [address, results[index]])
        : pendingAddresses.map(address => [address, UNREACHABLE_RESULT]),
    );
    updateRows(row => {
      const lookup = lookupsByAddress.get(row.draft.address);
      return lookup && !row.lookup ? { ...row, lookup } : row;
    });
  }

  function cancelGeocoding(): void {
    abortController?.abort();
    abortController = null;
    store.setState({ isGeocoding: false });
  }

  async function geocodeRows(): Promise<void> {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    updateRows(row =>
      isRowUnreachable(row) ? { ...row, lookup: undefined } : row,
    );
    while (!signal.aborted && store.getState().counts.pending > 0) {
      await geocodeBatch(signal);
    }
    if (!signal.aborted) {
      cancelGeocoding();
    }
  }

  return {
    store,
    geocodeRows,
    cancelGeocoding,

    setTarget(newTarget) {
      target = newTarget;
      store.setState(computeState());
    },

    pickCandidate(rowNumber, candidateIndex) {
      updateRows(row =>
        row.rowNumber === rowNumber ? { ...row, candidateIndex } : row,
      );
    },

    editRow(rowNumber, typedDraft) {
      const draft = cleanDraft(typedDraft);
      const changes = { rowNumber, draft, result: parseDraft(draft) };
      updateRows(row => {
        if (row.rowNumber !== rowNumber) {
          return row;
        }
        const isSameLocation = (['address', 'lat', 'lng'] as const).every(
          field => row.draft[field] === draft[field],
        );
        return isSameLocation
          ? { ...row, ...changes, outcome: undefined }
          : { cells: row.cells, ...changes };
      });
      return geocodeRows();
    },

    setOutcome(rowNumbers, outcome) {
      const selectedNumbers = new Set(rowNumbers);
      updateRows(row =>
        selectedNumbers.has(row.rowNumber) ? { ...row, outcome } : row,
      );
    },
  };
}
