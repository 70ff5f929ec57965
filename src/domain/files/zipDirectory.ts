// JSZip exposes no sizes or checksums, and needs the whole archive in memory.
// Reading the central directory here lets a limit apply before the file loads.
// The offsets are those of PKWARE's APPNOTE, sections 4.3.12 and 4.3.16.
import { type ByteSource, CHUNK_BYTES } from './byteSource';
import { FileError } from './FileError';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = 8 * CHUNK_BYTES;
/** Marks a size that is stored in a ZIP64 extra field. */
const ZIP64_SIZE = 0xffffffff;

export interface ZipDirectoryEntry {
  checksum: number;
  /** As declared, so possibly false; 0 for a ZIP64 entry. */
  sizeBytes: number;
  isEncrypted: boolean;
}

async function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readEndRecord(
  source: ByteSource,
): Promise<{ entryCount: number; offset: number; length: number }> {
  const tailBytes = Math.min(
    source.sizeBytes,
    END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readView(source, source.sizeBytes - tailBytes, tailBytes);
  for (let index = tailBytes - END_RECORD_BYTES; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_RECORD_SIGNATURE) {
      return {
        entryCount: tail.getUint16(index + 10, true),
        length: tail.getUint32(index + 12, true),
        offset: tail.getUint32(index + 16, true),
      };
    }
  }
  throw new FileError({ code: 'damaged' });
}

/** Reads only the end of the archive, where its entries are listed. */
export async function readZipDirectory(
  source: ByteSource,
  maxEntryCount: number,
): Promise<ZipDirectoryEntry[]> {
  function assertEntryCount(count: number): void {
    if (count > maxEntryCount) {
      throw new FileError({ code: 'too_many_entries', limit: maxEntryCount });
    }
  }

  const { entryCount, offset, length } = await readEndRecord(source);
  assertEntryCount(entryCount);
  if (length > MAX_DIRECTORY_BYTES || offset + length > source.sizeBytes) {
    throw new FileError({ code: 'damaged' });
  }

  const directory = await readView(source, offset, length);
  const entries: ZipDirectoryEntry[] = [];
  let index = 0;
  while (index + ENTRY_HEADER_BYTES <= length) {
    if (directory.getUint32(index, true) !== ENTRY_SIGNATURE) {
      throw new FileError({ code: 'damaged' });
    }
    const sizeBytes = directory.getUint32(index + 24, true);
    entries.push({
      isEncrypted: directory.getUint16(index + 8, true) % 2 === 1,
      checksum: directory.getInt32(index + 16, true),
      sizeBytes: sizeBytes === ZIP64_SIZE ? 0 : sizeBytes,
    });
    const nameBytes = directory.getUint16(index + 28, true);
    const extraFieldBytes = directory.getUint16(index + 30, true);
    const commentBytes = directory.getUint16(index + 32, true);
    index += ENTRY_HEADER_BYTES + nameBytes + extraFieldBytes + commentBytes;
  }
  // The end record's count can be false too.
  assertEntryCount(entries.length);
  return entries;
}
