import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { type ColorName, spacing } from '../../theme/tokens';

interface ScreenProps {
  background?: ColorName;
  children: ReactNode;
}

/** The root of a screen. It keeps its children above the keyboard. */
export function Screen({
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[background];
  // An edge-to-edge Android window is not resized, so it needs the padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the screen margin. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

/** Holds the screen's primary action above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(spacing.md, useSafeAreaInsets().bottom);
  return (
    <View {...viewProps} style={[styles.bottomBar, { paddingBottom }, style]} />
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
