import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { PermissionDeniedError } from '../domain/sync/editPermissions';
import { StorageFullError } from '../platform/files';

function describeSaveError(t: TFunction, error: unknown): string {
  if (error instanceof PermissionDeniedError) {
    return t(`access.denied.${error.reason}`);
  }
  return error instanceof StorageFullError
    ? t('common.errors.storageFull')
    : t('common.errors.saveFailed');
}

/** Returns a function that tells the user why a local write failed. */
export function useSaveErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    error => showToast({ tone: 'error', message: describeSaveError(t, error) }),
    [t],
  );
}
