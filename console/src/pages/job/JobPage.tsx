import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Anchor, Group, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { joinDetails } from '../../../../src/components/common/joinDetails';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { getJobPath, useLiveJob } from '../../api/jobs';
import { EmptyState } from '../../components/EmptyState';
import { ConnectionStatus } from '../../components/job/ConnectionStatus';
import { JobBadge } from '../../components/job/JobBadge';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { JobActions } from './JobActions';
import { JobDetails } from './JobDetails';

export function JobPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { memberId = '', jobId = '' } = useParams();
  const { query, connectionState } = useLiveJob(getJobPath(memberId, jobId));
  const { job, memberName } = query.data ?? {};

  const description = job && (
    <Group>
      {joinDetails([
        memberName,
        formatDate(job.date),
        job.sharedFrom &&
          t('common.jobBadge.sharedBy', { name: job.sharedFrom }),
      ])}
      <JobBadge job={job} />
      <ConnectionStatus state={connectionState} />
    </Group>
  );

  return (
    <Stack gap="xs">
      <Anchor
        component={Link}
        to={job ? `/board?date=${job.date}` : '/board'}
        size="sm"
        w="fit-content"
      >
        <FontAwesomeIcon icon={faArrowLeft} size="sm" /> {t('job.backToBoard')}
      </Anchor>
      <Page
        title={job?.name ?? t('job.title')}
        description={description}
        actions={query.data && <JobActions companyJob={query.data} />}
      >
        <QueryContent query={query}>
          {companyJob =>
            companyJob ? (
              <JobDetails companyJob={companyJob} />
            ) : (
              <EmptyState
                icon={faRoute}
                tone="neutral"
                title={t('common.errors.jobMissingTitle')}
                message={t('job.missingMessage')}
              />
            )
          }
        </QueryContent>
      </Page>
    </Stack>
  );
}
