import type { Coordinates } from '../geo/types';
import {
  MAX_DWELL_MIN,
  MAX_NOTE_LENGTH,
  MAX_PLACE_ADDRESS_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
} from '../job/limits';
import { isValidWindow } from '../job/validation';
import { exceedsLength } from '../text';
import { parseDegrees, parseDwellMin } from './numberCells';
import { parseTime, parseWindow, type TimeWindow } from './timeCells';
import {
  type ImportedStop,
  type RowDraft,
  type RowProblem,
  type RowResult,
  STOP_FIELDS,
  type StopField,
} from './types';

const MAX_VALUE_LENGTH = 60;
const MAX_TEXT_LENGTHS: Partial<Record<StopField, number>> = {
  address: MAX_PLACE_ADDRESS_LENGTH,
  name: MAX_PLACE_LABEL_LENGTH,
  note: MAX_NOTE_LENGTH,
};

const NO_VALUE_PATTERN =
  /^([-–—]+|n\/?a|none|null|any ?(time)?|all day|없음|무관|종일|상관 ?없음)$/i;
const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|합 ?계|총 ?계|소 ?계):?$/i;

function isBlank(text: string): boolean {
  return text === '' || NO_VALUE_PATTERN.test(text);
}

function findLengthProblem(draft: RowDraft): RowProblem | null {
  const getLimit = (field: StopField): number =>
    MAX_TEXT_LENGTHS[field] ?? MAX_VALUE_LENGTH;
  const field = STOP_FIELDS.find(name =>
    exceedsLength(draft[name], getLimit(name)),
  );
  return field ? { code: 'too_long', field, limit: getLimit(field) } : null;
}

function readCoordinates(draft: RowDraft): Coordinates | RowProblem | null {
  if (isBlank(draft.lat) && isBlank(draft.lng)) {
    return null;
  }
  const value = `${draft.lat}, ${draft.lng}`;
  const lat = parseDegrees(draft.lat, 'ns');
  const lng = parseDegrees(draft.lng, 'ew');
  if (lat === null || lng === null || Math.abs(lng) > 180) {
    const field = lat === null ? 'lat' : 'lng';
    return { code: 'invalid_coordinates', field, value };
  }
  if (Math.abs(lat) > 90) {
    const isSwapped = Math.abs(lat) <= 180 && Math.abs(lng) <= 90;
    const code = isSwapped ? 'swapped_coordinates' : 'invalid_coordinates';
    return { code, field: 'lat', value };
  }
  // Exports write 0, 0 for an unknown position.
  return lat === 0 && lng === 0 ? null : { lat, lng };
}

function readWindow(draft: RowDraft): TimeWindow | RowProblem {
  const timeWindow = isBlank(draft.window)
    ? { windowStart: null, windowEnd: null }
    : parseWindow(draft.window);
  if (!timeWindow) {
    return { code: 'invalid_window', field: 'window', value: draft.window };
  }
  for (const side of ['windowStart', 'windowEnd'] as const) {
    if (!isBlank(draft[side])) {
      timeWindow[side] = parseTime(draft[side]);
      if (timeWindow[side] === null) {
        return { code: 'invalid_time', field: side, value: draft[side] };
      }
    }
  }
  const { windowStart, windowEnd } = timeWindow;
  const field = isBlank(draft.windowEnd) ? 'window' : 'windowEnd';
  return isValidWindow(windowStart, windowEnd)
    ? timeWindow
    : { code: 'window_order', field, value: `${windowStart}–${windowEnd}` };
}

function rejectRow(problem: RowProblem): RowResult {
  return { kind: 'invalid', problem };
}

/** Converts the text of a row. A value that cannot be read invalidates it. */
export function parseDraft(draft: RowDraft): RowResult {
  const { address, name, note } = draft;
  const coordinates = readCoordinates(draft);
  if (!coordinates && isBlank(address)) {
    return { kind: 'skipped', reason: 'blank_address' };
  }
  if (!coordinates && TOTAL_PATTERN.test(address)) {
    return { kind: 'skipped', reason: 'total' };
  }
  const lengthProblem = findLengthProblem(draft);
  if (lengthProblem) {
    return rejectRow(lengthProblem);
  }
  if (coordinates && 'code' in coordinates) {
    return rejectRow(coordinates);
  }
  const hasDwell = !isBlank(draft.dwell);
  const dwellMin = hasDwell ? parseDwellMin(draft.dwell) : null;
  if (hasDwell && dwellMin === null) {
    return rejectRow({
      code: 'invalid_dwell',
      field: 'dwell',
      value: draft.dwell,
      limit: MAX_DWELL_MIN,
    });
  }
  const timeWindow = readWindow(draft);
  if ('code' in timeWindow) {
    return rejectRow(timeWindow);
  }
  const { windowStart, windowEnd } = timeWindow;
  const stop: ImportedStop = {
    address,
    name,
    dwellMin,
    windowStart,
    windowEnd,
    note,
  };
  if (coordinates) {
    stop.coordinates = coordinates;
  }
  return { kind: 'valid', stop };
}
