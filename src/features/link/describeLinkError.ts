import type { TFunction } from 'i18next';
import { ApiError, UNREACHABLE } from '../../api/client';
import { StorageFullError } from '../../platform/files';

const REFUSAL_CODES = [
  'invalid_code',
  'expired_code',
  'contract_inactive',
  'seat_limit',
  'rate_limited',
] as const;

export function describeLinkError(t: TFunction, error: Error): string {
  if (error instanceof StorageFullError) {
    return t('common.errors.storageFull');
  }
  const errorCode = error instanceof ApiError ? error.code : null;
  if (errorCode === UNREACHABLE) {
    return t('common.errors.unreachable');
  }
  const refusalCode = REFUSAL_CODES.find(code => code === errorCode);
  return t(`link.errors.${refusalCode ?? 'unexpected'}`);
}
