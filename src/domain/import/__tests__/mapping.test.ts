import { matchHeaders } from '../headers';
import { assignColumn, getHeaderKey } from '../mapping';
import { parseStopText } from '../stopTable';
import { getRefusal, parseFirstStop } from './parseContent';

it.each([
  ['Street Address', 'address'],
  ['도로명 주소', 'address'],
  ['Customer address', 'address'],
  ['customer_name', 'name'],
  ['거래처명', 'name'],
  ['Service time (min)', 'dwell'],
  ['소요 시간(분)', 'dwell'],
  ['windowStart', 'windowStart'],
  ['Latest', 'windowEnd'],
  ['Time window', 'window'],
  ['비고', 'note'],
  ['LON', 'lng'],
  ['E-mail address', null],
  ['Billing address', null],
  ['No.', null],
])('maps the header %s to %s', (header, expected) => {
  expect(matchHeaders([header])).toEqual([expected]);
});

it('takes the road address when a list also has the lot address', () => {
  expect(matchHeaders(['지번주소', '도로명주소'])).toEqual([null, 'address']);
});

it.each([
  [
    'Street,House number,Postcode,City\nBulevardi,8 A,00120,Helsinki',
    'Bulevardi 8 A, 00120, Helsinki',
  ],
  ['House no,Street\n10,Downing Street', '10 Downing Street'],
  ['Address,Apartment\nBulevardi 8,12', 'Bulevardi 8, 12'],
  [
    '시군구,도로명,건물번호,상세주소\n중구,세종대로,110,3층',
    '중구 세종대로 110, 3층',
  ],
])('joins the address columns of %j', async (text, expected) => {
  expect((await parseFirstStop(text)).address).toBe(expected);
});

it.each([
  ['Duration (hours)', '1.5', 90],
  ['dwell_sec', '600', 10],
  ['체류 시간', '2', 2],
  ['체류시간(시간)', '2', 120],
])(
  'reads the dwell unit from the header %s',
  async (header, cell, expected) => {
    const stop = await parseFirstStop(`address,${header}\nBulevardi 8,${cell}`);

    expect(stop.dwellMin).toBe(expected);
  },
);

it.each([
  ['several columns and no header', 'Bulevardi 8,Espoo\nKaivokatu 1,Espoo'],
  ['one column of names', 'Linden Bakery\nStudio Kide'],
])('does not guess the address in a file with %s', async (_kind, text) => {
  expect(await getRefusal(text)).toEqual({ code: 'no_address_column' });
});

it.each([
  ['name', ['address', null, 'name']],
  ['address', ['address', 'name', 'address']],
])('assigns %s to a further column', (field, expected) => {
  const mapping = { hasHeader: true, fields: ['address', 'name', null] };

  expect(assignColumn(mapping, 2, field).fields).toEqual(expected);
});

it('identifies a header set regardless of case and spacing', () => {
  expect(getHeaderKey(parseStopText('KOHDE ; Katu\nA;Mikonkatu 8'))).toBe(
    'kohde|katu',
  );
});
