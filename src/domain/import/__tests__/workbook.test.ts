import { utils, write } from 'xlsx';
import { buildZip, declareLastEntrySize } from '../../../../testing/zipFiles';
import {
  getRefusal,
  parseContent,
  parseFirstStop,
  readFixture,
} from './parseContent';

function buildWorkbook(rows, { merges = [], bookType = 'xlsx' } = {}) {
  const sheet = {
    ...utils.aoa_to_sheet(rows),
    '!merges': merges.map(utils.decode_range),
  };
  return write(utils.book_new(sheet), {
    type: 'buffer',
    bookType,
    compression: true,
  });
}

it.each([
  ['a date and a time', 46395.395833333, 'yyyy-mm-dd hh:mm', '09:30'],
  ['a Korean time format', 0.5625, '[$-412]AM/PM\\ h"시"\\ mm"분"', '13:30'],
  ['a number with two decimals', 9.3, '0.00', '09:30'],
  ['the end of the day', 1, '[h]:mm', '23:59'],
])('reads a time cell that holds %s', async (_kind, v, z, expected) => {
  const workbook = buildWorkbook([
    ['address', 'until'],
    ['Bulevardi 8', { t: 'n', v, z }],
  ]);

  expect((await parseFirstStop(workbook)).windowEnd).toBe(expected);
});

it.each([
  ['a date', { t: 'n', v: 46395, z: 'd-mmm' }],
  ['an error', { t: 'e', v: 0x0f }],
])('flags a row whose time cell holds %s', async (_kind, cell) => {
  const workbook = buildWorkbook([
    ['address', 'from'],
    ['Bulevardi 8', cell],
  ]);

  expect((await parseContent(workbook)).invalidRowNumbers).toEqual([1]);
});

it('reads the decimals of a coordinate that its format hides', async () => {
  const workbook = buildWorkbook([
    ['lat', 'lng'],
    [{ t: 'n', v: 60.16952, z: '0.00' }, 24.94516],
  ]);

  expect((await parseFirstStop(workbook)).coordinates.lat).toBe(60.16952);
});

it('keeps the leading zeros of a postcode', async () => {
  const workbook = buildWorkbook([
    ['address', 'zip'],
    ['Bulevardi 8', { t: 'n', v: 120, z: '00000' }],
  ]);

  expect((await parseFirstStop(workbook)).address).toBe('Bulevardi 8, 00120');
});

it('applies a merged cell to each of its rows', async () => {
  const workbook = buildWorkbook(
    [['address', 'city'], ['Asemakuja 2', 'Espoo'], ['Kirkkokatu 1']],
    { merges: ['B2:B3'] },
  );

  expect((await parseContent(workbook)).rows[1].address).toBe(
    'Kirkkokatu 1, Espoo',
  );
});

it('refuses an .xls file', async () => {
  const workbook = buildWorkbook([['Bulevardi 8']], { bookType: 'xls' });

  expect(await getRefusal(workbook)).toEqual({ code: 'unsupported_workbook' });
});

it('refuses a zip that is not a workbook', async () => {
  const zip = await buildZip({ 'notes.xml': '<notes/>' });

  expect(await getRefusal(zip)).toEqual({ code: 'unsupported_workbook' });
});

it('refuses a workbook that declares more than 100 MB', async () => {
  const workbook = declareLastEntrySize(
    readFixture('time-cells.xlsx'),
    100 * 1024 * 1024,
  );

  expect(await getRefusal(workbook)).toEqual({
    code: 'too_large_uncompressed',
    limitMb: 100,
  });
});
