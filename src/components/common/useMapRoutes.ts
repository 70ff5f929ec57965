import { useMemo } from 'react';
import type { Job } from '../../domain/job/types';
import { buildMapRoute } from '../../domain/map/buildMapRoute';
import type { MapRoute } from '../../domain/map/protocol';
import type { Schedule } from '../../domain/schedule/types';
import { useFormatter } from '../../i18n/FormatterContext';

/** Returns the memoized `routes` of a `MapView` that shows one job. */
export function useMapRoutes(
  job: Job,
  schedule: Schedule,
  isDriving?: boolean,
): MapRoute[] {
  const formatEta = useFormatter().formatScheduleTime;
  return useMemo(
    () => [buildMapRoute(job, schedule, { formatEta, isDriving })],
    [job, schedule, formatEta, isDriving],
  );
}
