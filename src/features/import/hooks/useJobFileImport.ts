import { useEffect, useMemo, useState } from 'react';
import { FileError } from '../../../domain/files/FileError';
import {
  type LimitedJob,
  limitJobToScope,
} from '../../../domain/jobFile/limitToScope';
import {
  type JobFileReader,
  openJobFile,
} from '../../../domain/jobFile/readJobFile';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { openStoredFile } from '../../../platform/storedFiles';
import { useServices } from '../../../services/ServicesContext';
import { saveImportedJob } from '../saveImportedJob';

export interface JobFileImportState {
  /** Null until the file has been read and validated. */
  content: LimitedJob | null;
  /** The progress of saving; null while it does not run. */
  fraction: number | null;
  error: Error | null;
}

interface JobFileImport extends JobFileImportState {
  /** Resolves with the id of the new job, or with null if it was not saved. */
  saveJob(): Promise<string | null>;
}

/** Reads the job file at `path`. Closing the screen cancels the running work. */
export function useJobFileImport(path: string): JobFileImport {
  const {
    jobs,
    media: { storeFile },
    platform: { files },
  } = useServices();
  const permissions = usePermissions();
  const showSaveError = useSaveErrorToast();
  const [openedFile, setOpenedFile] = useState<{
    reader: JobFileReader;
    signal: AbortSignal;
  } | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    openStoredFile(files, path)
      .then(source => openJobFile(source, new Date()))
      .then(reader => setOpenedFile({ reader, signal }))
      .catch(readError => signal.aborted || setError(readError));
    return () => abortController.abort();
  }, [files, path]);

  const content = useMemo(
    () => openedFile && limitJobToScope(openedFile.reader.job, permissions),
    [openedFile, permissions],
  );

  async function saveJob(): Promise<string | null> {
    if (!openedFile || !content) {
      return null;
    }
    const { reader, signal } = openedFile;
    setFraction(0);
    try {
      await saveImportedJob(
        { ...reader, job: content.job },
        {
          files,
          storeFile,
          addJob: jobs.addJob,
          signal,
          onProgress: setFraction,
        },
      );
      return content.job.id;
    } catch (saveError) {
      if (saveError instanceof FileError) {
        setError(saveError);
      } else if (!signal.aborted) {
        showSaveError(saveError);
      }
      setFraction(null);
      return null;
    }
  }

  return { content, fraction, error, saveJob };
}
