import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomBar,
  Button,
  ButtonRow,
  Card,
  ScreenContent,
  Text,
  TextField,
  useConfirm,
} from '../../../components/ui';
import { getRowText } from '../../../domain/import/cellText';
import { parseDraft } from '../../../domain/import/parseDraft';
import { cleanDraft } from '../../../domain/import/parseRows';
import { getEditableFields } from '../../../domain/import/preview/editableFields';
import type {
  ParsedRow,
  RowDraft,
  StopField,
} from '../../../domain/import/types';
import { describeDraftError } from '../../../i18n/importMessages';
import { spacing } from '../../../theme/tokens';
import { OverlayPage } from './OverlayPage';

interface RowEditorProps {
  row: ParsedRow;
  onSave: (draft: RowDraft) => void;
  onSkip: () => void;
  onClose: () => void;
}

export function RowEditor({
  row,
  onSave,
  onSkip,
  onClose,
}: RowEditorProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const [draft, setDraft] = useState(row.draft);
  const result = parseDraft(cleanDraft(draft));

  async function closeEditor(): Promise<void> {
    const canClose =
      isEqual(draft, row.draft) ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  const hints: Partial<Record<StopField, string>> = {
    dwell: t('stopImport.editor.dwellHint'),
    lng: t('stopImport.editor.coordinatesHint'),
  };
  return (
    <OverlayPage
      title={t('stopImport.rowNumber', { rowNumber: row.rowNumber })}
      onClose={closeEditor}
    >
      <ScreenContent contentContainerStyle={styles.form}>
        <Card style={styles.original}>
          <Text variant="label" color="onSurfaceVariant">
            {t('stopImport.editor.original')}
          </Text>
          <Text selectable>{getRowText(row.cells)}</Text>
        </Card>
        {getEditableFields(row.draft).map(field => (
          <TextField
            key={field}
            label={t(`stopImport.fields.${field}`)}
            hint={hints[field]}
            error={describeDraftError(t, result, field)}
            multiline={field === 'note'}
            autoCorrect={field === 'note'}
            inputMode={field === 'dwell' ? 'numeric' : 'text'}
            value={draft[field]}
            onChangeText={text => setDraft({ ...draft, [field]: text })}
          />
        ))}
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('stopImport.editor.skip')}
            onPress={onSkip}
          />
          <Button
            label={t('stopImport.editor.save')}
            disabled={result.kind !== 'valid'}
            onPress={() => onSave(draft)}
          />
        </ButtonRow>
      </BottomBar>
    </OverlayPage>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  original: { paddingVertical: spacing.md },
});
