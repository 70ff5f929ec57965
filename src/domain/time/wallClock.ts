import { lightFormat } from 'date-fns/lightFormat';
import type { IsoDate, WallClockTime } from './types';

export const MINUTES_PER_DAY = 24 * 60;
export const SECONDS_PER_DAY = MINUTES_PER_DAY * 60;
const MS_PER_MINUTE = 60_000;

/** Returns the seconds since midnight. */
export function parseWallClockTime(time: WallClockTime): number {
  return Number(time.slice(0, 2)) * 3600 + Number(time.slice(3)) * 60;
}

export function formatWallClockTime(instant: Date): WallClockTime {
  return lightFormat(instant, 'HH:mm');
}

export function formatIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/**
 * Returns what a local clock shows at `instant`, as whole minutes in seconds
 * since the midnight that starts `date`.
 */
export function getWallClockSeconds(instant: Date, date: IsoDate): number {
  // Each edit calls this for every visit, and date-fns is slow on Hermes.
  const utcMinute = Math.floor(instant.getTime() / MS_PER_MINUTE);
  const localMinute = utcMinute - instant.getTimezoneOffset();
  // Date.parse reads a date without a time as midnight UTC.
  return (localMinute - Date.parse(date) / MS_PER_MINUTE) * 60;
}
