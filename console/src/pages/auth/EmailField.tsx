import { TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import type { FieldError, UseFormRegisterReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface EmailFieldProps extends UseFormRegisterReturn {
  error: FieldError | undefined;
}

export function EmailField({
  error,
  ...registration
}: EmailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      {...registration}
      label={t('shell.email.label')}
      inputMode="email"
      autoComplete="username"
      autoFocus
      error={error && t('shell.email.error')}
    />
  );
}
