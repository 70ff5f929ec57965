import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  // The tab bar already covers the bottom inset.
  content: { gap: 0, paddingBottom: spacing.lg },
  summary: { gap: spacing.sm },
  memberName: { paddingVertical: spacing.sm },
});
