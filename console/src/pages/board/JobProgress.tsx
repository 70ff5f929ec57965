import { Group, Progress, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countDoneStops,
  findCurrentStop,
  isStopFinished,
} from '../../../../src/domain/job/stopQueries';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { listCountedStops } from '../../components/job/stopLists';
import type { ScheduledJob } from '../../hooks/useScheduledJobs';

interface JobProgressProps {
  scheduledJob: ScheduledJob;
  color: string;
  /** The title above the bar. */
  children: ReactNode;
}

export function JobProgress({
  scheduledJob: { job, schedule, isDeletedFromPhone },
  color,
  children,
}: JobProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatScheduleTime, formatTime } = useFormatter();
  const stops = listCountedStops(job);
  const finishedCount = stops.filter(isStopFinished).length;
  const isActive = job.state !== 'archived' && !isDeletedFromPhone;
  const currentStop = isActive ? findCurrentStop(job) : undefined;

  return (
    <Stack gap={6}>
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm" fw={600} truncate>
          {children}
        </Text>
        <Text size="sm" fw={600} flex="none">
          {t('board.doneCount', {
            doneCount: countDoneStops(job),
            stopCount: stops.length,
          })}
        </Text>
      </Group>
      <Progress
        aria-label={t('board.progress')}
        size={6}
        color={color}
        value={(100 * finishedCount) / Math.max(1, stops.length)}
      />
      {currentStop && (
        <Group justify="space-between" wrap="nowrap" c="dimmed">
          <Text size="sm" truncate>
            {job.state === 'in_progress'
              ? t(
                  currentStop.status === 'arrived'
                    ? 'board.atStop'
                    : 'board.nextStop',
                  { name: currentStop.place.label },
                )
              : t('board.departure', { time: formatTime(job.departureTime) })}
          </Text>
          <Text size="sm" flex="none">
            {t('board.finish', {
              time: formatScheduleTime(schedule.finishTimeS),
            })}
          </Text>
        </Group>
      )}
    </Stack>
  );
}
