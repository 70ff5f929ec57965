import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { IsoDate, WallClockTime } from '../../domain/time/types';
import {
  formatIsoDate,
  formatWallClockTime,
} from '../../domain/time/wallClock';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../services/ServicesContext';
import { useThemeScheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import {
  Field,
  type FieldProps,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../ui';

type LabelProps = Pick<FieldProps, 'label' | 'error' | 'style'>;

interface PickerFieldProps extends LabelProps {
  mode: 'date' | 'time';
  pickerValue: Date;
  text: string;
  isEmpty?: boolean;
  onPick: (value: Date) => void;
  onClear?: () => void;
}

function PickerField({
  mode,
  pickerValue,
  text,
  isEmpty = false,
  onPick,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const colorScheme = useThemeScheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <Field {...fieldProps} isFocused={isPickerOpen}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.value}
      >
        <Icon
          icon={mode === 'date' ? faCalendarDay : faClock}
          color="onSurfaceVariant"
        />
        <Text
          variant="bodyLarge"
          color={isEmpty ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.text}
        >
          {text}
        </Text>
      </Touchable>
      {onClear && !isEmpty && (
        <IconButton
          icon={faXmark}
          iconSize={14}
          color="onSurfaceVariant"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          title={label}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          colorScheme={colorScheme}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={value => {
            setIsPickerOpen(false);
            onPick(value);
          }}
        />
      )}
    </Field>
  );
}

interface DateFieldProps extends LabelProps {
  value: IsoDate;
  onChange: (value: IsoDate) => void;
}

export function DateField({
  value,
  onChange,
  ...labelProps
}: DateFieldProps): ReactElement {
  return (
    <PickerField
      {...labelProps}
      mode="date"
      pickerValue={parseISO(value)}
      text={useFormatter().formatDate(value)}
      onPick={date => onChange(formatIsoDate(date))}
    />
  );
}

interface TimeFieldProps extends LabelProps {
  value: WallClockTime | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** Where the picker starts while `value` is null. */
  initialTime?: WallClockTime;
  onChange: (value: WallClockTime) => void;
  onClear?: () => void;
}

export function TimeField({
  value,
  placeholder = '',
  initialTime = '09:00',
  onChange,
  ...pickerProps
}: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatter();
  return (
    <PickerField
      {...pickerProps}
      mode="time"
      pickerValue={parseISO(`2001-01-01T${value ?? initialTime}`)}
      text={value === null ? placeholder : formatTime(value)}
      isEmpty={value === null}
      onPick={date => onChange(formatWallClockTime(date))}
    />
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
