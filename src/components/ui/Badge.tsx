import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing, type Tone, tones } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  isPill?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isPill = false,
}: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, isPill && styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text
        variant="labelStrong"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  pill: { borderRadius: radii.full },
  label: { flexShrink: 1 },
});
