// File data crosses the native boundary as base64. This library has code paths
// for Hermes, where Buffer's conversion is too slow for a large job file.
export {
  fromBase64 as decodeBase64,
  toBase64 as encodeBase64,
} from '@exodus/bytes/base64.js';
