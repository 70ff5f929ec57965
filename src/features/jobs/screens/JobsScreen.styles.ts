import { StyleSheet } from 'react-native';
import { floatingShadow, radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.full,
    boxShadow: floatingShadow,
  },
});
