import { createFormatter } from '../createFormatter';
import { createI18n } from '../createI18n';

function buildFormatter({ language = 'en', ...options } = {}) {
  return createFormatter(createI18n(language), {
    uses24HourClock: true,
    distanceUnit: 'km',
    ...options,
  });
}

it.each([
  [9 * 3600, '09:00'],
  [9 * 3600 + 1, '09:01'],
  [24 * 3600 + 15 * 60, '00:15 +1 day'],
  [49 * 3600, '01:00 +2 days'],
])('formats the schedule time %i s as %s', (timeS, expectedText) => {
  expect(buildFormatter().formatScheduleTime(timeS)).toBe(expectedText);
});

it.each([
  ['en', '1:05 PM'],
  ['ko', '오후 1:05'],
])('uses a 12-hour clock in %s', (language, expectedText) => {
  const formatter = buildFormatter({ language, uses24HourClock: false });

  expect(formatter.formatTime('13:05')).toBe(expectedText);
});

it.each([
  ['09:00', '09:30', '09:00–09:30'],
  ['09:00', null, 'from 09:00'],
  [null, '09:30', 'by 09:30'],
  [null, null, null],
])('formats the window %s to %s as %s', (windowStart, windowEnd, expected) => {
  expect(buildFormatter().formatWindow({ windowStart, windowEnd })).toBe(
    expected,
  );
});

it.each([
  [0, '0 min'],
  [3599, '1 h'],
  [6900, '1 h 55 min'],
])('formats the duration %i s as %s', (durationS, expectedText) => {
  expect(buildFormatter().formatDuration(durationS)).toBe(expectedText);
});

it.each([
  ['km', '3.4 km'],
  ['mi', '2.1 mi'],
])('formats 3,400 m in %s', (distanceUnit, expectedText) => {
  expect(buildFormatter({ distanceUnit }).formatDistance(3400)).toBe(
    expectedText,
  );
});

it('includes the year in a date of another year', () => {
  expect(buildFormatter().formatDate('2020-03-02')).toBe('Mon 2 Mar 2020');
});
