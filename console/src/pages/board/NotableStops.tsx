import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, Stop } from '../../../../src/domain/job/types';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import {
  listLateStops,
  listUnfinishedStops,
} from '../../components/job/stopLists';
import { useJobPermissions } from '../../hooks/useJobPermissions';
import type { ScheduledJob } from '../../hooks/useScheduledJobs';

const MAX_LISTED_STOP_COUNT = 4;

interface StopLinesProps {
  stops: Stop[];
  tone: 'error' | 'warning';
  describeStop: (stop: Stop) => string;
}

function StopLines({
  stops,
  tone,
  describeStop,
}: StopLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const omittedCount = stops.length - MAX_LISTED_STOP_COUNT;
  if (stops.length === 0) {
    return null;
  }
  return (
    <Stack
      gap={2}
      px={10}
      py={6}
      bdrs={8}
      c={tone}
      bg={`var(--color-${tone}Container)`}
    >
      {stops.slice(0, MAX_LISTED_STOP_COUNT).map(stop => (
        <Group key={stop.id} justify="space-between" wrap="nowrap">
          <Text size="sm" fw={500} truncate>
            {stop.seq + 1}. {stop.place.label}
          </Text>
          <Text size="sm" fw={600} flex="none">
            {describeStop(stop)}
          </Text>
        </Group>
      ))}
      {omittedCount > 0 && (
        <Text size="sm">{t('board.moreStops', { count: omittedCount })}</Text>
      )}
    </Stack>
  );
}

export function LateStops({
  scheduledJob,
}: {
  scheduledJob: ScheduledJob;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const stopSchedules = scheduledJob.schedule.stops;
  return (
    <StopLines
      stops={listLateStops(scheduledJob)}
      tone="error"
      describeStop={({ seq }) =>
        t('common.lateBy', {
          duration: formatDuration(stopSchedules[seq].lateMin * 60),
        })
      }
    />
  );
}

export function ReturnedStops({
  job,
  onReassign,
}: {
  job: Job;
  onReassign: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useJobPermissions();
  const stops = listUnfinishedStops(job);
  return (
    <>
      <StopLines
        stops={stops}
        tone="warning"
        describeStop={() => t('board.unfinished')}
      />
      {canEdit && stops.length > 0 && (
        <Button variant="light" size="sm" onClick={onReassign}>
          {t('board.moveUnfinished', { count: stops.length })}
        </Button>
      )}
    </>
  );
}
