import { Button, Grid, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { type FormEvent, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRowText } from '../../../../../src/domain/import/cellText';
import { parseDraft } from '../../../../../src/domain/import/parseDraft';
import { cleanDraft } from '../../../../../src/domain/import/parseRows';
import { getEditableFields } from '../../../../../src/domain/import/preview/editableFields';
import type { ImportPreview } from '../../../../../src/domain/import/preview/importPreview';
import type {
  ParsedRow,
  StopField,
} from '../../../../../src/domain/import/types';
import { describeDraftError } from '../../../../../src/i18n/importMessages';
import { Dialog } from '../../../components/Dialog';
import { DialogActions } from '../../../components/DialogActions';

const COLUMN_SPANS: Partial<Record<StopField, number>> = {
  dwell: 4,
  windowStart: 4,
  windowEnd: 4,
  lat: 6,
  lng: 6,
};

interface RowDialogProps {
  row: ParsedRow;
  preview: ImportPreview;
  onClose: () => void;
}

export function RowDialog({
  row,
  preview,
  onClose,
}: RowDialogProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(row.draft);
  const result = parseDraft(cleanDraft(draft));
  const fields = getEditableFields(row.draft);

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    void preview.editRow(row.rowNumber, draft);
    onClose();
  }

  return (
    <Dialog
      title={t('stopImport.rowNumber', { rowNumber: row.rowNumber })}
      size={560}
      onClose={onClose}
    >
      <Stack component="form" gap="lg" onSubmit={submitForm}>
        <Text size="sm" c="dimmed">
          {t('stopImport.editor.original')}: {getRowText(row.cells)}
        </Text>
        <Grid>
          {fields.map(field => {
            const Field = field === 'note' ? Textarea : TextInput;
            return (
              <Grid.Col key={field} span={COLUMN_SPANS[field] ?? 12}>
                <Field
                  size="md"
                  autoComplete="off"
                  label={t(`stopImport.fields.${field}`)}
                  error={describeDraftError(t, result, field)}
                  value={draft[field]}
                  onChange={({ target }) =>
                    setDraft({ ...draft, [field]: target.value })
                  }
                />
              </Grid.Col>
            );
          })}
        </Grid>
        {fields.includes('lat') && (
          <Text size="sm" c="dimmed">
            {t('stopImport.editor.coordinatesHint')}
          </Text>
        )}
        <DialogActions onCancel={onClose}>
          <Button type="submit" disabled={result.kind !== 'valid'}>
            {t('stopImport.editor.save')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
