import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  footer: { gap: 20, paddingHorizontal: spacing.xl, borderTopWidth: 0 },
});
