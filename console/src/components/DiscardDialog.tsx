import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('common.discard.title')} onClose={onCancel}>
      <Stack gap="lg">
        <Text c="dimmed">{t('common.discard.message')}</Text>
        <DialogActions
          cancelLabel={t('common.discard.cancel')}
          onCancel={onCancel}
        >
          <Button color="error" onClick={onDiscard}>
            {t('common.discard.confirm')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
