import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('shell.notFound.pageTitle')}>
      <EmptyState
        icon={faSignsPost}
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={
          <Button component={Link} to="/" variant="light">
            {t('shell.notFound.action')}
          </Button>
        }
      />
    </Page>
  );
}
