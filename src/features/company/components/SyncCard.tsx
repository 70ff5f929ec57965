import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, ListCard, ListRow } from '../../../components/ui';
import type { SyncStatus } from '../../../hooks/useSyncStatus';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { summarizeSyncStatus } from '../summarizeSyncStatus';

export interface SyncCardProps {
  syncStatus: SyncStatus;
  canEdit: boolean;
  actions: {
    syncNow: () => void;
    openRejectedChanges: () => void;
    openJobs: () => void;
  };
}

function getUploadPhase(status: SyncStatus): 'wifi' | 'sending' | 'queued' {
  if (status.isWaitingForWifi) {
    return 'wifi';
  }
  return status.isUploading ? 'sending' : 'queued';
}

export function SyncCard({
  syncStatus,
  canEdit,
  actions,
}: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { icon, tone, title } = summarizeSyncStatus(t, syncStatus, canEdit);
  const { lastSyncAt, uploadCount, rejectedCount, conflictCount } = syncStatus;
  return (
    <ListCard>
      <View style={styles.summary}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          isTitleStrong
          subtitle={
            lastSyncAt
              ? t('sync.lastSync', { time: formatInstant(lastSyncAt) })
              : undefined
          }
          style={styles.status}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t('sync.syncNow')}
          isLoading={syncStatus.isSyncing}
          onPress={actions.syncNow}
          style={styles.button}
        />
      </View>
      {uploadCount > 0 && (
        <ListRow
          leading={<IconTile icon={faImages} tone="warning" />}
          title={t('sync.uploads.waiting', { count: uploadCount })}
          subtitle={t(`sync.uploads.${getUploadPhase(syncStatus)}`)}
        />
      )}
      {conflictCount > 0 && (
        <ListRow
          leading={<IconTile icon={faCodeCompare} tone="warning" />}
          title={t('sync.conflicts.title', { count: conflictCount })}
          subtitle={t('sync.conflicts.hint')}
          onPress={() => actions.openJobs()}
        />
      )}
      {rejectedCount > 0 && (
        <ListRow
          leading={<IconTile icon={faCircleExclamation} tone="error" />}
          title={t('sync.rejectedBanner.title', { count: rejectedCount })}
          subtitle={t('sync.rejected.hint')}
          onPress={() => actions.openRejectedChanges()}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The button grows only when it has wrapped onto its own line.
  status: { flexGrow: 100, flexBasis: 180 },
  button: { flexGrow: 1, marginVertical: 10 },
});
