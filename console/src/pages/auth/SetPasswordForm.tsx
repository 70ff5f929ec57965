import { Button, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { useSetPassword } from '../../api/session';
import { ErrorBanner } from '../../components/Banner';
import { PasswordField } from './PasswordField';

const MIN_PASSWORD_LENGTH = 12;

interface SetPasswordFormProps {
  token: string;
  email: string;
  submitLabel: string;
}

export function SetPasswordForm({
  token,
  email,
  submitLabel,
}: SetPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordChange = useSetPassword();
  const { register, handleSubmit, formState } = useForm({
    defaultValues: { password: '' },
  });
  const isInvalid = Boolean(formState.errors.password);
  const lengthRule = t('setPassword.lengthRule', { min: MIN_PASSWORD_LENGTH });

  if (passwordChange.isSuccess) {
    return <Navigate to="/" replace />;
  }
  return (
    <Stack
      component="form"
      gap="lg"
      onSubmit={handleSubmit(({ password }) =>
        passwordChange.mutate({ token, password }),
      )}
    >
      <TextInput
        label={t('shell.email.label')}
        value={email}
        autoComplete="username"
        variant="filled"
        readOnly
      />
      <PasswordField
        {...register('password', {
          required: true,
          minLength: MIN_PASSWORD_LENGTH,
        })}
        label={t('setPassword.newPassword')}
        autoComplete="new-password"
        autoFocus
        description={!isInvalid && lengthRule}
        error={isInvalid && lengthRule}
      />
      <ErrorBanner error={passwordChange.error} />
      <Button type="submit" mt="sm" loading={passwordChange.isPending}>
        {submitLabel}
      </Button>
    </Stack>
  );
}
