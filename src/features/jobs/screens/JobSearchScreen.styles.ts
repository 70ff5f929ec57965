import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.xxl },
  result: { gap: spacing.xs, paddingBottom: spacing.md },
  match: { paddingHorizontal: spacing.md },
});
