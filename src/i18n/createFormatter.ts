import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { i18n as I18n } from 'i18next';
import type { Stop } from '../domain/job/types';
import type { IsoDate, IsoInstant, WallClockTime } from '../domain/time/types';
import { MINUTES_PER_DAY, parseWallClockTime } from '../domain/time/wallClock';

const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };

interface ScheduleTimeParts {
  time: string;
  dayOffset: string | null;
}

export interface Formatter {
  /** Formats a `Schedule` time, rounded up to the minute: "00:15 +1 day". */
  formatScheduleTime(timeS: number): string;
  /** The parts of `formatScheduleTime`. `dayOffset` is null on the job's date. */
  splitScheduleTime(timeS: number): ScheduleTimeParts;
  formatTime(time: WallClockTime): string;
  /** Returns "09:00–09:30", "from 09:00", "by 09:30", or null for no window. */
  formatWindow(stop: Pick<Stop, 'windowStart' | 'windowEnd'>): string | null;
  /** Returns "Fri 8 Jan", or the date in the date-fns `pattern`. */
  formatDate(date: IsoDate, pattern?: string): string;
  /** Returns the local time, preceded by the date unless that is today. */
  formatInstant(instant: IsoInstant): string;
  formatDuration(durationS: number): string;
  formatDistance(distanceM: number): string;
}

export function createFormatter(
  { t, language }: I18n,
  options: { uses24HourClock: boolean; distanceUnit: 'km' | 'mi' },
): Formatter {
  const { uses24HourClock, distanceUnit } = options;
  const locale = language === 'ko' ? ko : enGB;
  const timePattern = uses24HourClock
    ? 'HH:mm'
    : t('common.datePatterns.twelveHourTime');
  // Each edit formats every ETA again, and date-fns and i18next are slow on Hermes.
  const timeTextByMinute = new Map<number, string>();
  const offsetTextByDayCount = new Map<number, string>();

  function formatMinuteOfDay(minute: number): string {
    const text =
      timeTextByMinute.get(minute) ??
      format(new Date(2001, 0, 1, 0, minute), timePattern, { locale });
    timeTextByMinute.set(minute, text);
    return text;
  }

  function formatDayOffset(count: number): string {
    const text =
      offsetTextByDayCount.get(count) ?? t('common.units.nextDay', { count });
    offsetTextByDayCount.set(count, text);
    return text;
  }

  function splitScheduleTime(timeS: number): ScheduleTimeParts {
    const totalMinutes = Math.ceil(timeS / 60);
    const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
    return {
      time: formatMinuteOfDay(totalMinutes % MINUTES_PER_DAY),
      dayOffset: dayCount > 0 ? formatDayOffset(dayCount) : null,
    };
  }

  function formatTime(time: WallClockTime): string {
    return formatMinuteOfDay(parseWallClockTime(time) / 60);
  }

  function formatDate(isoText: string, pattern?: string): string {
    const date = parseISO(isoText);
    const defaultPattern = isThisYear(date)
      ? t('common.datePatterns.date')
      : t('common.datePatterns.dateWithYear');
    return format(date, pattern ?? defaultPattern, { locale });
  }

  return {
    formatTime,
    formatDate,
    splitScheduleTime,

    formatScheduleTime(timeS) {
      const { time, dayOffset } = splitScheduleTime(timeS);
      return dayOffset ? `${time} ${dayOffset}` : time;
    },

    formatWindow({ windowStart, windowEnd }) {
      if (windowStart && windowEnd) {
        return `${formatTime(windowStart)}–${formatTime(windowEnd)}`;
      }
      if (windowStart) {
        return t('common.window.from', { time: formatTime(windowStart) });
      }
      return (
        windowEnd && t('common.window.by', { time: formatTime(windowEnd) })
      );
    },

    formatInstant(instant) {
      const time = format(instant, timePattern, { locale });
      return isToday(instant) ? time : `${formatDate(instant)} ${time}`;
    },

    formatDuration(durationS) {
      const totalMinutes = Math.round(durationS / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('common.units.minutes', { minutes });
      }
      return minutes === 0
        ? t('common.units.hours', { hours })
        : t('common.units.hoursAndMinutes', { hours, minutes });
    },

    formatDistance(distanceM) {
      const distance = distanceM / METRES_PER_UNIT[distanceUnit];
      return `${distance.toFixed(distance < 100 ? 1 : 0)} ${distanceUnit}`;
    },
  };
}
