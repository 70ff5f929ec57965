import { Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { getEndPlace } from '../../../../src/domain/job/legs';
import { countDoneStops } from '../../../../src/domain/job/stopQueries';
import { buildMapRoute } from '../../../../src/domain/map/buildMapRoute';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import type { CompanyJob } from '../../api/jobs';
import { Banner } from '../../components/Banner';
import { Figures } from '../../components/Figures';
import { DeletionBanner } from '../../components/job/DeletionBanner';
import { MapLayout } from '../../components/job/MapLayout';
import {
  listCountedStops,
  listLateStops,
  listUnfinishedStops,
} from '../../components/job/stopLists';
import { useScheduledJobs } from '../../hooks/useScheduledJobs';
import { StopItem } from './StopItem';
import { TerminalItem } from './TerminalItem';
import classes from './Timeline.module.css';

export function JobDetails({
  companyJob,
}: {
  companyJob: CompanyJob;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [parameters, setParameters] = useSearchParams();
  const [{ job, schedule, memberId }] = useScheduledJobs([companyJob]);
  const formatEta = formatter.formatScheduleTime;
  const unfinishedCount = listUnfinishedStops(job).length;
  const endPlace = getEndPlace(job);

  return (
    <Stack gap="lg">
      <DeletionBanner companyJob={companyJob} />
      {job.returnedAt !== null && unfinishedCount > 0 && (
        <Banner tone="warning">
          {t('job.returned', { count: unfinishedCount })}
        </Banner>
      )}
      <Figures
        figures={[
          {
            label: t('board.figures.done'),
            value: `${countDoneStops(job)} / ${listCountedStops(job).length}`,
          },
          {
            label: t('board.figures.late'),
            value: listLateStops({ job, schedule }).length,
            tone: 'error',
          },
          {
            label: t('board.figures.distance'),
            value: formatter.formatDistance(schedule.totalDistanceM),
          },
          {
            label: t('board.figures.duration'),
            value: formatter.formatDuration(schedule.totalDurationS),
          },
          {
            label: t('board.figures.finish'),
            value: formatEta(schedule.finishTimeS),
          },
        ]}
      />
      <MapLayout
        listLabel={t('job.stops')}
        listWidth="45%"
        reservedHeight={274}
        routes={[buildMapRoute(job, schedule, { formatEta })]}
        onPinPress={(_, stop) =>
          setParameters({ stop }, { replace: true, preventScrollReset: true })
        }
      >
        <ol className={classes.timeline}>
          <TerminalItem
            place={job.start}
            caption={t('board.departure', {
              time: formatter.formatTime(job.departureTime),
            })}
          />
          {job.stops.map(stop => (
            <StopItem
              key={stop.id}
              memberId={memberId}
              stop={stop}
              stopSchedule={schedule.stops[stop.seq]}
              isSelected={stop.id === parameters.get('stop')}
            />
          ))}
          {endPlace && (
            <TerminalItem place={endPlace} caption={t('map.labels.end')} />
          )}
        </ol>
        {job.stops.length === 0 && (
          <Text c="dimmed" ta="center" p="xl">
            {t('job.noStops')}
          </Text>
        )}
      </MapLayout>
    </Stack>
  );
}
