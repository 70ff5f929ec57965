import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { removeMedia } from '../../../domain/job/visitEdits';
import { useEditJob } from '../../../hooks/useEditJob';

/** The returned function confirms, and resolves with whether it deleted. */
export function useDeleteMedia(
  jobId: string,
): (item: Media) => Promise<boolean> {
  const { t } = useTranslation();
  const editJob = useEditJob(jobId);
  const requestConfirmation = useConfirm();

  return async item => {
    const isConfirmed = await requestConfirmation({
      title: t(`media.deleteTitle.${item.kind}`),
      message: t('media.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return (
      isConfirmed && (await editJob(job => removeMedia(job, item))) !== null
    );
  };
}
