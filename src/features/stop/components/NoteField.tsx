import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/job/limits';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/** The input has no `maxLength`, which would truncate pasted text. */
export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { length } = [...note];
  const max = MAX_NOTE_LENGTH;
  const lengthError = t('stop.editor.noteTooLong', {
    max,
    excess: length - max,
  });
  return (
    <TextField
      label={t('stop.editor.note')}
      placeholder={t('stop.editor.notePlaceholder')}
      hint={t('stop.editor.noteLength', { length, max })}
      error={length > max ? lengthError : undefined}
      multiline
      autoFocus
      value={note}
      onChangeText={onChange}
      style={styles.input}
    />
  );
}

// A long note scrolls inside the input, which keeps its length above the keyboard.
const styles = StyleSheet.create({ input: { height: 148 } });
