import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { throwIfAborted } from '../../../domain/files/byteSource';
import type { Job, Media } from '../../../domain/job/types';
import {
  getJobFileName,
  JOB_FILE_MIME_TYPE,
} from '../../../domain/jobFile/format';
import { writeJobFile } from '../../../domain/jobFile/writeJobFile';
import { useFormatter } from '../../../i18n/FormatterContext';
import { createReportTemplate } from '../../../i18n/reportTemplate';
import {
  appendInChunks,
  shareTemporaryFile,
} from '../../../platform/storedFiles';
import { useServices } from '../../../services/ServicesContext';
import { downloadMissingMedia, openLocalMedia } from '../collectMedia';

export type ExportState =
  | { step: 'idle' }
  | { step: 'downloading' | 'writing'; fraction: number }
  | { step: 'incomplete'; missingMedia: Media[] }
  | { step: 'failed'; error: unknown };

interface JobExport {
  state: ExportState;
  /** Stops at the `incomplete` step if a file of `media` is unavailable. */
  exportJob(job: Job, media: Media[]): Promise<void>;
  cancelExport(): void;
}

export function useJobExport(): JobExport {
  const services = useServices();
  const { platform } = services;
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runExport(
    job: Job,
    media: Media[],
    signal: AbortSignal,
  ): Promise<ExportState> {
    await downloadMissingMedia(services, media, {
      signal,
      onProgress: fraction => setState({ step: 'downloading', fraction }),
    });
    const sourcesByMediaId = await openLocalMedia(services, media);
    throwIfAborted(signal);
    const missingMedia = media.filter(({ id }) => !sourcesByMediaId.has(id));
    if (missingMedia.length > 0) {
      return { step: 'incomplete', missingMedia };
    }
    setState({ step: 'writing', fraction: 0 });
    await shareTemporaryFile(
      platform,
      { name: getJobFileName(job), mimeType: JOB_FILE_MIME_TYPE },
      path =>
        writeJobFile(job, {
          sourcesByMediaId,
          signal,
          now: new Date(),
          reportTemplate: createReportTemplate(i18n, formatter),
          appendBytes: bytes => appendInChunks(platform.files, path, bytes),
          onProgress: fraction => setState({ step: 'writing', fraction }),
        }),
    );
    return { step: 'idle' };
  }

  return {
    state,

    async exportJob(job, media) {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const finalState = await runExport(job, media, signal).catch(
        (error): ExportState => ({ step: 'failed', error }),
      );
      if (!signal.aborted) {
        setState(finalState);
      }
    },

    cancelExport() {
      abortControllerRef.current?.abort();
      setState({ step: 'idle' });
    },
  };
}
