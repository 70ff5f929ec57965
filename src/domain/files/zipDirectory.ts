// JSZip loads only whole archives and exposes no sizes. Reading the directory
// here lets the limits apply first, and lets each entry be read on its own.
// The offsets are those of PKWARE's APPNOTE, sections 4.3 and 4.5.3.
import { Buffer } from 'buffer';
import {
  type ByteSource,
  CHUNK_BYTES,
  readAllBytes,
  sliceSource,
} from './byteSource';
import { FileError } from './FileError';

export const END_RECORD_SIGNATURE = 0x06054b50;
export const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = 8 * CHUNK_BYTES;
const ZIP64_FIELD_ID = 1;
const ZIP64_END_RECORDS_BYTES = 76;
/** Stands for a value that is in a ZIP64 field or record. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  /** With `/` as the separator. */
  name: string;
  isEncrypted: boolean;
  isCompressed: boolean;
  checksum: number;
  /** The sizes are as declared, so possibly false. */
  sizeBytes: number;
  storedBytes: number;
  localHeaderOffset: number;
  /** The entry's bytes in the directory. */
  record: Buffer;
}

export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Buffer> {
  if (offset < 0 || offset + length > source.sizeBytes) {
    throw new FileError({ code: 'damaged' });
  }
  const bytes = await readAllBytes(sliceSource(source, offset, length));
  return Buffer.from(bytes.buffer);
}

async function readEndRecord(
  source: ByteSource,
): Promise<{ entryCount: number; offset: number; length: number }> {
  const tailBytes = Math.min(
    source.sizeBytes,
    END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tailOffset = source.sizeBytes - tailBytes;
  const tail = await readRange(source, tailOffset, tailBytes);
  for (let index = tailBytes - END_RECORD_BYTES; index >= 0; index--) {
    if (tail.readUInt32LE(index) === END_RECORD_SIGNATURE) {
      const length = tail.readUInt32LE(index + 12);
      const offset = tail.readUInt32LE(index + 16);
      const zip64Offset = tailOffset + index - ZIP64_END_RECORDS_BYTES - length;
      return {
        entryCount: tail.readUInt16LE(index + 10),
        offset: offset === ZIP64_MARKER ? zip64Offset : offset,
        length,
      };
    }
  }
  throw new FileError({ code: 'damaged' });
}

/** Returns the position of the first value in the ZIP64 extra field. */
function findZip64Values(record: Buffer, extraFieldsOffset: number): number {
  let offset = extraFieldsOffset;
  while (record.readUInt16LE(offset) !== ZIP64_FIELD_ID) {
    offset += 4 + record.readUInt16LE(offset + 2);
  }
  return offset + 4;
}

/** Parses the entry at the start of `bytes`. Throws if it is malformed. */
function parseEntry(bytes: Buffer): ZipEntry {
  if (bytes.readUInt32LE(0) !== ENTRY_SIGNATURE) {
    throw new RangeError('directory entry has no signature');
  }
  const nameEnd = ENTRY_HEADER_BYTES + bytes.readUInt16LE(28);
  const recordEnd = nameEnd + bytes.readUInt16LE(30) + bytes.readUInt16LE(32);
  let zip64ValueCount = 0;
  const [sizeBytes, storedBytes, localHeaderOffset] = [24, 20, 42].map(
    offset => {
      const value = bytes.readUInt32LE(offset);
      return value === ZIP64_MARKER
        ? bytes.readUIntLE(
            findZip64Values(bytes, nameEnd) + 8 * zip64ValueCount++,
            6,
          )
        : value;
    },
  );
  return {
    name: bytes
      .toString('utf8', ENTRY_HEADER_BYTES, nameEnd)
      .replace(/\\/g, '/'),
    isEncrypted: bytes.readUInt16LE(8) % 2 === 1,
    isCompressed: bytes.readUInt16LE(10) !== 0,
    checksum: bytes.readInt32LE(16),
    sizeBytes,
    storedBytes,
    localHeaderOffset,
    record: bytes.slice(0, recordEnd),
  };
}

/** Reads only the end of the archive, where its entries are listed. */
export async function readZipDirectory(
  source: ByteSource,
  maxEntryCount: number,
): Promise<ZipEntry[]> {
  function assertEntryCount(count: number): void {
    if (count > maxEntryCount) {
      throw new FileError({ code: 'too_many_entries', limit: maxEntryCount });
    }
  }

  const { entryCount, offset, length } = await readEndRecord(source);
  assertEntryCount(entryCount);
  if (length > MAX_DIRECTORY_BYTES) {
    throw new FileError({ code: 'damaged' });
  }

  const directory = await readRange(source, offset, length);
  const entries: ZipEntry[] = [];
  try {
    let recordOffset = 0;
    while (recordOffset < length) {
      const entry = parseEntry(directory.slice(recordOffset));
      entries.push(entry);
      recordOffset += entry.record.length;
    }
  } catch {
    throw new FileError({ code: 'damaged' });
  }
  // The end record's count can be false too.
  assertEntryCount(entries.length);
  return entries;
}
