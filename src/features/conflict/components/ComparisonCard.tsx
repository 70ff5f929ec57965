import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components/ui';
import { useColors } from '../../../theme/ThemeContext';
import { radii, spacing, tones } from '../../../theme/tokens';
import type { ComparisonRow } from '../comparisonRows';
import { COPIES } from '../copies';

function ValuePair({ row }: { row: ComparisonRow }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.pair}>
      {COPIES.map(({ choice, icon, tone }) => {
        const text = row[choice] || t('conflict.none');
        const backgroundColor = colors[tones[tone].background];
        return (
          <View
            key={choice}
            accessible
            role="group"
            aria-label={`${t(`conflict.copies.${choice}`)}: ${text}`}
            style={[styles.cell, { backgroundColor }]}
          >
            <View style={styles.icon}>
              <Icon icon={icon} size={12} color={tone} />
            </View>
            <Text variant="caption" style={styles.value}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface ComparisonCardProps {
  title?: string;
  rows: ComparisonRow[];
}

export function ComparisonCard({
  title,
  rows,
}: ComparisonCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      {rows.map(row => (
        <View key={row.label} style={styles.row}>
          <Text variant="label" color="onSurfaceVariant">
            {row.label}
          </Text>
          <ValuePair row={row} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  row: { gap: spacing.xs },
  pair: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.badge,
  },
  icon: { paddingTop: 3 },
  value: { flex: 1 },
});
