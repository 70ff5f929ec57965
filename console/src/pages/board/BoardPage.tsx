import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { Button } from '@mantine/core';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { formatIsoDate } from '../../../../src/domain/time/wallClock';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { useLiveJobs } from '../../api/jobs';
import { AddButton } from '../../components/AddButton';
import { DateField } from '../../components/DateField';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ConnectionStatus } from '../../components/job/ConnectionStatus';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { useDateParameter } from '../../hooks/useDateParameter';
import { DayOverview } from './DayOverview';

export function BoardPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigate = useNavigate();
  const [date, setDate] = useDateParameter();
  const { query, connectionState } = useLiveJobs(date);
  const dispatchPath = `/dispatch?date=${date}`;

  function shiftDate(dayCount: number): void {
    setDate(formatIsoDate(addDays(parseISO(date), dayCount)));
  }

  const actions = (
    <>
      {date !== formatIsoDate(new Date()) && (
        <Button variant="subtle" component={Link} to="/board">
          {t('board.today')}
        </Button>
      )}
      <IconButton
        icon={faChevronLeft}
        label={t('board.previousDay')}
        onClick={() => shiftDate(-1)}
      />
      <DateField
        aria-label={`${t('board.date')}: ${formatDate(date)}`}
        miw={148}
        value={date}
        onChange={setDate}
      />
      <IconButton
        icon={faChevronRight}
        label={t('board.nextDay')}
        onClick={() => shiftDate(1)}
      />
      <AddButton
        label={t('board.newDispatch')}
        onClick={() => navigate(dispatchPath)}
      />
    </>
  );

  return (
    <Page
      title={t('board.title')}
      description={<ConnectionStatus state={connectionState} />}
      actions={actions}
    >
      <QueryContent query={query}>
        {jobs =>
          jobs.length > 0 ? (
            <DayOverview key={date} companyJobs={jobs} />
          ) : (
            <EmptyState
              icon={faRoute}
              title={t('board.empty.title', { date: formatDate(date) })}
              message={t('board.empty.message')}
              action={
                <Button variant="light" component={Link} to={dispatchPath}>
                  {t('board.empty.action')}
                </Button>
              }
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
