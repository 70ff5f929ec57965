import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { addRoadLegs, collectRoadLegs } from '../domain/job/legs';
import type { Job, JobEdit } from '../domain/job/types';
import { useEditJob } from './useEditJob';

interface UndoableEdit {
  applyEdit: JobEdit;
  /** Reverts this edit alone, because `job` can hold later edits too. */
  revertEdit: (job: Job, previousJob: Job) => Job;
  message: string;
  tone?: 'success' | 'primary';
}

/** The returned function resolves with whether the edit was saved. */
export function useUndoableEdit(
  jobId: string,
): (edit: UndoableEdit) => Promise<boolean> {
  const { t } = useTranslation();
  const editJob = useEditJob(jobId);

  return async ({ applyEdit, revertEdit, message, tone = 'primary' }) => {
    let previousJob: Job;
    const savedJob = await editJob(job => {
      previousJob = job;
      return applyEdit(job);
    });
    // Road legs that the edit discarded cannot be fetched again offline.
    const undoEdit: JobEdit = job =>
      addRoadLegs(revertEdit(job, previousJob), collectRoadLegs(previousJob));
    if (savedJob) {
      showToast({
        tone,
        message,
        action: { label: t('common.undo'), onPress: () => editJob(undoEdit) },
      });
    }
    return savedJob !== null;
  };
}
