import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { UNREACHABLE } from '../../../api/client';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { type AppState, selectPermissions } from '../../../store/appStore';

function describeSyncFailure(t: TFunction, state: AppState): string {
  if (!state.isOnline) {
    return t('sync.result.offline');
  }
  if (state.syncFailure?.code === UNREACHABLE) {
    return t('common.errors.unreachable');
  }
  if (state.syncFailure?.code === 'storage_full') {
    return t('common.errors.storageFull');
  }
  const { readOnlyReason } = selectPermissions(state);
  return readOnlyReason
    ? t(`access.readOnly.${readOnlyReason}.title`)
    : t('sync.result.failed');
}

/** Returns a function that syncs and reports the result in a toast. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, sync, unsentChanges } = useServices();

  return async function syncNow() {
    if (!(await sync.syncNow())) {
      const message = describeSyncFailure(t, store.getState());
      showToast({ tone: 'error', message });
      return;
    }
    const { conflictCount, rejectedCount } =
      await unsentChanges.getUnsentWork();
    showToast(
      conflictCount + rejectedCount > 0
        ? { tone: 'primary', message: t('sync.result.needsReview') }
        : { message: t('sync.result.done') },
    );
  };
}
