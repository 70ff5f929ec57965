import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeUnsentWork } from '../../../components/common/describeUnsentWork';
import { joinDetails } from '../../../components/common/joinDetails';
import { Banner, Button, Dialog } from '../../../components/ui';
import type { SyncStatus } from '../../../hooks/useSyncStatus';

interface UnlinkDialogProps {
  syncStatus: SyncStatus;
  onSyncNow: () => void;
  onUnlink: () => void;
  onClose: () => void;
}

export function UnlinkDialog({
  syncStatus,
  onSyncNow,
  onUnlink,
  onClose,
}: UnlinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const unsentText = describeUnsentWork(t, syncStatus);
  const message = joinDetails(
    [
      t('company.unlink.message'),
      !syncStatus.isOnline && t('company.unlink.offline'),
    ],
    '\n\n',
  );
  return (
    <Dialog
      isOpen
      title={t('company.unlink.title')}
      message={message}
      onClose={onClose}
    >
      {unsentText !== null && (
        <>
          <Banner
            tone="error"
            icon={faTriangleExclamation}
            title={unsentText}
            message={t('sync.unsent.warning')}
          />
          <Button
            label={t('sync.syncNow')}
            isLoading={syncStatus.isSyncing || syncStatus.isUploading}
            onPress={onSyncNow}
          />
        </>
      )}
      <Button
        tone="error"
        variant={unsentText ? 'tonal' : 'filled'}
        label={t(
          unsentText ? 'company.unlink.confirmUnsent' : 'company.unlink.label',
        )}
        onPress={onUnlink}
      />
      <Button
        tone="neutral"
        variant="tonal"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}
