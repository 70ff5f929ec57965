import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.progress', {
    number: pageIndex + 1,
    total: pageCount,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 22, backgroundColor: colors.primary },
}));
