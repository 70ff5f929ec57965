import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Icon, type IconDefinition, Text } from '../../../components/ui';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import type { SyncStatus } from '../../../hooks/useSyncStatus';
import { useFormatter } from '../../../i18n/FormatterContext';
import { type ColorName, spacing } from '../../../theme/tokens';

interface StatusSummary {
  icon: IconDefinition;
  color: ColorName;
  text: string;
}

function useStatusSummary(status: SyncStatus): StatusSummary {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const now = useCurrentMinute();
  const { isOnline, isSyncing, failure, lastSyncAt } = status;
  const count = status.changeCount + status.uploadCount;
  const waitingText = count > 0 && t('sync.status.changesWaiting', { count });

  if (!isOnline || failure) {
    const cause = t(
      isOnline ? 'sync.status.unreachable' : 'sync.status.offline',
    );
    return {
      icon: faCloud,
      color: 'warning',
      text: joinDetails([cause, waitingText]),
    };
  }
  if (isSyncing) {
    return { icon: faRotate, color: 'primary', text: t('sync.status.syncing') };
  }
  if (waitingText || lastSyncAt === null) {
    const text = waitingText || t('sync.status.neverSynced');
    return { icon: faCloudArrowUp, color: 'warning', text };
  }
  const text =
    differenceInMinutes(now, lastSyncAt) < 1
      ? t('sync.status.syncedJustNow')
      : t('sync.status.syncedAt', { time: formatInstant(lastSyncAt) });
  return { icon: faCircleCheck, color: 'success', text };
}

export function SyncStatusLabel({
  status,
}: {
  status: SyncStatus;
}): ReactElement {
  const { icon, color, text } = useStatusSummary(status);
  return (
    <View style={styles.label}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
