import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  summary: { paddingBottom: spacing.md },
  banners: { gap: spacing.sm, paddingBottom: spacing.xs },
  travelNote: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
