import type { WallClockTime } from '../time/types';
import { MINUTES_PER_DAY } from '../time/wallClock';
import { foldText } from './cellText';

const CANONICAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_PREFIX_PATTERN = /^\d{1,4}[-./] ?\d{1,2}[-./] ?\d{1,4}\.?[ t]/;
const MERIDIEM_PATTERN = /[ap]\.? ?m\.?|오전|오후/;

/** Each captures the hour, then the minute if it has one. */
const CLOCK_PATTERNS = [
  /^(\d{1,2}):(\d{2})(?::[0-5]\d(?:\.0+)?)?$/,
  // "0.50" could be a fraction of a day.
  /^(?!0\.)(\d{1,2})\.(\d{2})(?:\.00)?$/,
  /^(\d{1,2}) ?h ?(\d{2})?$/,
  /^(\d{1,2}) ?시 ?(?:(\d{1,2}) ?분?)?$/,
  /^(\d{1,2})(\d{2})?$/,
];

/** An hour from 1 to 6 without a meridiem can be AM or PM. */
const AMBIGUOUS_HOUR_PATTERN = /^[1-6]( ?시.*)?$/;

const RANGE_PATTERN =
  /^(?:from |between )?(.*?) ?(?:[-–—~∼〜]| to | until | and |부터) ?(.*?)(?: ?까지)?$/;
const OPEN_START_PATTERN =
  /^(?:by|before|until) (.+)$|^(.+?) ?(?:까지|이전|전)$/;
const OPEN_END_PATTERN = /^(?:from|after) (.+)$|^(.+?) ?이후$/;

export interface TimeWindow {
  windowStart: WallClockTime | null;
  windowEnd: WallClockTime | null;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns null for an hour that contradicts its meridiem, such as 15 AM. */
function convertHour(hour: number, meridiem: string): number | null {
  if (meridiem.startsWith('p') || meridiem === '오후') {
    return hour < 12 ? hour + 12 : hour;
  }
  return hour > 12 ? null : hour % 12;
}

/** Returns null when `text` is not a time, or could be two different times. */
export function parseTime(text: string): WallClockTime | null {
  if (CANONICAL_TIME_PATTERN.test(text)) {
    return text;
  }
  const timeText = foldText(text)
    .replace(DATE_PREFIX_PATTERN, '')
    .replace(/^(noon|정오)$/, '12:00')
    .replace(/시 ?반$/, '시 30분');
  const meridiem = MERIDIEM_PATTERN.exec(timeText)?.[0];
  const clockText = timeText.replace(MERIDIEM_PATTERN, '').trim();
  const match = CLOCK_PATTERNS.find(pattern => pattern.test(clockText))?.exec(
    clockText,
  );
  if (!match || (!meridiem && AMBIGUOUS_HOUR_PATTERN.test(clockText))) {
    return null;
  }
  const clockHour = Number(match[1]);
  const hour = meridiem ? convertHour(clockHour, meridiem) : clockHour;
  const minute = Number(match[2] ?? 0);
  if (hour === null || minute > 59 || hour * 60 + minute > MINUTES_PER_DAY) {
    return null;
  }
  // 24:00 is the end of the day.
  return formatMinuteOfDay(Math.min(hour * 60 + minute, MINUTES_PER_DAY - 1));
}

/** An empty side is open. Returns null if a side is not a time. */
function parseSides(startText: string, endText: string): TimeWindow | null {
  const windowStart = parseTime(startText);
  const windowEnd = parseTime(endText);
  const isValid = (windowStart || !startText) && (windowEnd || !endText);
  return isValid ? { windowStart, windowEnd } : null;
}

/** In "1-3 PM" and "오후 1시~3시", one meridiem applies to both sides. */
function parseSidesWithSharedMeridiem(
  startText: string,
  endText: string,
): TimeWindow | null {
  const meridiem = MERIDIEM_PATTERN.exec(startText + endText)?.[0] ?? '';
  const [windowStart, windowEnd] = [startText, endText].map(side =>
    parseTime(MERIDIEM_PATTERN.test(side) ? side : `${meridiem}${side}`),
  );
  return windowStart && windowEnd && windowStart < windowEnd
    ? { windowStart, windowEnd }
    : null;
}

/** Parses "09:00-11:00", "by 10:00" or "14시 이후". Returns null otherwise. */
export function parseWindow(text: string): TimeWindow | null {
  const windowText = foldText(text);
  const range = RANGE_PATTERN.exec(windowText);
  if (range) {
    const [, startText, endText] = range;
    return (
      parseSidesWithSharedMeridiem(startText, endText) ??
      parseSides(startText, endText)
    );
  }
  const openStart = OPEN_START_PATTERN.exec(windowText);
  if (openStart) {
    return parseSides('', openStart[1] ?? openStart[2]);
  }
  const openEnd = OPEN_END_PATTERN.exec(windowText);
  return openEnd && parseSides(openEnd[1] ?? openEnd[2], '');
}
