import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { Button, Dialog } from '../../src/components/ui';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { colorsByScheme, fonts, radii, spacing } from '../../src/theme/tokens';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Presents the browser's date or time input in place of the system picker. */
export function DateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const selectedValue = parse(text, INPUT_FORMATS[mode], value);
  const colors = colorsByScheme[colorScheme];
  return (
    <Dialog isOpen title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={event => setText(event.target.value)}
        onKeyDown={event => {
          if (event.key === 'Enter' && isValid(selectedValue)) {
            onConfirm(selectedValue);
          }
        }}
        style={{
          colorScheme,
          padding: spacing.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          background: colors.surface,
          color: colors.onSurface,
          font: `22px ${fonts.semibold}`,
        }}
      />
      <Button
        label={confirmLabel}
        disabled={!isValid(selectedValue)}
        onPress={() => onConfirm(selectedValue)}
      />
      <Button
        variant="tonal"
        tone="neutral"
        label={cancelLabel}
        onPress={onCancel}
      />
    </Dialog>
  );
}
