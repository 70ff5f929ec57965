import type { ColorScheme } from '../theme/tokens';

/** The system picker, presented modally for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Interpreted in the phone's time zone. */
  value: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: ColorScheme;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
