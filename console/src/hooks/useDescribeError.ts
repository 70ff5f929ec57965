import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../src/api/client';
import { FileError } from '../../../src/domain/files/FileError';
import { describeFileError } from '../../../src/i18n/importMessages';
import { errors } from '../i18n/en/errors';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function from an error to the message that users see. */
export function useDescribeError(): (error: Error) => string {
  const { t } = useTranslation();
  return error => {
    if (error instanceof FileError) {
      return describeFileError(t, error);
    }
    return error instanceof ApiError && isTranslatedCode(error.code)
      ? t(`errors.${error.code}`)
      : t('errors.unknown');
  };
}
