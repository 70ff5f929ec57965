import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DWELL_MIN } from '../../domain/job/limits';
import { dwellMinSchema } from '../../domain/job/validation';
import { useFormatter } from '../../i18n/FormatterContext';
import { spacing } from '../../theme/tokens';
import { Chip, TextField } from '../ui';

const PRESET_MINUTES = [5, 10, 15, 30];

interface DwellFieldProps {
  label: string;
  hint?: string;
  /** The typed text; `parseDwellText` converts it. */
  value: string;
  onChange: (text: string) => void;
}

/** Returns the minutes, or null when `text` is not a valid dwell time. */
export function parseDwellText(text: string): number | null {
  const dwellMin = /^\d+$/.test(text.trim()) ? Number(text) : null;
  return dwellMinSchema.safeParse(dwellMin).data ?? null;
}

export function DwellField({
  label,
  hint,
  value,
  onChange,
}: DwellFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const dwellMin = parseDwellText(value);
  const rangeError = t('common.dwellField.error', { max: MAX_DWELL_MIN });
  return (
    <View style={styles.field}>
      <TextField
        label={t('common.dwellField.minutes', { label })}
        hint={hint}
        error={dwellMin === null ? rangeError : undefined}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
      />
      <View style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={formatDuration(minutes * 60)}
            isHighlighted={minutes === dwellMin}
            onPress={() => onChange(String(minutes))}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  preset: { flexGrow: 1 },
});
