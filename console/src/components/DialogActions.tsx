import { Button, Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface DialogActionsProps {
  cancelLabel?: string;
  onCancel: () => void;
  /** The primary button. */
  children: ReactNode;
}

export function DialogActions({
  cancelLabel,
  onCancel,
  children,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Group justify="flex-end" gap="sm" mt="sm">
      <Button variant="default" onClick={onCancel}>
        {cancelLabel ?? t('common.cancel')}
      </Button>
      {children}
    </Group>
  );
}
