import {
  concatenateBytes,
  createMemorySource,
} from '../src/domain/files/byteSource';
import type { Job, Media } from '../src/domain/job/types';
import { addMedia, saveEntry } from '../src/domain/job/visitEdits';
import { listMedia } from '../src/domain/jobFile/format';
import type { ReportTemplate } from '../src/domain/jobFile/report/types';
import {
  writeJobFile,
  type WriteJobFileOptions,
} from '../src/domain/jobFile/writeJobFile';
import { createFormatter } from '../src/i18n/createFormatter';
import { createI18n } from '../src/i18n/createI18n';
import { createReportTemplate } from '../src/i18n/reportTemplate';
import { buildEntry, buildMedia } from './builders';
import { buildCityJob, recordVisits } from './cityJob';

export function createEnglishReportTemplate(): ReportTemplate {
  const i18n = createI18n('en');
  return createReportTemplate(
    i18n,
    createFormatter(i18n, { uses24HourClock: true, distanceUnit: 'km' }),
  );
}

/** Returns file content that is particular to the media item. */
export function buildMediaBytes({ id }: Media): Uint8Array {
  return Uint8Array.from(id, character => character.charCodeAt(0));
}

export async function buildJobFile(
  job: Job,
  options?: Partial<WriteJobFileOptions>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeJobFile(job, {
    sourcesByMediaId: new Map(
      listMedia(job).map(item => [
        item.id,
        createMemorySource(buildMediaBytes(item)),
      ]),
    ),
    reportTemplate: createEnglishReportTemplate(),
    now: new Date('2027-01-09T10:00:00.000Z'),
    async appendBytes(bytes) {
      chunks.push(bytes);
    },
    ...options,
  });
  return concatenateBytes(chunks);
}

/** Returns the city job, half done, with three photos and a voice clip. */
export function buildVisitedJob(): Job {
  const job = recordVisits(buildCityJob(), ['done', 'done', 'failed']);
  const [firstId, secondId] = job.stops.map(stop => stop.id);
  const media = [
    buildMedia({ stopId: firstId }),
    buildMedia({ stopId: secondId }),
    buildMedia({ stopId: secondId }),
    buildMedia({
      stopId: secondId,
      kind: 'voice',
      createdAt: '2027-01-08T07:10:00.000Z',
    }),
  ];
  const note = 'Checked both extinguishers.\nRing at the side door.';
  return saveEntry(
    media.reduce(addMedia, job),
    buildEntry({ stopId: secondId, note }),
  );
}
