import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopStatus } from '../../../../src/domain/job/types';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { Figures } from '../../components/Figures';
import {
  listCountedStops,
  listLateStops,
} from '../../components/job/stopLists';
import type { ScheduledJob } from '../../hooks/useScheduledJobs';

export function DayFigures({ jobs }: { jobs: ScheduledJob[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const stops = jobs.flatMap(({ job }) => listCountedStops(job));

  function countStops(status: StopStatus): number {
    return stops.filter(stop => stop.status === status).length;
  }

  return (
    <Figures
      figures={[
        { label: t('board.figures.jobs'), value: jobs.length },
        {
          label: t('common.jobState.in_progress'),
          value: jobs.filter(({ job }) => job.state === 'in_progress').length,
          tone: 'primary',
        },
        {
          label: t('board.figures.done'),
          value: `${countStops('done')} / ${stops.length}`,
        },
        {
          label: t('board.figures.late'),
          value: jobs.flatMap(listLateStops).length,
          tone: 'error',
        },
        {
          label: t('board.figures.missed'),
          value: countStops('failed') + countStops('skipped'),
          tone: 'warning',
        },
        {
          label: t('board.figures.distance'),
          value: formatDistance(
            jobs.reduce(
              (sum, { schedule }) => sum + schedule.totalDistanceM,
              0,
            ),
          ),
        },
      ]}
    />
  );
}
