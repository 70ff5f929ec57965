import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../src/api/client';
import { errors } from '../i18n/en/errors';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function from a request's error to the message that users see. */
export function useDescribeError(): (error: Error) => string {
  const { t } = useTranslation();
  return error =>
    error instanceof ApiError && isTranslatedCode(error.code)
      ? t(`errors.${error.code}`)
      : t('errors.unknown');
}
