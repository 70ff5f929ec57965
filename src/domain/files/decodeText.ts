import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import isUtf8 from 'isutf8';
import { REPLACEMENT_CHARACTER } from '../text';
import { FileError } from './FileError';

/** Decodes valid UTF-8 as UTF-8, and other bytes as CP949. */
export function decodeText(bytes: Uint8Array): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const encoding = isUtf8(buffer) ? 'utf8' : 'cp949';
  const text = iconv.decode(buffer, encoding);
  if (encoding === 'cp949' && text.includes(REPLACEMENT_CHARACTER)) {
    throw new FileError({ code: 'unsupported_encoding' });
  }
  return text;
}
