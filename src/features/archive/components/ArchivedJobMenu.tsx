import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
  type SheetProps,
} from '../../../components/ui';
import type { JobSummary } from '../../../domain/job/types';
import { usePermissions } from '../../../hooks/usePermissions';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { ArchiveActions } from '../types';

interface ArchivedJobMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  job: JobSummary;
  actions: ArchiveActions;
}

export function ArchivedJobMenu({
  job,
  actions,
  ...sheetProps
}: ArchivedJobMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { canEdit, canExport } = usePermissions();
  const sheetActions: (SheetAction | false)[] = [
    {
      icon: faEye,
      label: t('archive.view'),
      onPress: () => actions.viewJob(job),
    },
    canEdit && {
      icon: faBoxOpen,
      label: t('archive.restore'),
      description: t('archive.restoreHint'),
      onPress: () => actions.restoreJob(job),
    },
    canExport && {
      icon: faFileExport,
      label: t('jobFile.export.title'),
      description: t('archive.exportHint'),
      onPress: () => actions.exportJob(job),
    },
    canEdit && {
      icon: faTrash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => actions.deleteJob(job),
    },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title={job.name}
      subtitle={
        canEdit ? formatDate(job.date) : t('stopImport.locked.readOnly')
      }
      actions={sheetActions.filter(action => action !== false)}
    />
  );
}
