import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

/** While mounted, asks for confirmation before a navigation or an unload. */
export function UnsavedChangesGuard(): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(event => event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title={t('common.discard.title')} onClose={blocker.reset}>
      <Stack gap="lg">
        <Text c="dimmed">{t('common.discard.message')}</Text>
        <DialogActions
          cancelLabel={t('common.discard.cancel')}
          onCancel={blocker.reset}
        >
          <Button color="error" onClick={blocker.proceed}>
            {t('common.discard.confirm')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
