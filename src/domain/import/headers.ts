import { foldText } from './cellText';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from './limits';
import type { StopField } from './types';

/** `spellings` are space-separated regular expressions for a whole header. */
function createPattern(spellings: string): RegExp {
  return new RegExp(`^(${spellings.split(/\s+/).join('|')})$`);
}

function createRule(
  field: StopField,
  spellings: string,
): { field: StopField; pattern: RegExp } {
  return { field, pattern: createPattern(spellings) };
}

/** In order of preference: a field takes the first column that it matches. */
const HEADER_RULES = [
  createRule(
    'address',
    `(visit|visiting|site|service|delivery|shipping|stop)address(line)?1?
     (소재지)?도로명(전체)?주소 (방문지?|배송지?|현장)주소`,
  ),
  createRule(
    'address',
    `(full|street)?address(es|line)?1? addr street(name)?
     (기본|전체)?주소[1지]? 도로명 소재지 배송지`,
  ),
  createRule(
    'address',
    `(?!.*(mail|billing|invoice|web|메일|홈페이지|청구)|ip|mac|상세|나머지).{1,16}(address|주소)
     location destination 위치`,
  ),
  createRule(
    'name',
    `(stop|site|place|location|customer|client|company|business|store)?name
     이름 명칭 상호명? (방문지|장소|고객|업체|거래처|회사|매장|현장|사업장|시설)명`,
  ),
  createRule(
    'name',
    `customer client company business store site place location label title
     recipient (full|contact)name 방문지 장소 고객사? 업체 거래처 성명 수령인 받는분`,
  ),
  createRule(
    'dwell',
    `(dwell(time)?|(service|stop|visit)?duration|servicetime|stay|timeonsite)(in)?(min|mins|minutes|h|hrs|hours|sec|seconds)?
     min mins minutes (체류|소요|작업|머무는)(시간)?분?`,
  ),
  createRule(
    'windowStart',
    `(time)?(window|tw)?(start|from|begin)(time)? earliest(time|arrival)? notbefore
     (방문)?(가능)?(시간대?)?시작(시간|시각)?`,
  ),
  createRule(
    'windowEnd',
    `(time)?(window|tw)?(end|to|until)(time)? latest(time|arrival)? notafter deadline
     (방문)?(가능)?(시간대?)?(종료|마감|끝)(시간|시각)?`,
  ),
  createRule(
    'window',
    `(visit|delivery|arrival)?(time)?(window|slot) (visit)?time
     (방문|배송)?(가능|희망)?시간대?`,
  ),
  createRule('lat', 'lat latitude 위도'),
  createRule('lng', 'lng lon long longitude 경도'),
  createRule(
    'note',
    '(delivery|visit|driver|special)?(notes?|instructions?) (배송|방문)?메모',
  ),
  createRule(
    'note',
    'comments? remarks? memo description 비고 노트 (특이|요청|참고|전달)사항',
  ),
];

/** Columns that complete an address, but are not one on their own. */
const ADDRESS_PART_PATTERN = createPattern(
  `(house|street|building)(number|no|nr) address(line)?[23] apartment apt suite floor
   city town district municipality province (post|postal|zip)code zip
   (상세|나머지)주소 주소2 건물번호 번지 시도 시군구 읍면동 우편번호`,
);

/** Drops case, spacing, punctuation and a bracketed unit or remark. */
export function normalizeHeader(header: string): string {
  return foldText(header.slice(0, 100)).replace(
    /\(.*?\)|\[.*?\]|[^0-9a-z\u00c0-\u1fff\u3040-\ud7ff]/g,
    '',
  );
}

export function matchHeaders(headers: string[]): (StopField | null)[] {
  const names = headers.slice(0, MAX_COLUMN_COUNT).map(normalizeHeader);
  const fields: (StopField | null)[] = names.map(() => null);
  for (const { field, pattern } of HEADER_RULES) {
    const columnIndex = names.findIndex(
      (name, index) => fields[index] === null && pattern.test(name),
    );
    if (columnIndex !== -1 && !fields.includes(field)) {
      fields[columnIndex] = field;
    }
  }

  const hasAddress = fields.includes('address');
  const hasBothSides =
    fields.includes('windowStart') && fields.includes('windowEnd');
  return fields.map((field, index) => {
    if (hasAddress && ADDRESS_PART_PATTERN.test(names[index])) {
      return 'address';
    }
    return field === 'window' && hasBothSides ? null : field;
  });
}

/** Counts the fields that a row names, or returns 0 if it looks like data. */
function countHeaderFields(cells: string[]): number {
  const fields = matchHeaders(cells);
  const fieldCount = new Set(fields.filter(Boolean)).size;
  const numericCellCount = cells.filter(
    (cell, index) => !fields[index] && /\d/.test(cell),
  ).length;
  const isHeader =
    numericCellCount === 0
      ? fieldCount >= 2 || fields.includes('address')
      : fieldCount >= 2 && fields.includes('address');
  return isHeader ? fieldCount : 0;
}

/** A row that names this many fields ends the search. */
const CONCLUSIVE_FIELD_COUNT = 3;

/** Returns the first of the top rows that names the most fields. */
export function findHeaderRow(
  rows: string[][],
): { index: number; fieldCount: number } | null {
  let header = { index: 0, fieldCount: 0 };
  for (const [index, cells] of rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .entries()) {
    const fieldCount = countHeaderFields(cells);
    if (fieldCount > header.fieldCount) {
      header = { index, fieldCount };
    } else if (header.fieldCount >= CONCLUSIVE_FIELD_COUNT) {
      break;
    }
  }
  // A lone "Address" below lines with numbers is a subheading among addresses.
  const isSubheading =
    header.fieldCount === 1 &&
    rows.slice(0, header.index).some(cells => /\d/.test(cells.join()));
  return header.fieldCount > 0 && !isSubheading ? header : null;
}
