import { Buffer } from 'buffer';
import JSZip from 'jszip';
import {
  assertSizeLimit,
  type ByteSource,
  createMemorySource,
  type ProgressOptions,
  readAllBytes,
  throwIfAborted,
} from '../files/byteSource';
import { FileError } from '../files/FileError';
import { MAX_ZIP_ENTRY_COUNT } from '../files/openZip';
import { streamZip } from '../files/streamZip';
import type { Job, Media } from '../job/types';
import { computeSchedule } from '../schedule/computeSchedule';
import {
  assignEntryNames,
  filterMedia,
  listMedia,
  MANIFEST_ENTRY_NAME,
  MAX_JOB_FILE_MB,
} from './format';
import { renderManifest } from './renderManifest';
import { renderStopsCsv } from './renderStopsCsv';
import { renderReport } from './report/renderReport';
import type { ReportTemplate } from './report/types';

/** An upper bound for the two zip headers of one entry. */
const MAX_HEADER_BYTES = 160;

export interface WriteJobFileOptions extends ProgressOptions {
  /** Media that has no source is left out of the file. */
  sourcesByMediaId: ReadonlyMap<Media['id'], ByteSource>;
  reportTemplate: ReportTemplate;
  now: Date;
  /** Receives the archive in order. The next call waits for this one. */
  appendBytes(bytes: Uint8Array): Promise<void>;
}

function renderDocuments(
  job: Job,
  { reportTemplate, now }: WriteJobFileOptions,
): [name: string, bytes: Uint8Array][] {
  const schedule = computeSchedule(job, now);
  return [
    [MANIFEST_ENTRY_NAME, Buffer.from(renderManifest(job, schedule, now))],
    ['stops.csv', renderStopsCsv(job, schedule)],
    [
      'report.html',
      Buffer.from(renderReport(job, schedule, reportTemplate, now)),
    ],
  ];
}

/**
 * Writes a job file. It rejects with `FileError`, before it reads any media, if
 * the content is past a limit of the import.
 */
export async function writeJobFile(
  sourceJob: Job,
  options: WriteJobFileOptions,
): Promise<void> {
  const { sourcesByMediaId, now, appendBytes, onProgress, signal } = options;
  const job = assignEntryNames(
    filterMedia(sourceJob, ({ id }) => sourcesByMediaId.has(id)),
  );
  const entries = renderDocuments(job, options).map(([name, bytes]) => ({
    name,
    source: createMemorySource(bytes),
  }));
  for (const { id, localUri } of listMedia(job)) {
    const source = sourcesByMediaId.get(id);
    if (source) {
      entries.push({ name: localUri, source });
    }
  }
  const contentBytes = entries.reduce(
    (sum, { source }) => sum + source.sizeBytes,
    0,
  );
  assertSizeLimit(
    contentBytes + entries.length * MAX_HEADER_BYTES,
    MAX_JOB_FILE_MB,
  );
  if (entries.length > MAX_ZIP_ENTRY_COUNT) {
    throw new FileError({
      code: 'too_many_entries',
      limit: MAX_ZIP_ENTRY_COUNT,
    });
  }

  // Each byte is counted twice: when it is read, and when it is written.
  let processedBytes = 0;
  function reportProgress(byteCount: number): void {
    throwIfAborted(signal);
    processedBytes += byteCount;
    onProgress?.(Math.min(1, processedBytes / (2 * contentBytes)));
  }

  const zip = new JSZip();
  for (const { name, source } of entries) {
    const bytes = await readAllBytes(source, signal);
    zip.file(name, bytes, { date: now, createFolders: false });
    reportProgress(bytes.length);
  }

  await streamZip(zip, async bytes => {
    await appendBytes(bytes);
    reportProgress(bytes.length);
  });
}
