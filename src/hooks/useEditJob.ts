import { useCallback } from 'react';
import type { Job, JobEdit } from '../domain/job/types';
import { useServices } from '../services/ServicesContext';
import { useSaveErrorToast } from './useSaveErrorToast';

/** Resolves with the saved job, or with null after showing the failure. */
type EditJob = (edit: JobEdit) => Promise<Job | null>;

export function useEditJob(jobId: string): EditJob {
  const { jobs } = useServices();
  const showSaveError = useSaveErrorToast();
  return useCallback(
    async edit => {
      try {
        return await jobs.editJob(jobId, edit);
      } catch (error) {
        showSaveError(error);
        return null;
      }
    },
    [jobs, jobId, showSaveError],
  );
}
