import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { StorageFullError } from '../platform/files';

/** Returns a function that tells the user that a local write failed. */
export function useSaveErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const message =
        error instanceof StorageFullError
          ? t('common.errors.storageFull')
          : t('common.errors.saveFailed');
      showToast({ tone: 'error', message });
    },
    [t],
  );
}
