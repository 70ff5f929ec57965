import { parseRows } from '../parseRows';
import { parseStopText, readStopTable } from '../stopTable';
import { getRefusal, parseContent, parseFirstStop } from './parseContent';

function parseText(text) {
  const table = parseStopText(text);
  return parseRows(table, table.defaultMapping);
}

it.each([
  ['old Mac line ends', 'address,name\rBulevardi 8,Linden'],
  ["Excel's separator line", 'sep=;\naddress;name\nBulevardi 8;Linden'],
  ['a code fence', '```csv\naddress,name\nBulevardi 8,Linden\n```'],
  ['spaces before quotes', 'name, address\n"Linden", "Bulevardi 8"'],
  ['a trailing delimiter', 'address,name\nBulevardi 8,Linden,'],
  [
    'a title with commas',
    'Visits, Friday, 8 Jan\naddress\tname\nBulevardi 8\tLinden',
  ],
  [
    'the sender above it',
    'Address:,Depot Road 1\naddress,name\nBulevardi 8,Linden',
  ],
])('reads a list with %s', async (_kind, text) => {
  expect((await parseContent(text)).rows).toMatchObject([
    { address: 'Bulevardi 8', name: 'Linden' },
  ]);
});

it('keeps the line breaks of a note', async () => {
  const stop = await parseFirstStop('address,note\nBulevardi 8,"One\r\nTwo"');

  expect(stop.note).toBe('One\nTwo');
});

it('flags a row whose cells an unquoted comma has shifted', () => {
  const rows = parseText(
    'address,name,note\nBulevardi 8, Espoo,Linden,\nKaivokatu 1,Gym,',
  );

  expect(rows.map(row => row.result.problem?.code)).toEqual([
    'extra_cells',
    undefined,
  ]);
});

it('skips a row of totals', () => {
  const rows = parseText('address,dwell\nBulevardi 8,10\nTotal,10');

  expect(rows[1].result).toEqual({ kind: 'skipped', reason: 'total' });
});

it('names the data row of a stray quote below a title', async () => {
  const text =
    'Friday\naddress,name\nBulevardi 8,Linden\nKaivokatu 1,"Granite" Gym\n';

  expect(await getRefusal(text)).toMatchObject({
    code: 'unclosed_quote',
    rowNumber: 2,
  });
});

it.each([
  [
    'commas',
    'Bulevardi 8, Espoo\nKaivokatu 1,Helsinki',
    ['Bulevardi 8, Espoo', 'Kaivokatu 1,Helsinki'],
  ],
  [
    'list markers',
    '1. Bulevardi 8\n- 10 Downing Street',
    ['Bulevardi 8', '10 Downing Street'],
  ],
  [
    'a subheading',
    'Bulevardi 8\nNew address\nKaivokatu 1',
    ['Bulevardi 8', 'New address', 'Kaivokatu 1'],
  ],
])('takes each pasted line as an address, with %s', (_kind, text, expected) => {
  expect(parseText(text).map(row => row.draft.address)).toEqual(expected);
});

describe('coordinates', () => {
  it('accepts a row that has only coordinates', async () => {
    const stop = await parseFirstStop('lng,lat\n126.978,37.5665');

    expect(stop.coordinates).toEqual({ lat: 37.5665, lng: 126.978 });
  });

  it.each([
    ['126.978,37.5665', 'swapped_coordinates'],
    ['37.5665,', 'invalid_coordinates'],
  ])('flags %s as %s', (cells, expectedCode) => {
    const [row] = parseText(`address,lat,lng\n세종대로 110,${cells}`);

    expect(row.result.problem.code).toBe(expectedCode);
  });

  it('treats 0, 0 as no position', async () => {
    const stop = await parseFirstStop('address,lat,lng\nBulevardi 8,0,0');

    expect(stop).not.toHaveProperty('coordinates');
  });
});

describe('limits', () => {
  it('accepts 20,000 rows', () => {
    expect(parseText(`address\n${'Katu 1\n'.repeat(20_000)}`)).toHaveLength(
      20_000,
    );
  });

  it.each([
    [
      { code: 'too_many_rows', limit: 20_000 },
      `address\n${'Katu 1\n'.repeat(20_001)}`,
    ],
    [
      { code: 'too_many_columns', limit: 200 },
      `address${',x'.repeat(200)}\nKatu 1`,
    ],
    [{ code: 'no_rows' }, 'address,name\n'],
  ])('refuses a list with %j', async (expected, text) => {
    expect(await getRefusal(text)).toEqual(expected);
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const source = { sizeBytes: 10 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readStopTable(source)).rejects.toMatchObject({
      problem: { code: 'too_large', limitMb: 10 },
    });
    expect(source.readBytes).not.toHaveBeenCalled();
  });
});

it('accepts a note of 1,000 emoji', async () => {
  const note = '😀'.repeat(1000);

  const { rows } = await parseContent(`address,note\nBulevardi 8,${note}`);

  expect(rows).toMatchObject([{ note }]);
});
