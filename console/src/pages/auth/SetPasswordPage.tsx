import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { ApiError } from '../../../../src/api/client';
import { usePasswordTokenOwner } from '../../api/session';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { BackToSignIn } from './BackToSignIn';
import { SetPasswordForm } from './SetPasswordForm';

interface SetPasswordPageProps {
  purpose: 'invitation' | 'reset';
}

/** The target of a mailed link, whose URL fragment is the password token. */
export function SetPasswordPage({
  purpose,
}: SetPasswordPageProps): ReactElement {
  const { t } = useTranslation();
  const token = useLocation().hash.slice(1);
  const ownerQuery = usePasswordTokenOwner(token);
  const { error } = ownerQuery;

  if (error instanceof ApiError && error.code === 'invalid_token') {
    return (
      <Page
        title={t('setPassword.expired.title')}
        description={t('errors.invalid_token')}
      >
        <Button component={Link} to="/forgot-password">
          {t('setPassword.expired.action')}
        </Button>
        <BackToSignIn />
      </Page>
    );
  }
  return (
    <QueryContent query={ownerQuery}>
      {({ companyName, email }) => (
        <Page
          title={t(`setPassword.${purpose}.title`)}
          description={t(`setPassword.${purpose}.description`, { companyName })}
        >
          <SetPasswordForm
            token={token}
            email={email}
            submitLabel={t(`setPassword.${purpose}.submit`)}
          />
        </Page>
      )}
    </QueryContent>
  );
}
