import { cleanCell } from '../cellText';
import { parseDegrees, parseDwellMin } from '../numberCells';
import { parseTime, parseWindow } from '../timeCells';

it.each([
  ['9.30', '09:30'],
  ['0930', '09:30'],
  ['9h30', '09:30'],
  ['14', '14:00'],
  ['9 a.m.', '09:00'],
  ['12:15 AM', '00:15'],
  ['12:15 PM', '12:15'],
  ['noon', '12:00'],
  ['24:00', '23:59'],
  ['１４：３０', '14:30'],
  ['오후 1:30:00', '13:30'],
  ['오전 9시 5분', '09:05'],
  ['10시 반', '10:30'],
  ['2027-01-08 09:00:00', '09:00'],
])('reads the time %s as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each([
  '3',
  '2시',
  '9.5',
  '0.50',
  '0.375',
  '9:60',
  '24:01',
  '15:00 AM',
  '2027-01-08T09:00:00Z',
  'morning',
])('refuses the unclear time %s', text => {
  expect(parseTime(text)).toBeNull();
});

it.each([
  ['09:00-11:00', '09:00', '11:00'],
  ['9 – 11', '09:00', '11:00'],
  ['1-3 PM', '13:00', '15:00'],
  ['11 to 1pm', '11:00', '13:00'],
  ['오후 1시~3시', '13:00', '15:00'],
  ['9시부터 11시까지', '09:00', '11:00'],
  ['by 10:00', null, '10:00'],
  ['~10:00', null, '10:00'],
  ['14시 이후', '14:00', null],
  ['from 14:00', '14:00', null],
])('reads the window %s', (text, windowStart, windowEnd) => {
  expect(parseWindow(text)).toEqual({ windowStart, windowEnd });
});

it.each(['09:00', '9-5', '9-11, 14-16'])(
  'refuses the unclear window %s',
  text => {
    expect(parseWindow(text)).toBeNull();
  },
);

it.each([
  ['0', 0],
  ['480', 480],
  ['20,0', 20],
  ['1.0E+01', 10],
  ['15 mins.', 15],
  ['1.5 h', 90],
  ['1h 30m', 90],
  ['0:45', 45],
  ['1시간 10분', 70],
  ['600 s', 10],
  ['１５', 15],
])('reads the dwell %s as %i minutes', (text, expected) => {
  expect(parseDwellMin(text)).toBe(expected);
});

it.each(['481', '-5', '7.5', '1,000', '10-15', 'about 10', 'NaN', '#REF!'])(
  'refuses the dwell %s',
  text => {
    expect(parseDwellMin(text)).toBeNull();
  },
);

it.each([
  ['60,16952', 60.16952],
  ['6.016952E+01', 60.16952],
  ['33.86° S', -33.86],
  ['24.94 E', null],
  ["60°10'", null],
])('reads the latitude %s as %d', (text, expected) => {
  expect(parseDegrees(text, 'ns')).toBe(expected);
});

it.each([
  ['decomposed accents', 'Yrjo\u0308nkatu 25', 'Yrjönkatu 25'],
  ['no-break spaces', 'Bulevardi\u00a0 8', 'Bulevardi 8'],
  ['invisible characters', '\u200bBulevardi 8\0', 'Bulevardi 8'],
  ['an unpaired surrogate', 'Bulevardi 8 \ud83d', 'Bulevardi 8 \ufffd'],
  ['a formula escape', "'=1+1", '=1+1'],
  ['an ordinary apostrophe', "'s-Gravenhof 2", "'s-Gravenhof 2"],
])('cleans a cell with %s', (_kind, cell, expected) => {
  expect(cleanCell(cell)).toBe(expected);
});
