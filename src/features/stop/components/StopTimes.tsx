import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../../components/ui';
import { isStopFinished } from '../../../domain/job/stopQueries';
import { useFormatter } from '../../../i18n/FormatterContext';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { type ColorName, spacing } from '../../../theme/tokens';
import type { StopDetailState } from '../types';

interface TimeCellProps {
  label: string;
  value: string;
  color?: ColorName;
}

function TimeCell({ label, value, color }: TimeCellProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={useStyles().cell}
    >
      <Text
        variant="headline"
        color={color}
        tabular
        maxFontSizeMultiplier={1.5}
      >
        {value}
      </Text>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

export function StopTimes({
  stop,
  schedule,
}: Pick<StopDetailState, 'stop' | 'schedule'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatScheduleTime, formatWindow } = useFormatter();
  const { arrivalTimeS, isEstimate, late, lateMin, waitMin } = schedule;
  const arrivalLabel = isEstimate
    ? t('stop.times.estimatedArrival')
    : t('stop.times.recordedArrival');
  return (
    <View style={styles.times}>
      <View style={styles.cells}>
        <TimeCell
          label={t('common.timeWindow')}
          value={formatWindow(stop) ?? t('common.anyTime')}
        />
        {arrivalTimeS === null ? (
          <TimeCell label={t('stop.times.bypassed')} value="–" />
        ) : (
          <TimeCell
            label={arrivalLabel}
            value={formatScheduleTime(arrivalTimeS)}
            color={late ? 'error' : undefined}
          />
        )}
      </View>
      {late && (
        <View style={styles.badge}>
          <Badge
            tone="error"
            icon={faTriangleExclamation}
            label={t('common.lateBy', {
              duration: formatDuration(lateMin * 60),
            })}
          />
        </View>
      )}
      {waitMin > 0 && !isStopFinished(stop) && (
        <View style={styles.badge}>
          <Badge
            tone="warning"
            icon={faHourglassHalf}
            label={t('route.current.wait', {
              duration: formatDuration(waitMin * 60),
            })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Touches pass through to the address, whose target extends below its text.
  times: { gap: spacing.sm, overflow: 'hidden', pointerEvents: 'none' },
  // The negative margin clips the divider of the first cell of each line.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginLeft: -(spacing.md + 1),
  },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
  badge: { alignItems: 'flex-start' },
}));
