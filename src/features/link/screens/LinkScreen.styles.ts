import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', margin: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  // The buttons scroll, so that a small phone's keyboard leaves the fields visible.
  buttons: { marginTop: 'auto', marginBottom: -spacing.sm },
});
