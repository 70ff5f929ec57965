import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Card, IconTile, Text } from '../../../components/ui';
import type { ColumnSummary } from '../../../domain/import/mapping';
import { STOP_FIELDS } from '../../../domain/import/types';
import { spacing } from '../../../theme/tokens';

const MIN_TEXT_WIDTH = 120;

interface MappingCardProps {
  columns: ColumnSummary[];
  onChange: () => void;
}

export function MappingCard({
  columns,
  onChange,
}: MappingCardProps): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const unusedColumns = columns.filter(column => column.field === null);
  const fieldNames = STOP_FIELDS.filter(field =>
    columns.some(column => column.field === field),
  )
    .map(field => t(`stopImport.fields.${field}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()));
  const unusedHeaders = unusedColumns.map(
    ({ header, index }) =>
      header || t('stopImport.mapping.column', { number: index + 1 }),
  );
  return (
    <Card style={styles.card}>
      <IconTile icon={faTableColumns} />
      <View style={[styles.texts, { flexBasis }]}>
        <Text variant="bodyStrong">
          {t('stopImport.mapping.matched', {
            count: columns.length - unusedColumns.length,
          })}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {fieldNames.join(', ')}
        </Text>
        {unusedColumns.length > 0 && (
          <Text variant="caption" color="warning" numberOfLines={2}>
            {t('stopImport.mapping.unused', {
              headers: unusedHeaders.join(', '),
            })}
          </Text>
        )}
      </View>
      <Button
        variant="text"
        size="compact"
        label={t('stopImport.mapping.change')}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, marginLeft: spacing.md },
});
