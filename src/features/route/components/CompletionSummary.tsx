import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Button, IconTile, Text } from '../../../components/ui';
import { getEndPlace } from '../../../domain/job/legs';
import type { Job, StopStatus } from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { sizes, spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';
import { RouteStats } from './RouteStats';

function countStops({ stops }: Job, status: StopStatus): number {
  return stops.filter(stop => stop.status === status).length;
}

export function CompletionSummary({
  state: { job, schedule },
  actions,
}: RouteProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const doneCount = countStops(job, 'done');
  const skippedCount = countStops(job, 'skipped');
  const failedCount = countStops(job, 'failed');
  const endPlace = getEndPlace(job);
  const details = joinDetails([
    job.name,
    skippedCount > 0 && t('route.completed.skipped', { total: skippedCount }),
    failedCount > 0 && t('route.completed.failed', { total: failedCount }),
  ]);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <IconTile
          icon={faFlagCheckered}
          tone="success"
          size={sizes.touchTarget}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {t('route.completed.title')}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {details}
          </Text>
        </View>
      </View>
      <RouteStats
        stats={[
          {
            label: t('route.completed.stopsDone'),
            value: t('route.completed.doneCount', {
              done: doneCount,
              total: doneCount + skippedCount + failedCount,
            }),
          },
          {
            label: t('route.summary.distance'),
            value: formatDistance(schedule.totalDistanceM),
          },
          {
            label: t('route.summary.duration'),
            value: formatDuration(schedule.totalDurationS),
          },
        ]}
      />
      {endPlace && (
        <Button
          variant="tonal"
          size="compact"
          icon={faLocationArrow}
          label={t('route.timeline.navigateToEnd', { place: endPlace.label })}
          onPress={() => actions.startNavigation(endPlace)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
