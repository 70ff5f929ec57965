import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** A text button whose label aligns with the edge of its row. */
export function InlineAction(
  props: ComponentProps<typeof Button>,
): ReactElement {
  return (
    <Button variant="text" size="compact" style={styles.button} {...props} />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 2, gap: spacing.xs },
});
