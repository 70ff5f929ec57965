import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { Figures } from '../../../components/Figures';
import { listLateStops } from '../../../components/job/stopLists';
import type { PlannedRoute } from './usePlannedRoutes';

interface PlanFiguresProps {
  routes: PlannedRoute[];
  unassignedCount: number;
}

export function PlanFigures({
  routes,
  unassignedCount,
}: PlanFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatScheduleTime } = useFormatter();
  const finishTimesS = routes.map(({ schedule }) => schedule.finishTimeS);
  const distanceM = routes.reduce(
    (sum, route) => sum + route.schedule.totalDistanceM,
    0,
  );
  return (
    <Figures
      figures={[
        { label: t('board.figures.jobs'), value: routes.length },
        {
          label: t('job.stops'),
          value: routes.flatMap(({ job }) => job.stops).length,
        },
        {
          label: t('dispatch.review.unassigned'),
          value: unassignedCount,
          tone: 'warning',
        },
        {
          label: t('board.figures.late'),
          value: routes.flatMap(listLateStops).length,
          tone: 'error',
        },
        {
          label: t('board.figures.distance'),
          value: formatDistance(distanceM),
        },
        {
          label: t('board.figures.finish'),
          value:
            routes.length > 0
              ? formatScheduleTime(Math.max(...finishTimesS))
              : '–',
        },
      ]}
    />
  );
}
