import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Mutation } from '../api/requests';
import { useToast } from '../hooks/useToast';
import { ErrorBanner } from './Banner';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage?: string;
  mutation: Mutation<void>;
  onClose: () => void;
}

/** Confirms an irreversible mutation. It stays open and shows a failure. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  successMessage,
  mutation,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const toast = useToast();

  function handleSuccess(): void {
    if (successMessage) {
      toast.showSuccess(successMessage);
    }
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="lg">
        <Text c="dimmed">{message}</Text>
        <ErrorBanner error={mutation.error} />
        <DialogActions onCancel={onClose}>
          <Button
            color="error"
            loading={mutation.isPending}
            onClick={() =>
              mutation.mutate(undefined, { onSuccess: handleSuccess })
            }
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
