import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { BottomBar, Button, Text } from '../ui';

/** The bar does not scroll, so its text grows less than the content's. */
const MAX_TEXT_SCALE = 1.2;

interface UnlinkedFrameProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Shows read-only screens above a permanent bar that leads to Link. */
export function UnlinkedFrame({
  title,
  message,
  action,
  children,
}: UnlinkedFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <View style={styles.container}>
      <View style={styles.container}>
        <SafeAreaInsetsContext value={contentInsets}>
          <Portal.Host>{children}</Portal.Host>
        </SafeAreaInsetsContext>
      </View>
      <BottomBar style={styles.bar}>
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {message}
          </Text>
        </View>
        <Button size="compact" {...action} style={styles.button} />
      </BottomBar>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
  button: { maxWidth: '60%' },
}));
