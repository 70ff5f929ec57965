import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={faCircleExclamation} size={14} color="error" />
      <Text variant="captionStrong" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label, border, hint and error around an input. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  style,
  children,
}: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { padding: 0, borderWidth: 2, borderColor: colors.error },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
}));
