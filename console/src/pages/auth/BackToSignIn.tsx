import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function BackToSignIn(): ReactElement {
  const { t } = useTranslation();
  return (
    <Anchor component={Link} to="/sign-in" mx="auto">
      {t('signIn.back')}
    </Anchor>
  );
}
