import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../components/common/joinDetails';
import type { IconDefinition } from '../../components/ui';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import type { Tone } from '../../theme/tokens';

interface SyncSummary {
  icon: IconDefinition;
  tone: Tone;
  title: string;
}

function describeInterruption(
  t: TFunction,
  status: SyncStatus,
  canEdit: boolean,
): string | null {
  if (!canEdit) {
    return t('sync.status.paused');
  }
  if (!status.isOnline) {
    return t('sync.status.offline');
  }
  return status.failure && t('sync.status.unreachable');
}

export function summarizeSyncStatus(
  t: TFunction,
  status: SyncStatus,
  canEdit: boolean,
): SyncSummary {
  if (status.isSyncing) {
    return { icon: faRotate, tone: 'primary', title: t('sync.status.syncing') };
  }
  const count = status.changeCount;
  const warning = joinDetails(
    [
      describeInterruption(t, status, canEdit),
      count > 0 && t('sync.status.changesWaiting', { count }),
    ],
    '\n',
  );
  if (warning || status.lastSyncAt === null) {
    const title = warning || t('sync.status.neverSynced');
    return { icon: faCloudArrowUp, tone: 'warning', title };
  }
  const hasUnsentWork =
    status.uploadCount + status.rejectedCount + status.conflictCount > 0;
  const title = t(
    hasUnsentWork ? 'sync.status.connected' : 'sync.status.upToDate',
  );
  return { icon: faCircleCheck, tone: 'success', title };
}
