import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestPasswordReset } from '../../api/session';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { emailSchema } from '../../validation';
import { BackToSignIn } from './BackToSignIn';
import { EmailField } from './EmailField';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation();
  const resetRequest = useRequestPasswordReset();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(resetRequestSchema),
  });

  if (resetRequest.isSuccess) {
    return (
      <Page title={t('forgotPassword.sentTitle')}>
        <Banner tone="success" icon={faEnvelope}>
          {t('forgotPassword.sentMessage', {
            email: resetRequest.variables.email,
          })}
        </Banner>
        <BackToSignIn />
      </Page>
    );
  }
  return (
    <Page
      title={t('forgotPassword.title')}
      description={t('forgotPassword.description')}
    >
      <Stack
        component="form"
        gap="lg"
        onSubmit={handleSubmit(values => resetRequest.mutate(values))}
      >
        <EmailField {...register('email')} error={formState.errors.email} />
        <ErrorBanner error={resetRequest.error} />
        <Button type="submit" mt="sm" loading={resetRequest.isPending}>
          {t('forgotPassword.submit')}
        </Button>
      </Stack>
      <BackToSignIn />
    </Page>
  );
}
