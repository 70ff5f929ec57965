import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ButtonRowProps {
  /** By default the last button, the primary action, takes more of the width. */
  isEven?: boolean;
  children: ReactNode;
}

/** Buttons side by side. They stack when they do not fit. */
export function ButtonRow({
  isEven = false,
  children,
}: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={
            !isEven && index === buttons.length - 1
              ? styles.lastCell
              : styles.cell
          }
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  lastCell: { flexGrow: 3, maxWidth: '100%' },
});
