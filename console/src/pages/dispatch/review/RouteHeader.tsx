import { Box, Group, Progress, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../../src/components/common/joinDetails';
import { parseWallClockTime } from '../../../../../src/domain/time/wallClock';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { ItemLabel } from '../../../components/ItemLabel';
import { RouteAvatar } from '../../../components/job/RouteAvatar';
import { listLateStops } from '../../../components/job/stopLists';
import type { DispatchSettings } from '../plan/settings';
import type { PlannedRoute } from './usePlannedRoutes';

interface RouteHeaderProps {
  route: PlannedRoute;
  settings: DispatchSettings;
}

/** The bar shows how much of the working hours the route takes. */
export function RouteHeader({
  route,
  settings,
}: RouteHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatScheduleTime } = useFormatter();
  const { job, schedule, memberName, color } = route;
  const shiftDurationS =
    parseWallClockTime(settings.latestFinishTime) -
    parseWallClockTime(settings.departureTime);
  const overtimeMin = Math.ceil(
    (schedule.totalDurationS - shiftDurationS) / 60,
  );
  const lateCount = listLateStops(route).length;
  const warning = joinDetails([
    overtimeMin > 0 &&
      t('dispatch.review.overtime', {
        duration: formatDuration(overtimeMin * 60),
      }),
    lateCount > 0 && t('dispatch.review.lateCount', { count: lateCount }),
  ]);
  const avatar = <RouteAvatar name={memberName} color={color} />;

  if (job.stops.length === 0) {
    return (
      <ItemLabel
        leading={avatar}
        title={memberName}
        caption={t('dispatch.review.noStops')}
      />
    );
  }
  return (
    <Stack gap="sm" mr="md">
      <Group justify="space-between" wrap="nowrap">
        <ItemLabel
          leading={avatar}
          title={memberName}
          caption={joinDetails([
            t('jobFile.stopCount', { count: job.stops.length }),
            formatDistance(schedule.totalDistanceM),
            formatDuration(schedule.totalDurationS),
          ])}
        />
        <Box ta="right" flex="none">
          <Text fw={700} lh="xs">
            <time>{formatScheduleTime(schedule.finishTimeS)}</time>
          </Text>
          <Text size="xs" c="dimmed">
            {t('board.figures.finish')}
          </Text>
        </Box>
      </Group>
      <Progress
        aria-hidden
        size={6}
        color={color}
        value={Math.min(100, (100 * schedule.totalDurationS) / shiftDurationS)}
      />
      {warning && (
        <Text size="sm" fw={600} c="error">
          {warning}
        </Text>
      )}
    </Stack>
  );
}
