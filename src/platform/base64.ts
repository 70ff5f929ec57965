import { fromByteArray, toByteArray } from 'base64-js';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

/** The two base64 characters of each 12-bit value. */
const CHARACTER_PAIRS = [...ALPHABET].flatMap(first =>
  [...ALPHABET].map(second => first + second),
);

/** A multiple of 3, small enough for a block's pairs to be call arguments. */
const BLOCK_BYTES = 3000;

/** `block.length` must be a multiple of 3. */
function encodeBlock(block: Uint8Array): string {
  const byteCount = block.length;
  const pairs = new Array<string>((byteCount / 3) * 2);
  let pairIndex = 0;
  for (let offset = 0; offset < byteCount; offset += 3) {
    const middleByte = block[offset + 1];
    const lowNibble = middleByte % 16;
    const highNibble = (middleByte - lowNibble) / 16;
    pairs[pairIndex++] = CHARACTER_PAIRS[block[offset] * 16 + highNibble];
    pairs[pairIndex++] = CHARACTER_PAIRS[lowNibble * 256 + block[offset + 2]];
  }
  return ''.concat.apply('', pairs);
}

/** On Hermes, the pair table is several times faster than `fromByteArray`. */
export function encodeBase64(bytes: Uint8Array): string {
  const unpaddedBytes = bytes.subarray(0, bytes.length - (bytes.length % 3));
  const parts: string[] = [];
  for (let offset = 0; offset < unpaddedBytes.length; offset += BLOCK_BYTES) {
    parts.push(
      encodeBlock(unpaddedBytes.subarray(offset, offset + BLOCK_BYTES)),
    );
  }
  parts.push(fromByteArray(bytes.subarray(unpaddedBytes.length)));
  return parts.join('');
}

export function decodeBase64(text: string): Uint8Array {
  return toByteArray(text);
}
