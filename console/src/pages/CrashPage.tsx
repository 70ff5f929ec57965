import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Button, Container } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Container component="main" size="xs" pt="20vh">
      <EmptyState
        icon={faTriangleExclamation}
        tone="error"
        title={t('common.errors.crashTitle')}
        message={t('shell.crash.message')}
        action={
          <Button onClick={() => window.location.reload()}>
            {t('shell.crash.action')}
          </Button>
        }
      />
    </Container>
  );
}
