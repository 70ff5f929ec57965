import { Button, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { DialogActions } from '../../../components/DialogActions';
import { LabelledProgress } from '../LabelledProgress';

interface PlanningDialogProps {
  /** Null until a worker starts. */
  progress: number | null;
  error: Error | null;
  onRetry: () => void;
  onCancel: () => void;
}

function getPhase(progress: number | null): 'queued' | 'roadTimes' | 'search' {
  if (progress === null) {
    return 'queued';
  }
  return progress === 0 ? 'roadTimes' : 'search';
}

export function PlanningDialog({
  progress,
  error,
  onRetry,
  onCancel,
}: PlanningDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('dispatch.planning.title')} onClose={onCancel}>
      <Stack gap="lg">
        {error ? (
          <ErrorBanner error={error} />
        ) : (
          <LabelledProgress
            label={t(`dispatch.planning.${getPhase(progress)}`)}
            fraction={progress ?? 0}
          />
        )}
        <Text size="sm" c="dimmed">
          {t('dispatch.planning.hint')}
        </Text>
        <DialogActions onCancel={onCancel}>
          {error && <Button onClick={onRetry}>{t('common.retry')}</Button>}
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
