import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** In 0..1. */
  fraction: number;
}

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  fill: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
