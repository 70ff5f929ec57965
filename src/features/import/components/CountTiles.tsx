import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import {
  getRowGroup,
  type RowGroup,
} from '../../../domain/import/preview/rowGroups';
import type { ClassifiedRow } from '../../../domain/import/preview/types';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const TILES = [
  { group: 'ready', color: 'success' },
  { group: 'check', color: 'warning' },
  { group: 'notFound', color: 'error' },
  { group: 'skipped', color: 'onSurfaceVariant' },
] as const;

const TWO_COLUMN_FONT_SCALE = 1.3;

interface CountTilesProps {
  rows: ClassifiedRow[];
  selectedGroup: RowGroup | null;
  onSelect: (group: RowGroup | null) => void;
}

/** Counts the rows of each group. A tile toggles the filter for its group. */
export function CountTiles({
  rows,
  selectedGroup,
  onSelect,
}: CountTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTwoColumns =
    useWindowDimensions().fontScale >= TWO_COLUMN_FONT_SCALE;
  const groups = rows.map(getRowGroup);
  return (
    <View style={styles.tiles}>
      {TILES.map(({ group, color }) => {
        const count = groups.filter(other => other === group).length;
        const label = t(`stopImport.groups.${group}`);
        const isSelected = group === selectedGroup;
        return (
          <Touchable
            key={group}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label}: ${count}`}
            onPress={() => onSelect(isSelected ? null : group)}
            style={[
              styles.tile,
              hasTwoColumns && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Text
              variant="headline"
              color={count > 0 ? color : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {count}
            </Text>
            <Text variant="label" color="onSurfaceVariant" align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '40%' },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
