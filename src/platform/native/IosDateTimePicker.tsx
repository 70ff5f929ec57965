import SystemPicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import {
  colorsByScheme,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/tokens';
import type { DateTimePickerProps } from '../dateTimePicker';

/** iOS has no picker dialog, so this sheet holds its inline control. */
export function IosDateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.sm + useSafeAreaInsets().bottom;
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable aria-hidden onPress={onCancel} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.header}>
            <TouchableOpacity
              accessibilityRole="button"
              onPress={onCancel}
              style={styles.button}
            >
              <Text style={styles.cancelLabel}>{cancelLabel}</Text>
            </TouchableOpacity>
            <Text role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <TouchableOpacity
              accessibilityRole="button"
              onPress={() => onConfirm(selectedValue)}
              style={styles.button}
            >
              <Text style={styles.confirmLabel}>{confirmLabel}</Text>
            </TouchableOpacity>
          </View>
          <SystemPicker
            accessibilityLabel={title}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            themeVariant={colorScheme}
            accentColor={colorsByScheme[colorScheme].primary}
            onValueChange={(_event, newValue) => setSelectedValue(newValue)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  button: {
    justifyContent: 'center',
    minWidth: 2 * sizes.touchTarget,
    minHeight: sizes.appBar,
    paddingHorizontal: spacing.lg,
  },
  title: {
    ...typography.title,
    flex: 1,
    textAlign: 'center',
    color: colors.onSurface,
  },
  cancelLabel: { ...typography.bodyLarge, color: colors.onSurfaceVariant },
  confirmLabel: {
    ...typography.bodyLargeStrong,
    textAlign: 'right',
    color: colors.primary,
  },
  picker: { alignSelf: 'center' },
}));
