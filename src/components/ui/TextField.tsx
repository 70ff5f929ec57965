import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  useColors,
  useThemeScheme,
} from '../../theme/ThemeContext';
import { sizes, spacing, typography } from '../../theme/tokens';
import { Field, type FieldProps } from './Field';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

type TextFieldProps = InputProps & Pick<FieldProps, 'label' | 'hint' | 'error'>;

/** A themed text input without a label or a border. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={useThemeScheme()}
      placeholderTextColor={useColors().onSurfaceVariant}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <Input
        aria-label={label}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // A lineHeight would misalign single-line text on iOS.
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.onSurface,
    // The enclosing border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
