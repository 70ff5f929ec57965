import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useLocation } from 'react-router';
import { z } from 'zod';
import { useSession, useSignIn } from '../../api/session';
import { ErrorBanner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { emailSchema } from '../../validation';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1),
});

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const location = useLocation();
  const admin = useSession().data;
  const signIn = useSignIn();
  const {
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({ resolver: zodResolver(signInSchema) });

  if (admin) {
    return <Navigate to={location.state?.returnPath ?? '/'} replace />;
  }
  return (
    <Page title={t('signIn.title')} description={t('signIn.description')}>
      <Stack
        component="form"
        gap="lg"
        onSubmit={handleSubmit(values => signIn.mutate(values))}
      >
        <EmailField {...register('email')} error={errors.email} />
        <PasswordField
          {...register('password')}
          label={t('signIn.password')}
          autoComplete="current-password"
          error={errors.password && t('signIn.passwordError')}
        />
        <ErrorBanner error={signIn.error} />
        <Button type="submit" mt="sm" loading={signIn.isPending}>
          {t('signIn.submit')}
        </Button>
      </Stack>
      <Anchor component={Link} to="/forgot-password" mx="auto">
        {t('signIn.forgotPassword')}
      </Anchor>
    </Page>
  );
}
