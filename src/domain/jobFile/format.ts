import { MEDIA_FORMATS } from '../job/factories';
import type { Job, Media } from '../job/types';
import { truncateText } from '../text';

export const JOB_FILE_EXTENSION = '.route-job';
export const JOB_FILE_MIME_TYPE = 'application/vnd.siteround.route-job+zip';
export const SCHEMA_VERSION = 1;
export const MAX_JOB_FILE_MB = 200;
export const MANIFEST_ENTRY_NAME = 'job.json';

/** The characters that Windows, Android or a file URL do not accept in a name. */
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*#%]|[^ -~\u00a1-\uffff]/g;

/** 58 code points of 4 bytes, the date and the extension fit in 255 bytes. */
const MAX_NAME_LENGTH = 58;

export function getJobFileName({
  name,
  date,
}: Pick<Job, 'name' | 'date'>): string {
  const safeName = truncateText(name, MAX_NAME_LENGTH).replace(
    RESERVED_CHARACTER_PATTERN,
    ' ',
  );
  const baseName = `${date} ${safeName}`.replace(/[ .]+/g, ' ').trim();
  return `${baseName}${JOB_FILE_EXTENSION}`;
}

/** A PC renames a job file to .zip to open it, and a messenger may append that. */
export function isJobFileName(name: string): boolean {
  return /\.route-job\b|\.zip$/i.test(name);
}

export function listMedia(job: Job): Media[] {
  return job.stops.flatMap(stop => stop.media);
}

export function filterMedia(job: Job, isKept: (item: Media) => boolean): Job {
  const stops = job.stops.map(stop => ({
    ...stop,
    media: stop.media.filter(isKept),
  }));
  return { ...job, stops };
}

/** Sets each `localUri` to the entry name, such as `media/stop-003-1.jpg`. */
export function assignEntryNames(job: Job): Job {
  const stops = job.stops.map((stop, stopIndex) => {
    const stopNumber = String(stopIndex + 1).padStart(3, '0');
    const media = stop.media.map((item, index) => {
      const { extension } = MEDIA_FORMATS[item.kind];
      const localUri = `media/stop-${stopNumber}-${index + 1}.${extension}`;
      return { ...item, localUri };
    });
    return { ...stop, media };
  });
  return { ...job, stops };
}
