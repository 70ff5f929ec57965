import { type ReactElement, useState } from 'react';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useUnlinkDevice } from '../../../hooks/useUnlinkDevice';
import type { TabScreenProps } from '../../../navigation/types';
import { useAppStore } from '../../../services/ServicesContext';
import { UnlinkDialog } from '../components/UnlinkDialog';
import { useSyncNow } from '../hooks/useSyncNow';
import { CompanyScreenView } from './CompanyScreen.view';

export function CompanyScreen({
  navigation,
}: TabScreenProps<'Company'>): ReactElement | null {
  const company = useAppStore(state => state.company);
  const member = useAppStore(state => state.member);
  const { canEdit } = usePermissions();
  const syncStatus = useSyncStatus();
  const syncNow = useSyncNow();
  const unlinkDevice = useUnlinkDevice();
  const [isUnlinkDialogOpen, setIsUnlinkDialogOpen] = useState(false);

  if (!company || !member) {
    return null;
  }
  return (
    <>
      <CompanyScreenView
        company={company}
        member={member}
        canEdit={canEdit}
        syncStatus={syncStatus}
        actions={{
          syncNow,
          openJobs: () => navigation.navigate('Jobs'),
          openRejectedChanges: () => navigation.navigate('RejectedChanges'),
          openSettings: () => navigation.navigate('Settings'),
          openUnlinkDialog: () => setIsUnlinkDialogOpen(true),
        }}
      />
      {isUnlinkDialogOpen && (
        <UnlinkDialog
          syncStatus={syncStatus}
          onSyncNow={syncNow}
          onUnlink={unlinkDevice}
          onClose={() => setIsUnlinkDialogOpen(false)}
        />
      )}
    </>
  );
}
