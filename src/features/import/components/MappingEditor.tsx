import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Banner,
  BottomBar,
  Button,
  Icon,
  ListCard,
  ListRow,
  RadioRow,
  ScreenContent,
  Sheet,
  Switch,
  Text,
  Touchable,
} from '../../../components/ui';
import {
  assignColumn,
  type ColumnSummary,
  hasLocationColumns,
  summarizeColumns,
} from '../../../domain/import/mapping';
import {
  type ColumnMapping,
  STOP_FIELDS,
  type StopField,
  type StopTable,
} from '../../../domain/import/types';
import { spacing } from '../../../theme/tokens';
import { OverlayPage } from './OverlayPage';

interface MappingEditorProps {
  table: StopTable;
  initialMapping: ColumnMapping;
  onApply: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function MappingEditor({
  table,
  initialMapping,
  onApply,
  onClose,
}: MappingEditorProps): ReactElement {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(initialMapping);
  const columns = summarizeColumns(table, mapping);
  const [selectedColumn, setSelectedColumn] = useState(columns[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLocation = hasLocationColumns(mapping);

  const getColumnName = ({ header, index }: ColumnSummary): string =>
    header || t('stopImport.mapping.column', { number: index + 1 });
  const getFieldName = (field: StopField | null): string =>
    field ? t(`stopImport.fields.${field}`) : t('stopImport.mapping.ignore');

  return (
    <OverlayPage title={t('stopImport.mapping.title')} onClose={onClose}>
      <ScreenContent>
        <Banner
          tone={hasLocation ? 'neutral' : 'warning'}
          icon={faLocationDot}
          title={t('stopImport.mapping.needsAddress')}
          message={t('stopImport.mapping.hint')}
        />
        <ListCard>
          <ListRow
            title={t('stopImport.mapping.hasHeader')}
            style={styles.switchRow}
            trailing={
              <Switch
                label={t('stopImport.mapping.hasHeader')}
                value={mapping.hasHeader}
                onChange={hasHeader => setMapping({ ...mapping, hasHeader })}
              />
            }
          />
        </ListCard>
        <ListCard>
          {columns.map(column => (
            <Touchable
              key={column.index}
              aria-label={`${getColumnName(column)}, ${getFieldName(column.field)}`}
              onPress={() => {
                setSelectedColumn(column);
                setIsSheetOpen(true);
              }}
              style={styles.column}
            >
              <View style={styles.columnTexts}>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {getColumnName(column)}
                </Text>
                <Text
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                >
                  {column.sample}
                </Text>
              </View>
              <View style={styles.field}>
                <Badge
                  tone={column.field ? 'primary' : 'neutral'}
                  label={getFieldName(column.field)}
                />
                <Icon icon={faChevronDown} size={12} color="onSurfaceVariant" />
              </View>
            </Touchable>
          ))}
        </ListCard>
      </ScreenContent>
      <BottomBar>
        <Button
          label={t('stopImport.mapping.apply')}
          disabled={!hasLocation}
          onPress={() => onApply(mapping)}
        />
      </BottomBar>
      <Sheet
        isOpen={isSheetOpen}
        title={getColumnName(selectedColumn)}
        onClose={() => setIsSheetOpen(false)}
      >
        {[...STOP_FIELDS, null].map(field => (
          <RadioRow
            key={String(field)}
            title={getFieldName(field)}
            isSelected={mapping.fields[selectedColumn.index] === field}
            onPress={() => {
              setMapping(assignColumn(mapping, selectedColumn.index, field));
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </OverlayPage>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingVertical: spacing.xs },
  column: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  columnTexts: { flexGrow: 1, flexBasis: 120 },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
