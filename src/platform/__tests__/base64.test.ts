import { decodeBase64, encodeBase64 } from '../base64';

const BYTE_COUNTS = [0, 1, 2, 3, 2999, 3000, 3001, 10_000];

function buildBytes(length) {
  return Uint8Array.from({ length }, (_, index) => (index * 131) % 256);
}

it.each(BYTE_COUNTS)('encodes %i bytes as Node does', byteCount => {
  const bytes = buildBytes(byteCount);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});

it.each(BYTE_COUNTS)('decodes %i encoded bytes', byteCount => {
  const bytes = buildBytes(byteCount);

  expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
});
