import { Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../src/components/common/joinDetails';
import type { Stop } from '../../../../src/domain/job/types';
import type { StopSchedule } from '../../../../src/domain/schedule/types';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { StopMarker } from './StopMarker';

interface StopSummaryProps {
  stop: Stop;
  stopSchedule: StopSchedule;
  color?: string;
}

/** A stop's marker, name, address, window and arrival time. */
export function StopSummary({
  stop,
  stopSchedule: { arrivalTimeS, isEstimate, late, lateMin },
  color = 'primary',
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatScheduleTime, formatWindow } = useFormatter();
  const { label, address } = stop.place;
  return (
    <Group wrap="nowrap" align="flex-start" flex={1} miw={0}>
      <StopMarker stop={stop} color={late ? 'error' : color} />
      <Box flex={1} miw={0}>
        <Text fw={600}>{label}</Text>
        <Text size="sm" c="dimmed">
          {joinDetails([address !== label && address, formatWindow(stop)])}
        </Text>
      </Box>
      {arrivalTimeS !== null && (
        <Box ta="right">
          <Text fw={600} c={late ? 'error' : undefined}>
            <time>{formatScheduleTime(arrivalTimeS)}</time>
          </Text>
          <Text size="xs" c={late ? 'error' : 'dimmed'}>
            {joinDetails([
              t(isEstimate ? 'common.estimate' : 'job.arrived'),
              late &&
                t('common.lateBy', { duration: formatDuration(lateMin * 60) }),
            ])}
          </Text>
        </Box>
      )}
    </Group>
  );
}
