import axios from 'axios';
import type { ApiClient } from '../../../../src/api/client';
import { fetchMissingRoadLegs } from '../../../../src/api/roadLegs';
import {
  assertSizeLimit,
  type ByteSource,
  createBlobSource,
} from '../../../../src/domain/files/byteSource';
import { addRoadLegs } from '../../../../src/domain/job/legs';
import {
  getJobFileName,
  JOB_FILE_EXTENSION,
  listMedia,
  MAX_JOB_FILE_MB,
} from '../../../../src/domain/jobFile/format';
import { renderStopsCsv } from '../../../../src/domain/jobFile/renderStopsCsv';
import type { ReportTemplate } from '../../../../src/domain/jobFile/report/types';
import { writeJobFile } from '../../../../src/domain/jobFile/writeJobFile';
import { computeSchedule } from '../../../../src/domain/schedule/computeSchedule';
import { type CompanyJob, decodeCompanyJob, getMediaUrl } from '../../api/jobs';
import { saveFile } from '../../saveFile';

export const EXPORT_FORMATS = ['csv', 'jobFile'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Omits the files that the phone has yet to upload. */
async function fetchMediaSources({
  job,
  memberId,
}: CompanyJob): Promise<Map<string, ByteSource>> {
  const sourcesByMediaId = new Map<string, ByteSource>();
  let totalBytes = 0;
  for (const item of listMedia(job).filter(({ remoteKey }) => remoteKey)) {
    const { data } = await axios.get<Blob>(getMediaUrl(memberId, item), {
      responseType: 'blob',
    });
    totalBytes += data.size;
    assertSizeLimit(totalBytes, MAX_JOB_FILE_MB);
    sourcesByMediaId.set(item.id, createBlobSource(data));
  }
  return sourcesByMediaId;
}

export async function downloadJob(
  client: ApiClient,
  jobPath: string,
  format: ExportFormat,
  reportTemplate: ReportTemplate,
): Promise<void> {
  const { data } = await client.post(`${jobPath}/export`);
  const companyJob = decodeCompanyJob(data);
  // Without the routing service, the missing legs use the straight-line estimate.
  const job = await fetchMissingRoadLegs(client, companyJob.job).then(
    roadLegs => addRoadLegs(companyJob.job, roadLegs),
    () => companyJob.job,
  );
  const fileName = getJobFileName(job);
  const now = new Date();
  if (format === 'csv') {
    const csv = renderStopsCsv(job, computeSchedule(job, now));
    saveFile(fileName.replace(JOB_FILE_EXTENSION, '.csv'), [csv]);
    return;
  }
  const parts: Uint8Array[] = [];
  await writeJobFile(job, {
    sourcesByMediaId: await fetchMediaSources(companyJob),
    reportTemplate,
    now,
    async appendBytes(bytes) {
      parts.push(bytes);
    },
  });
  saveFile(fileName, parts);
}
