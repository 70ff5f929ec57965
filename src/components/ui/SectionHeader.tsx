import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Badge } from './Badge';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  count,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <Badge isPill tone="primary" label={String(count)} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: 2,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
