import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type SheetAction, showToast, useConfirm } from '../components/ui';
import { selectStopsToCopy } from '../domain/job/copyJob';
import { archiveJob, restoreJob } from '../domain/job/jobEdits';
import type { Job } from '../domain/job/types';
import { canReturnJob } from '../domain/sync/returnJob';
import type { MainNavigation } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { useDeleteJob } from './useDeleteJob';
import { usePermissions } from './usePermissions';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useUndoableEdit } from './useUndoableEdit';

/** Returns the actions of a job's menu that the company's rules allow. */
export function useJobActions(job: Job): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const { jobs } = useServices();
  const { canEdit, canExport, canShare } = usePermissions();
  const requestConfirmation = useConfirm();
  const showSaveError = useSaveErrorToast();
  const deleteJob = useDeleteJob();
  const applyUndoableEdit = useUndoableEdit(job.id);

  const jobId = job.id;
  const isArchived = job.state === 'archived';
  const canCarryOver =
    job.stops.some(stop => stop.status !== 'pending') &&
    selectStopsToCopy(job, 'unfinished').length > 0;

  function moveJobToArchive(): Promise<boolean> {
    return applyUndoableEdit({
      applyEdit: archiveJob,
      revertEdit: restoreJob,
      message: t('jobActions.archive.done'),
    });
  }

  async function returnJob(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('jobActions.return.title', { name: job.name }),
      message: t('jobActions.return.message'),
      confirmLabel: t('jobActions.return.label'),
    });
    if (isConfirmed) {
      await jobs.returnJob(jobId);
      showToast({ message: t('jobActions.return.done') });
    }
    return isConfirmed;
  }

  function closeJobAfter(removal: Promise<boolean>): void {
    removal.then(isRemoved => {
      if (isRemoved) {
        navigation.navigate('Tabs', undefined, { pop: true });
      }
    }, showSaveError);
  }

  const actions: (SheetAction | false)[] = [
    canEdit && {
      label: t('jobActions.copy.all'),
      icon: faClone,
      onPress: () => navigation.navigate('CopyJob', { jobId, stops: 'all' }),
    },
    canEdit &&
      canCarryOver && {
        label: t('jobActions.copy.unfinished'),
        icon: faCalendarPlus,
        onPress: () =>
          navigation.navigate('CopyJob', { jobId, stops: 'unfinished' }),
      },
    canShare &&
      !isArchived && {
        label: t('jobActions.share.title'),
        icon: faUserGroup,
        onPress: () => navigation.navigate('ShareJob', { jobId }),
      },
    canExport && {
      label: t('jobFile.export.title'),
      icon: faFileExport,
      onPress: () => navigation.navigate('Export', { jobId }),
    },
    canEdit &&
      canReturnJob(job) && {
        label: t('jobActions.return.label'),
        icon: faRotateLeft,
        onPress: () => closeJobAfter(returnJob()),
      },
    canEdit &&
      !isArchived && {
        label: t('jobActions.archive.label'),
        icon: faBoxArchive,
        onPress: () => closeJobAfter(moveJobToArchive()),
      },
    canEdit && {
      label: t('common.delete'),
      icon: faTrash,
      isDestructive: true,
      onPress: () => closeJobAfter(deleteJob(job)),
    },
  ];
  return actions.filter(action => action !== false);
}
