import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '../../../components/ui';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { sizes, spacing } from '../../../theme/tokens';

export function GuideHeader({ onSkip }: { onSkip: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <View style={styles.logo}>
        <Icon icon={faRoute} color="onPrimary" />
      </View>
      <Text variant="title" allowFontScaling={false} style={styles.name}>
        {t('common.appName')}
      </Text>
      <Button
        variant="text"
        tone="neutral"
        size="compact"
        label={t('onboarding.skip')}
        onPress={onSkip}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.appBar,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  logo: { padding: 7, borderRadius: 9, backgroundColor: colors.primary },
  name: { flex: 1 },
}));
