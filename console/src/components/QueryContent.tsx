import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../hooks/useDescribeError';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data. A failed refetch keeps the data and adds a warning. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      {query.isRefetchError && (
        <Banner tone="warning">{t('shell.refreshFailed')}</Banner>
      )}
      {children(query.data)}
    </>
  );
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
}: {
  query: UseQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (!query.error) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="error"
      title={t('shell.loadFailed')}
      message={describeError(query.error)}
      action={
        <Button variant="light" onClick={() => query.refetch()}>
          {t('common.retry')}
        </Button>
      }
    />
  );
}
