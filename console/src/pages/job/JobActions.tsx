import { faShare } from '@fortawesome/free-solid-svg-icons/faShare';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { type CompanyJob, useDeleteJob } from '../../api/jobs';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ReassignDialog } from '../../components/job/ReassignDialog';
import { listReassignableStops } from '../../components/job/stopLists';
import { useJobPermissions } from '../../hooks/useJobPermissions';
import { useToast } from '../../hooks/useToast';
import { DownloadMenu } from './DownloadMenu';

export function JobActions({
  companyJob,
}: {
  companyJob: CompanyJob;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const toast = useToast();
  const { canEdit, canExport } = useJobPermissions();
  const [dialog, setDialog] = useState<'reassign' | 'delete' | null>(null);
  const { job, path, memberName } = companyJob;
  const deleteMutation = useDeleteJob(path, () => {
    toast.showSuccess(t('job.delete.done'));
    void navigate(`/board?date=${job.date}`, { replace: true });
  });
  if (!canEdit) {
    return null;
  }

  return (
    <>
      <IconButton
        icon={faTrash}
        label={t('job.delete.action')}
        onClick={() => setDialog('delete')}
      />
      {canExport && <DownloadMenu jobPath={path} />}
      {listReassignableStops(job).length > 0 && (
        <Button
          leftSection={<FontAwesomeIcon icon={faShare} />}
          onClick={() => setDialog('reassign')}
        >
          {t('job.reassign.action')}
        </Button>
      )}
      {dialog === 'reassign' && (
        <ReassignDialog
          companyJob={companyJob}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('job.delete.title', { name: job.name })}
          message={t('job.delete.message', { name: memberName })}
          confirmLabel={t('common.delete')}
          mutation={deleteMutation}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
