import {
  assertSizeLimit,
  BYTES_PER_MB,
  type ByteSource,
} from '../files/byteSource';
import { decodeText } from '../files/decodeText';
import { FileError } from '../files/FileError';
import { openZip } from '../files/openZip';
import { MAX_MEDIA_BYTES } from '../job/limits';
import type { Job, Media } from '../job/types';
import { MANIFEST_ENTRY_NAME, MAX_JOB_FILE_MB } from './format';
import { parseManifest } from './parseManifest';

const MAX_ENTRY_MB = MAX_MEDIA_BYTES / BYTES_PER_MB;

export interface JobFileReader {
  /** A new shared job. Its media files exist only in the archive so far. */
  job: Job;
  /** Rejects with `FileError` if the entry is damaged or too large. */
  readMedia(item: Media): Promise<Uint8Array>;
}

/** Zipping an extracted job file again often adds an enclosing directory. */
function findRootPrefix(entryNames: string[]): string {
  const [manifestName = MANIFEST_ENTRY_NAME] = entryNames
    .filter(name => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`))
    .sort((a, b) => a.length - b.length);
  return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Validates a job file and writes nothing. Rejects with `FileError`. */
export async function openJobFile(
  source: ByteSource,
  now: Date,
): Promise<JobFileReader> {
  assertSizeLimit(source.sizeBytes, MAX_JOB_FILE_MB);
  const zip = await openZip(source, MAX_JOB_FILE_MB);
  const rootPrefix = findRootPrefix(zip.entryNames);
  const manifestBytes = await zip.readEntry(
    rootPrefix + MANIFEST_ENTRY_NAME,
    MAX_ENTRY_MB,
  );
  const { job, entryNamesByMediaId } = parseManifest(
    decodeText(manifestBytes),
    now,
  );

  // Each entry is used once, or a small file could fill the disk with copies.
  const unusedNames = new Set(zip.entryNames);
  for (const name of entryNamesByMediaId.values()) {
    if (!unusedNames.delete(rootPrefix + name)) {
      throw new FileError({ code: 'missing_entry', name });
    }
  }
  return {
    job,
    readMedia: ({ id }) =>
      zip.readEntry(rootPrefix + entryNamesByMediaId.get(id), MAX_ENTRY_MB),
  };
}
