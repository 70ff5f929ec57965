import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getShortAddress } from '../../domain/geo/shortAddress';
import { getDisplayStatus } from '../../domain/job/stopQueries';
import type { Stop } from '../../domain/job/types';
import type { StopSchedule } from '../../domain/schedule/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text, Touchable } from '../ui';
import { joinDetails } from './joinDetails';
import { StopMarker } from './StopMarker';

interface StopRowProps {
  stop: Stop;
  schedule: StopSchedule;
  /** These omit the timeline above and below the marker. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (stop: Stop) => void;
  onLongPress?: (stop: Stop) => void;
}

function StopRowContent({
  stop,
  schedule,
  isFirst,
  isLast,
  onPress,
  onLongPress,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatWindow, splitScheduleTime } = useFormatter();
  const { arrivalTimeS, isEstimate, late, lateMin } = schedule;
  const status = getDisplayStatus(stop);

  const arrival =
    arrivalTimeS === null ? null : splitScheduleTime(arrivalTimeS);
  const placeDetails = joinDetails([
    getShortAddress(stop.place),
    stop.statusReason
      ? t(`common.statusReason.${stop.statusReason}`)
      : !late && formatWindow(stop),
  ]);
  const timeDetails = joinDetails([
    arrival?.dayOffset,
    status !== 'pending' && t(`common.stopStatus.${status}`),
    isEstimate && t('common.estimate'),
    late && t('common.lateBy', { duration: formatDuration(lateMin * 60) }),
  ]);
  const stopNumber = t('common.stopNumber', { number: stop.seq + 1 });

  return (
    <Touchable
      aria-label={joinDetails(
        [
          stopNumber,
          stop.place.label,
          placeDetails,
          arrival?.time,
          timeDetails,
        ],
        ', ',
      )}
      onPress={() => onPress(stop)}
      onLongPress={onLongPress && (() => onLongPress(stop))}
      style={styles.row}
    >
      <View style={styles.timeline}>
        <View style={[styles.upperLine, !isFirst && styles.visibleLine]} />
        <StopMarker stop={stop} isLate={late} />
        <View style={[styles.lowerLine, !isLast && styles.visibleLine]} />
      </View>
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
            {stop.place.label}
          </Text>
          <Text
            variant="bodyStrong"
            color={late ? 'error' : 'onSurface'}
            tabular
          >
            {arrival?.time}
          </Text>
        </View>
        <View style={[styles.line, styles.wrappingLine]}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.address}
          >
            {placeDetails}
          </Text>
          <Text variant="label" color={late ? 'error' : 'onSurfaceVariant'}>
            {timeDetails}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** One row of the numbered timeline. Its callbacks must have stable identities. */
export const StopRow = memo(StopRowContent, isEqual);

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center' },
  upperLine: { width: 2, height: 6 },
  lowerLine: { width: 2, flex: 1 },
  visibleLine: { backgroundColor: colors.outlineVariant },
  texts: { flex: 1, paddingVertical: 7 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: spacing.sm },
  wrappingLine: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flex: 1 },
  address: { flexGrow: 1, maxWidth: '100%' },
}));
