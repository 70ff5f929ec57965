import { MAX_DWELL_MIN } from '../job/limits';
import { foldText } from './cellText';

// Three decimals are refused, because "1.000" and "1,000" may be a thousand.
const NUMBER = '(\\d+(?:[.,]\\d{1,2})?|\\d(?:[.,]\\d+)?e\\+?\\d+)';
const HOUR_UNIT = '(?:hours?|hrs?|h|시간)';
const MINUTE_UNIT = "(?:minutes?|mins?|m|분|')";
const SECOND_UNIT = '(?:seconds?|secs?|s|초)';

/** Each captures hours, then minutes. */
const DURATION_PATTERNS = [
  new RegExp(
    `^(?:${NUMBER} ?${HOUR_UNIT})? ?(?:${NUMBER} ?${MINUTE_UNIT}?)?\\.?$`,
  ),
  /^(\d{1,2}):([0-5]\d)(?::00)?$/,
];
const SECONDS_PATTERN = new RegExp(`^${NUMBER} ?${SECOND_UNIT}$`);

/** A unit in brackets or as the last word; "체류 시간" itself means "dwell time". */
const HEADER_UNIT_PATTERN = new RegExp(
  `[([](?:in )?(${HOUR_UNIT}|${SECOND_UNIT})[)\\]]|(hours|hrs|seconds|sec|[ _]h|[ _]s)$`,
);

const DEGREES_PATTERN =
  /^([nsew])? ?([-+]?\d{1,3}(?:[.,]\d+)?(?:e[-+]\d+)?) ?°? ?([nsew])?$/;

function parseDecimal(text: string = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseMinutes(text: string): number {
  if (/^\d+$/.test(text)) {
    return Number(text);
  }
  const durationText = foldText(text).replace(/시간 ?반$/, '시간 30분');
  for (const pattern of DURATION_PATTERNS) {
    const [, hours, minutes] = pattern.exec(durationText) ?? [];
    if (hours || minutes) {
      return Math.round(parseDecimal(hours) * 60) + parseDecimal(minutes);
    }
  }
  const seconds = SECONDS_PATTERN.exec(durationText)?.[1];
  return seconds ? Math.round(parseDecimal(seconds) / 60) : NaN;
}

/** Returns null unless `text` is a whole number of minutes within the limit. */
export function parseDwellMin(text: string): number | null {
  const minutes = parseMinutes(text);
  return Number.isInteger(minutes) && minutes <= MAX_DWELL_MIN ? minutes : null;
}

/** Returns the unit of a header such as "Duration (hours)", or '' for minutes. */
export function getDwellUnit(header: string): string {
  const match = HEADER_UNIT_PATTERN.exec(foldText(header).trim());
  return (match?.[1] ?? match?.[2] ?? '').replace(/[ _]/, '');
}

/** `hemispheres` holds the axis's positive and negative letter. */
export function parseDegrees(
  text: string,
  hemispheres: 'ns' | 'ew',
): number | null {
  const match = DEGREES_PATTERN.exec(foldText(text).replace('−', '-'));
  if (!match) {
    return null;
  }
  const degrees = parseDecimal(match[2]);
  const hemisphere = match[1] ?? match[3];
  if (!hemisphere) {
    return degrees;
  }
  if (degrees < 0 || !hemispheres.includes(hemisphere)) {
    return null;
  }
  return hemisphere === hemispheres[0] ? degrees : -degrees;
}
