import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import {
  type ColorName,
  type TextVariant,
  typography,
} from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for times and counts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
