import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import type { IconDefinition } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <View style={styles.group}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  group: { width: '100%', maxWidth: 288, gap: spacing.sm },
});
