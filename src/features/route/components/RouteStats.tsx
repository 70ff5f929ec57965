import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/ui';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

/** Above this font scale the figures wrap, and dividers would misalign them. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

interface RouteStatsProps {
  stats: { label: string; value: string }[];
}

export function RouteStats({ stats }: RouteStatsProps): ReactElement {
  const styles = useStyles();
  const hasDividers =
    useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, hasDividers && index > 0 && styles.divided]}
        >
          <Text variant="title" tabular>
            {value}
          </Text>
          <Text variant="label" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '25%' },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
