import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components/ui';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { useRejectedChanges } from '../../../hooks/useUnsentChanges';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { RejectedChangesScreenView } from './RejectedChangesScreen.view';

export function RejectedChangesScreen({
  navigation,
}: MainScreenProps<'RejectedChanges'>): ReactElement {
  const { t } = useTranslation();
  const { unsentChanges } = useServices();
  const { canEdit } = usePermissions();
  const { data: changes = [], status, refetch } = useRejectedChanges();
  const requestConfirmation = useConfirm();
  const showSaveError = useSaveErrorToast();

  async function retryChange(changeId: string): Promise<void> {
    await unsentChanges.retryRejectedChange(changeId);
    showToast({ tone: 'primary', message: t('sync.rejected.queued') });
  }

  async function discardChange(changeId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.rejected.discardTitle'),
      message: t('sync.rejected.discardMessage'),
      confirmLabel: t('sync.rejected.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unsentChanges.discardRejectedChange(changeId);
    }
  }

  return (
    <RejectedChangesScreenView
      status={status}
      changes={changes}
      canEdit={canEdit}
      actions={{
        retryChange: changeId => retryChange(changeId).catch(showSaveError),
        discardChange: changeId => discardChange(changeId).catch(showSaveError),
        refetchChanges: refetch,
        goBack: navigation.goBack,
      }}
    />
  );
}
