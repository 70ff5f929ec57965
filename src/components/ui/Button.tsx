import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors } from '../../theme/ThemeContext';
import { radii, sizes, spacing, type Tone, tones } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_TONES = {
  ...tones,
  // Grey text would make the button look disabled.
  neutral: { foreground: 'onSurface', background: 'outlineVariant' },
} as const;

const DISABLED_TONE = {
  foreground: 'onSurfaceVariant',
  background: 'outlineVariant',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
  variant?: 'filled' | 'tonal' | 'text';
  tone?: Tone;
  size?: 'compact' | 'regular' | 'driving';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { disabled } = touchableProps;
  const { foreground, background } = disabled
    ? DISABLED_TONE
    : BUTTON_TONES[tone];
  const isFilled = variant === 'filled' && !disabled;
  const contentColor = isFilled ? 'onPrimary' : foreground;
  const backgroundColor =
    variant === 'text' ? undefined : colors[isFilled ? foreground : background];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      {...touchableProps}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={16} color={colors[contentColor]} />
      )}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} />}
      <Text
        variant={size === 'compact' ? 'bodyStrong' : 'bodyLargeStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    // A disabled button is grey instead of translucent, because it can float.
    opacity: 1,
  },
  compact: { paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  driving: { minHeight: sizes.drivingButton, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
