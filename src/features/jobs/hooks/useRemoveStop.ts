import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import { addStops, removeStop } from '../../../domain/job/stopEdits';
import { getStop } from '../../../domain/job/stopQueries';
import type { Job, Stop } from '../../../domain/job/types';
import { useEditJob } from '../../../hooks/useEditJob';
import { usePermissions } from '../../../hooks/usePermissions';
import { useUndoableEdit } from '../../../hooks/useUndoableEdit';

/** The returned function resolves with whether the stop was removed. */
export function useRemoveStop({
  id: jobId,
  stops,
}: Job): (stop: Stop) => Promise<boolean> {
  const { t } = useTranslation();
  const editJob = useEditJob(jobId);
  const applyUndoableEdit = useUndoableEdit(jobId);
  const requestConfirmation = useConfirm();
  const { maxStopsPerJob } = usePermissions();

  return async ({ id, seq, media, place: { label: name } }) => {
    const applyEdit = (job: Job): Job => removeStop(job, id);
    // Undo cannot restore deleted media files, or add a stop above the limit.
    if (media.length === 0 && stops.length <= maxStopsPerJob) {
      return applyUndoableEdit({
        applyEdit,
        revertEdit: (job, previousJob) =>
          addStops(job, [getStop(previousJob, id)], seq),
        message: t('jobEditor.remove.done', { name }),
      });
    }
    const isConfirmed = await requestConfirmation({
      title: t('jobEditor.remove.title', { name }),
      message: t('jobEditor.remove.warning'),
      confirmLabel: t('jobEditor.remove.label'),
      isDestructive: true,
    });
    return isConfirmed && (await editJob(applyEdit)) !== null;
  };
}
