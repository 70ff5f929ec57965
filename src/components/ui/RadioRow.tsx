import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'leading'> {
  isSelected: boolean;
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<View style={[styles.ring, isSelected && styles.selected]} />}
      trailing={null}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.onSurfaceVariant,
  },
  selected: { borderWidth: 6, borderColor: colors.primary },
}));
