import { Buffer } from 'buffer';
import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { type ByteSource, concatenateBytes } from './byteSource';
import { FileError } from './FileError';
import {
  END_RECORD_BYTES,
  END_RECORD_SIGNATURE,
  readRange,
  type ZipEntry,
} from './zipDirectory';

declare module 'jszip' {
  // Documented, but absent from the library's type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const LOCAL_HEADER_BYTES = 30;

/** Returns an archive of this one entry, which JSZip can load. */
function wrapEntry(entry: ZipEntry, localRecord: Uint8Array): Uint8Array {
  const directory = Buffer.from(entry.record);
  directory.writeUInt32LE(0, 42);
  const endRecord = Buffer.alloc(END_RECORD_BYTES);
  endRecord.writeUInt32LE(END_RECORD_SIGNATURE, 0);
  endRecord.writeUInt16LE(1, 10);
  endRecord.writeUInt32LE(directory.length, 12);
  endRecord.writeUInt32LE(localRecord.length, 16);
  return concatenateBytes([localRecord, directory, endRecord]);
}

/** Rejects as soon as the output passes the entry's declared size. */
async function inflateEntry(
  entry: ZipEntry,
  localRecord: Uint8Array,
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(wrapEntry(entry, localRecord));
  const stream = Object.values(zip.files)[0].internalStream('uint8array');
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    stream.on('data', chunk => {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) {
        stream.pause();
        reject(new RangeError(`entry exceeds ${entry.sizeBytes} bytes`));
      } else {
        chunks.push(chunk);
      }
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

/** Reads one entry in chunks, and verifies its size and checksum. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const { localHeaderOffset, storedBytes } = entry;
  const header = await readRange(source, localHeaderOffset, LOCAL_HEADER_BYTES);
  const dataOffset =
    LOCAL_HEADER_BYTES + header.readUInt16LE(26) + header.readUInt16LE(28);
  const localRecord = await readRange(
    source,
    localHeaderOffset,
    dataOffset + storedBytes,
  );
  const bytes = entry.isCompressed
    ? await inflateEntry(entry, localRecord).catch(() => null)
    : new Uint8Array(localRecord.buffer, dataOffset);
  if (
    bytes?.length !== entry.sizeBytes ||
    CRC32.buf(bytes) !== entry.checksum
  ) {
    throw new FileError({ code: 'damaged' });
  }
  return bytes;
}
