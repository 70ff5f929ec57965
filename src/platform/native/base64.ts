// File data crosses the native boundary as base64. Hermes interprets these
// loops, and base64-js, which concatenates strings for every three bytes, is
// too slow there for a job file with a day's photos.

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const CHAR_CODE_BY_SEXTET = Array.from(ALPHABET, char => char.charCodeAt(0));
const SEXTET_BY_CHAR_CODE = Array.from({ length: 128 }, (_, charCode) =>
  Math.max(0, ALPHABET.indexOf(String.fromCharCode(charCode))),
);

/** A multiple of 3 that keeps `String.fromCharCode` under the argument limit. */
const BLOCK_SIZE_BYTES = 6144;

function encodeBlock(bytes: Uint8Array): string {
  const table = CHAR_CODE_BY_SEXTET;
  const byteCount = bytes.length;
  const charCodes = new Array<number>(Math.ceil(byteCount / 3) * 4);
  let charIndex = 0;
  for (let index = 0; index < byteCount; index += 3) {
    const bits =
      (bytes[index] << 16) | (bytes[index + 1] << 8) | bytes[index + 2];
    charCodes[charIndex++] = table[bits >> 18];
    charCodes[charIndex++] = table[(bits >> 12) & 63];
    charCodes[charIndex++] = table[(bits >> 6) & 63];
    charCodes[charIndex++] = table[bits & 63];
  }
  charCodes.fill('='.charCodeAt(0), Math.ceil((byteCount * 4) / 3));
  return String.fromCharCode.apply(null, charCodes);
}

export function encodeBase64(bytes: Uint8Array): string {
  const blocks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_SIZE_BYTES) {
    blocks.push(encodeBlock(bytes.subarray(offset, offset + BLOCK_SIZE_BYTES)));
  }
  return blocks.join('');
}

/** `text` must be padded base64 without line breaks. */
export function decodeBase64(text: string): Uint8Array {
  const table = SEXTET_BY_CHAR_CODE;
  const charCount = text.length;
  const paddingLength =
    Number(text.endsWith('=')) + Number(text.endsWith('=='));
  const bytes = new Uint8Array((charCount / 4) * 3 - paddingLength);
  let byteIndex = 0;
  for (let index = 0; index < charCount; index += 4) {
    const bits =
      (table[text.charCodeAt(index)] << 18) |
      (table[text.charCodeAt(index + 1)] << 12) |
      (table[text.charCodeAt(index + 2)] << 6) |
      table[text.charCodeAt(index + 3)];
    // A typed array keeps the low byte and ignores writes past its end.
    bytes[byteIndex++] = bits >> 16;
    bytes[byteIndex++] = bits >> 8;
    bytes[byteIndex++] = bits;
  }
  return bytes;
}
