import { BYTES_PER_MB, type ByteSource } from './byteSource';
import { FileError } from './FileError';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntry';

export const MAX_ZIP_ENTRY_COUNT = 5000;

const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

interface ZipReader {
  entryNames: string[];
  readEntry(name: string, limitMb?: number): Promise<Uint8Array>;
}

/** Checks an untrusted archive by its directory, and reads no entry yet. */
export async function openZip(
  source: ByteSource,
  totalLimitMb: number,
): Promise<ZipReader> {
  const entries = await readZipDirectory(source, MAX_ZIP_ENTRY_COUNT);
  let totalBytes = 0;
  for (const { name, isEncrypted, sizeBytes, storedBytes } of entries) {
    if (isEncrypted) {
      throw new FileError({ code: 'password_protected' });
    }
    if (UNSAFE_NAME_PATTERN.test(name)) {
      throw new FileError({ code: 'unsafe_entry_name', name });
    }
    totalBytes += Math.max(sizeBytes, storedBytes);
  }
  if (totalBytes > totalLimitMb * BYTES_PER_MB) {
    throw new FileError({
      code: 'too_large_uncompressed',
      limitMb: totalLimitMb,
    });
  }

  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  return {
    entryNames: [...entriesByName.keys()],

    async readEntry(name, limitMb = totalLimitMb) {
      const entry = entriesByName.get(name);
      if (!entry) {
        throw new FileError({ code: 'missing_entry', name });
      }
      if (entry.sizeBytes > limitMb * BYTES_PER_MB) {
        throw new FileError({ code: 'entry_too_large', name, limitMb });
      }
      return readZipEntry(source, entry);
    },
  };
}
