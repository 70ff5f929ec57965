import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStopPending } from '../../domain/job/stopQueries';
import type { Job } from '../../domain/job/types';
import type { Schedule } from '../../domain/schedule/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { spacing } from '../../theme/tokens';
import { Banner, Button, Text } from '../ui';
import { joinDetails } from './joinDetails';
import { StopMarker } from './StopMarker';

const COLLAPSED_ROW_COUNT = 4;

interface OptimizeLateStopsProps {
  job: Job;
  schedule: Schedule;
  avoidedLateCount: number;
}

/** Lists the pending stops that will be late, and by how much. */
export function OptimizeLateStops({
  job,
  schedule,
  avoidedLateCount,
}: OptimizeLateStopsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatWindow } = useFormatter();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const lateStops = job.stops.filter(
    stop => isStopPending(stop) && schedule.stops[stop.seq].late,
  );
  const avoidedMessage =
    avoidedLateCount > 0
      ? t('optimize.lateAvoided', { count: avoidedLateCount })
      : undefined;

  if (lateStops.length === 0) {
    return (
      <Banner
        tone="success"
        icon={faCircleCheck}
        title={t('optimize.noLateStops')}
        message={avoidedMessage}
      />
    );
  }
  return (
    <>
      <Banner
        tone="error"
        icon={faClock}
        title={t('optimize.lateStops', { count: lateStops.length })}
        message={joinDetails([avoidedMessage, t('optimize.lateAdvice')], '. ')}
      />
      {lateStops.slice(0, rowLimit).map(stop => (
        <View key={stop.id} accessible style={styles.row}>
          <StopMarker stop={stop} isLate />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {stop.place.label}
            </Text>
            <View style={styles.details}>
              <Text variant="caption" color="onSurfaceVariant" tabular>
                {formatWindow(stop)}
              </Text>
              <Text variant="captionStrong" color="error" tabular>
                {t('common.lateBy', {
                  duration: formatDuration(
                    schedule.stops[stop.seq].lateMin * 60,
                  ),
                })}
              </Text>
            </View>
          </View>
        </View>
      ))}
      {lateStops.length > rowLimit && (
        <Button
          variant="text"
          size="compact"
          label={t('optimize.showAllLateStops', { total: lateStops.length })}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
