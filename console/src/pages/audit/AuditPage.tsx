import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AuditEvent, useAuditEvents } from '../../api/audit';
import { ErrorBanner } from '../../components/Banner';
import { type Column, DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { Timestamp } from '../../components/Timestamp';
import { AuditEventLabel } from './AuditEventLabel';

export function AuditPage(): ReactElement {
  const { t } = useTranslation();
  const eventsQuery = useAuditEvents();

  const columns: Column<AuditEvent>[] = [
    {
      header: t('audit.change'),
      renderCell: event => <AuditEventLabel event={event} />,
    },
    {
      header: t('audit.actor'),
      renderCell: ({ actorName }) => (
        <Text inherit miw={120} maw={200} c={actorName ? undefined : 'dimmed'}>
          {actorName ?? t('audit.operator')}
        </Text>
      ),
    },
    {
      header: t('audit.time'),
      renderCell: ({ createdAt }) => <Timestamp instant={createdAt} />,
    },
  ];
  const loadMoreButton = eventsQuery.hasNextPage && (
    <Button
      variant="subtle"
      loading={eventsQuery.isFetchingNextPage}
      onClick={() => eventsQuery.fetchNextPage()}
    >
      {t('audit.loadMore')}
    </Button>
  );

  return (
    <Page title={t('audit.title')} description={t('audit.description')}>
      <QueryContent query={eventsQuery}>
        {events =>
          events.length > 0 ? (
            <DataTable
              label={t('audit.title')}
              columns={columns}
              rows={events}
              footer={loadMoreButton}
            />
          ) : (
            <EmptyState
              icon={faClockRotateLeft}
              title={t('audit.empty.title')}
              message={t('audit.empty.message')}
            />
          )
        }
      </QueryContent>
      {eventsQuery.isFetchNextPageError && (
        <ErrorBanner error={eventsQuery.error} />
      )}
    </Page>
  );
}
