import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { TextField } from '../../../components/ui';
import { usePlatform } from '../../../services/ServicesContext';
import { fonts } from '../../../theme/tokens';
import { CODE_MASK, normalizeLinkCode } from '../linkForm';

/** These keyboards type Latin letters, whatever the phone's input language. */
const KEYBOARD_TYPES = {
  android: 'visible-password',
  ios: 'ascii-capable',
} as const;

interface CodeFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodeField({
  value,
  onChange,
  onSubmit,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = usePlatform().device;
  const maskedInputProps = useMaskedInputProps({
    value,
    mask: CODE_MASK,
    placeholderFillCharacter: 'X',
    onChangeText: text => onChange(normalizeLinkCode(text)),
  });
  return (
    <TextField
      {...fieldProps}
      {...maskedInputProps}
      label={t('link.code')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPES[operatingSystem]}
      enterKeyHint="go"
      maxFontSizeMultiplier={1.2}
      onSubmitEditing={() => onSubmit()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: fonts.bold,
    fontSize: 26,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
