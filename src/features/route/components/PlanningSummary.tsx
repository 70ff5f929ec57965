import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { OptimizeSavingBadge } from '../../../components/common/OptimizeSavingBadge';
import { Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';
import { RouteStats } from './RouteStats';

export function PlanningSummary({ state, actions }: RouteProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { job, schedule, isLoadingRoadLegs, optimizeResult } = state;
  const lateCount = schedule.stops.filter(stop => stop.late).length;
  const travelSource = isLoadingRoadLegs ? 'loading' : schedule.travelSource;
  const details = joinDetails([
    t('route.summary.leaveAt', {
      time: formatter.formatTime(job.departureTime),
    }),
    t(`route.travelSource.${travelSource}`),
  ]);

  return (
    <View>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}
        >
          {job.name}
        </Text>
        <View style={styles.savingBadge}>
          <OptimizeSavingBadge
            result={optimizeResult}
            onPress={actions.showOptimizeResult}
          />
        </View>
      </View>
      <Text variant="caption" color="onSurfaceVariant" style={styles.details}>
        {details}
        {lateCount > 0 && ' · '}
        {lateCount > 0 && (
          <Text variant="captionStrong" color="error">
            {t('route.summary.lateStops', { count: lateCount })}
          </Text>
        )}
      </Text>
      <RouteStats
        stats={[
          {
            label: t('route.summary.distance'),
            value: formatter.formatDistance(schedule.totalDistanceM),
          },
          {
            label: t('route.summary.duration'),
            value: formatter.formatDuration(schedule.totalDurationS),
          },
          {
            label: t('route.summary.finish'),
            value: formatter.formatScheduleTime(schedule.finishTimeS),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 160 },
  details: { marginTop: 2, marginBottom: spacing.md },
  // The badge's touch target is taller than the title's line.
  savingBadge: { marginVertical: -spacing.md },
});
