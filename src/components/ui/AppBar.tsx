import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { maxBarTextScale, sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Without it, the bar is that of a tab: a large title at the left. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** The surface of an app bar, for bars with custom content such as search. */
export function AppBarFrame({
  onBack,
  children,
}: Pick<AppBarProps, 'onBack'> & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon={faChevronLeft}
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {children}
      </View>
    </View>
  );
}

export function AppBar({
  title,
  subtitle,
  onBack,
  actions,
}: AppBarProps): ReactElement {
  const styles = useStyles();
  const align = onBack ? 'center' : undefined;
  return (
    <AppBarFrame onBack={onBack}>
      <View style={[styles.titles, !onBack && styles.tabTitles]}>
        <Text
          role="heading"
          variant={onBack ? 'title' : 'headline'}
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={maxBarTextScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="label"
            color="onSurfaceVariant"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={maxBarTextScale}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </AppBarFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.appBar,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  tabTitles: { paddingLeft: spacing.md },
  actions: { flexDirection: 'row', minWidth: sizes.touchTarget },
}));
