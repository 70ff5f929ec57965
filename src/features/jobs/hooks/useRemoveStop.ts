import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import { addStops, removeStop } from '../../../domain/job/stopEdits';
import { getStop } from '../../../domain/job/stopQueries';
import type { Job, Stop } from '../../../domain/job/types';
import { useEditJob } from '../../../hooks/useEditJob';
import { useUndoableEdit } from '../../../hooks/useUndoableEdit';

/** The returned function resolves with whether the stop was removed. */
export function useRemoveStop(jobId: string): (stop: Stop) => Promise<boolean> {
  const { t } = useTranslation();
  const editJob = useEditJob(jobId);
  const applyUndoableEdit = useUndoableEdit(jobId);
  const requestConfirmation = useConfirm();

  return async ({ id, seq, media, place: { label: name } }) => {
    const applyEdit = (job: Job): Job => removeStop(job, id);
    if (media.length === 0) {
      return applyUndoableEdit({
        applyEdit,
        revertEdit: (job, previousJob) =>
          addStops(job, [getStop(previousJob, id)], seq),
        message: t('jobEditor.remove.done', { name }),
      });
    }
    // Media files are deleted with the stop, so there is no Undo.
    const isConfirmed = await requestConfirmation({
      title: t('jobEditor.remove.title', { name }),
      message: t('jobEditor.remove.mediaWarning'),
      confirmLabel: t('jobEditor.remove.label'),
      isDestructive: true,
    });
    return isConfirmed && (await editJob(applyEdit)) !== null;
  };
}
