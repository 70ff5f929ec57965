import { parseDwellText } from '../DwellField';

it.each([
  ['0', 0],
  [' 15 ', 15],
  ['480', 480],
  ['481', null],
  ['', null],
  ['1.5', null],
  ['1e2', null],
  ['-5', null],
])('parses the dwell text "%s" as %s', (text, expectedDwellMin) => {
  expect(parseDwellText(text)).toBe(expectedDwellMin);
});
