import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { STOP_MARKER_SIZE } from '../../../components/common/StopMarker';
import { Icon, Text } from '../../../components/ui';
import type { Place } from '../../../domain/geo/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import type { RouteState } from '../types';

interface EndRowProps {
  state: RouteState;
  place: Place;
  isFirst: boolean;
}

/** The last row of the timeline: the end point and the finish time. */
export function EndRow({ state, place, isFirst }: EndRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const finish = useFormatter().splitScheduleTime(state.schedule.finishTimeS);
  return (
    <View accessible style={styles.row}>
      <View style={styles.timeline}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={styles.marker}>
          <Icon icon={faFlagCheckered} size={12} color="surface" />
        </View>
      </View>
      <View style={[styles.column, styles.place]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {place.label}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {state.job.endMode === 'start'
            ? t('route.timeline.returnToStart')
            : t('route.timeline.end')}
        </Text>
      </View>
      <View style={styles.column}>
        <Text variant="bodyStrong" align="right" tabular>
          {finish.time}
        </Text>
        <Text variant="label" color="onSurfaceVariant" align="right">
          {joinDetails([finish.dayOffset, t('common.estimate')])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center' },
  connector: { width: 2, height: 6, backgroundColor: colors.outlineVariant },
  hidden: { opacity: 0 },
  marker: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onSurface,
  },
  column: { paddingVertical: 7 },
  place: { flex: 1 },
}));
