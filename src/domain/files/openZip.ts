import CRC32 from 'crc-32';
import JSZip from 'jszip';
import {
  BYTES_PER_MB,
  type ByteSource,
  concatenateBytes,
  type ProgressOptions,
  readAllBytes,
} from './byteSource';
import { FileError, type FileProblem } from './FileError';
import { readZipDirectory } from './zipDirectory';

declare module 'jszip' {
  // Documented, but absent from the library's type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

export const MAX_ZIP_ENTRY_COUNT = 5000;

const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipReader {
  /** The names of the files, with `/` as the separator. */
  entryNames: string[];
  /** Inflates one entry, which must not be empty, and verifies its checksum. */
  readEntry(name: string, limitMb?: number): Promise<Uint8Array>;
}

async function loadEntries(
  bytes: Uint8Array,
): Promise<Map<string, JSZip.JSZipObject>> {
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new FileError({ code: 'damaged' });
  });
  const entriesByName = new Map<string, JSZip.JSZipObject>();
  for (const entry of zip.filter((_name, { dir }) => !dir)) {
    const name = (entry.unsafeOriginalName ?? entry.name).replace(/\\/g, '/');
    if (UNSAFE_NAME_PATTERN.test(name)) {
      throw new FileError({ code: 'unsafe_entry_name', name });
    }
    entriesByName.set(name, entry);
  }
  return entriesByName;
}

/** Stops inflating as soon as the output passes `maxBytes`. */
function inflateEntry(
  entry: JSZip.JSZipObject,
  maxBytes: number,
  sizeProblem: FileProblem,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', chunk => {
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) {
        stream.pause();
        reject(new FileError(sizeProblem));
      } else {
        chunks.push(chunk);
      }
    });
    stream.on('error', () => reject(new FileError({ code: 'damaged' })));
    stream.on('end', () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

/**
 * Opens an untrusted archive. `totalLimitMb` applies to the declared sizes
 * before the file is loaded, and to the actual sizes during inflation.
 */
export async function openZip(
  source: ByteSource,
  totalLimitMb: number,
  options?: ProgressOptions,
): Promise<ZipReader> {
  const totalSizeProblem: FileProblem = {
    code: 'too_large_uncompressed',
    limitMb: totalLimitMb,
  };
  let remainingBytes = totalLimitMb * BYTES_PER_MB;

  const directory = await readZipDirectory(source, MAX_ZIP_ENTRY_COUNT);
  const declaredBytes = directory.reduce(
    (sum, entry) => sum + entry.sizeBytes,
    0,
  );
  if (declaredBytes > remainingBytes) {
    throw new FileError(totalSizeProblem);
  }
  if (directory.some(entry => entry.isEncrypted)) {
    throw new FileError({ code: 'password_protected' });
  }
  const checksums = new Set(directory.map(entry => entry.checksum));
  const entriesByName = await loadEntries(await readAllBytes(source, options));
  const sizesByName = new Map<string, number>();

  return {
    entryNames: [...entriesByName.keys()],

    async readEntry(name, limitMb = totalLimitMb) {
      const entry = entriesByName.get(name);
      if (!entry) {
        throw new FileError({ code: 'missing_entry', name });
      }
      // An entry that is read again counts towards the total once.
      remainingBytes += sizesByName.get(name) ?? 0;
      const maxBytes = Math.min(limitMb * BYTES_PER_MB, remainingBytes);
      const bytes = await inflateEntry(
        entry,
        maxBytes,
        maxBytes === remainingBytes
          ? totalSizeProblem
          : { code: 'entry_too_large', name, limitMb },
      );
      remainingBytes -= bytes.length;
      sizesByName.set(name, bytes.length);
      // JSZip's own `checkCRC32` inflates every entry without a size limit.
      if (bytes.length === 0 || !checksums.has(CRC32.buf(bytes))) {
        throw new FileError({ code: 'damaged' });
      }
      return bytes;
    },
  };
}
