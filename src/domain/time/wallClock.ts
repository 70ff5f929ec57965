import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate, WallClockTime } from './types';

export const SECONDS_PER_DAY = 24 * 60 * 60;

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
  return (
    differenceInCalendarDays(instant, parseISO(date)) * SECONDS_PER_DAY +
    instant.getHours() * 3600 +
    instant.getMinutes() * 60
  );
}
