import { useTranslation } from 'react-i18next';
import { joinDetails } from '../components/common/joinDetails';
import { showToast, useConfirm } from '../components/ui';
import type { Job } from '../domain/job/types';
import { useServices } from '../services/ServicesContext';
import { useSaveErrorToast } from './useSaveErrorToast';

/** The returned function asks first, and resolves with whether it deleted. */
export function useDeleteJob(): (
  job: Pick<Job, 'id' | 'name'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { jobs, unsentChanges } = useServices();
  const requestConfirmation = useConfirm();
  const showSaveError = useSaveErrorToast();

  return async function deleteJob({ id, name }) {
    try {
      const { changeCount, rejectedCount, uploadCount } =
        await unsentChanges.getUnsentWork(id);
      const unsentCount = changeCount + rejectedCount;
      const isConfirmed = await requestConfirmation({
        title: t('jobActions.delete.title', { name }),
        message: joinDetails(
          [
            t('jobActions.delete.message'),
            unsentCount > 0 &&
              t('jobActions.delete.unsentChanges', { count: unsentCount }),
            uploadCount > 0 &&
              t('jobActions.delete.unsentUploads', { count: uploadCount }),
          ],
          ' ',
        ),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await jobs.deleteJob(id);
        showToast({ message: t('jobActions.delete.deleted') });
      }
      return isConfirmed;
    } catch (error) {
      showSaveError(error);
      return false;
    }
  };
}
