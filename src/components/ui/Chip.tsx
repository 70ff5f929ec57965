import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconDefinition;
  isHighlighted?: boolean;
}

export function Chip({
  label,
  icon,
  isHighlighted = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'primary' : 'onSurface';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
