import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Badge, Text, Touchable } from '../../../components/ui';
import { getShortAddress } from '../../../domain/geo/shortAddress';
import { getDwellMin } from '../../../domain/job/stopQueries';
import type { Stop } from '../../../domain/job/types';
import type { StopSchedule } from '../../../domain/schedule/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';
import { StopMenuButton } from './StopMenuButton';
import { VisitButtons } from './VisitButtons';

/** From this text scale, the ETA takes one line below the stop's name. */
const MIN_STACKED_TEXT_SCALE = 1.5;

interface CurrentStopProps extends RouteProps {
  stop: Stop;
}

function ProgressLine({ state, stop }: CurrentStopProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatScheduleTime } = useFormatter();
  const { totalDistanceM, totalDurationS, finishTimeS } = state.schedule;
  const status = stop.status === 'arrived' ? 'arrived' : 'pending';
  return (
    <View style={styles.progress}>
      <Text variant="labelStrong" color="primary" style={styles.overline}>
        {t(`route.current.${status}`, {
          number: stop.seq + 1,
          total: state.job.stops.length,
        })}
      </Text>
      <Text variant="label" color="onSurfaceVariant">
        {joinDetails([
          formatDistance(totalDistanceM),
          formatDuration(totalDurationS),
          t('route.summary.finishAt', {
            time: formatScheduleTime(finishTimeS),
          }),
        ])}
      </Text>
    </View>
  );
}

function WindowBadges({
  stop,
  schedule: { late, lateMin, waitMin },
}: {
  stop: Stop;
  schedule: StopSchedule;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatWindow } = useFormatter();
  const windowText = formatWindow(stop);
  if (windowText === null) {
    return null;
  }
  const duration = formatDuration((late ? lateMin : waitMin) * 60);
  return (
    <View style={styles.badges}>
      <Badge icon={faClock} label={windowText} />
      {late && <Badge tone="error" label={t('common.lateBy', { duration })} />}
      {waitMin > 0 && (
        <Badge
          tone="warning"
          icon={faHourglassHalf}
          label={t('route.current.wait', { duration })}
        />
      )}
    </View>
  );
}

function StopHeading({ state, actions, stop }: CurrentStopProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, splitScheduleTime } = useFormatter();
  const { arrivalTimeS, isEstimate, late } = state.schedule.stops[stop.seq];
  const arrival =
    arrivalTimeS === null ? null : splitScheduleTime(arrivalTimeS);
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_TEXT_SCALE;
  const dwellS = getDwellMin(stop, state.job.defaultDwellMin) * 60;
  return (
    <Touchable
      onPress={() => actions.openStop(stop)}
      style={[styles.heading, !isStacked && styles.headingRow]}
    >
      <View style={!isStacked && styles.place}>
        <Text variant="headline" numberOfLines={2}>
          {stop.place.label}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([
            getShortAddress(stop.place),
            t('common.dwellDuration', { duration: formatDuration(dwellS) }),
          ])}
        </Text>
      </View>
      <View style={isStacked ? styles.arrivalRow : styles.arrivalColumn}>
        <Text variant="headline" color={late ? 'error' : 'onSurface'} tabular>
          {arrival?.time}
        </Text>
        {arrival?.dayOffset ? (
          <Text variant="captionStrong">{arrival.dayOffset}</Text>
        ) : null}
        <Text variant="caption" color="onSurfaceVariant">
          {isEstimate ? t('common.estimate') : t('route.current.arrivedAt')}
        </Text>
      </View>
    </Touchable>
  );
}

export function CurrentStopSummary(props: CurrentStopProps): ReactElement {
  const { state, actions, stop } = props;
  return (
    <View>
      <ProgressLine {...props} />
      <View style={styles.stop}>
        <StopHeading {...props} />
        {state.canEdit && (
          <StopMenuButton stop={stop} onPress={actions.openStopMenu} />
        )}
      </View>
      <WindowBadges stop={stop} schedule={state.schedule.stops[stop.seq]} />
      <VisitButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  overline: { textTransform: 'uppercase' },
  stop: { flexDirection: 'row', marginTop: spacing.xs },
  heading: { flex: 1 },
  headingRow: { flexDirection: 'row', gap: spacing.sm },
  place: { flex: 1 },
  arrivalColumn: { alignItems: 'flex-end' },
  arrivalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
