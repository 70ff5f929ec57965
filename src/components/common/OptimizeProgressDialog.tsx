import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import type { OptimizeProgress } from '../../domain/optimizer/types';
import { spacing } from '../../theme/tokens';
import { Button, Dialog, ProgressBar } from '../ui';

/** Rendering shares a thread with the search, so the bar moves in steps. */
const PROGRESS_STEP_COUNT = 25;

interface OptimizeProgressDialogProps {
  progressStore: StoreApi<OptimizeProgress | null>;
  onCancel: () => void;
}

export function OptimizeProgressDialog({
  progressStore,
  onCancel,
}: OptimizeProgressDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const phase = useStore(progressStore, progress => progress?.phase);
  const stepIndex = useStore(progressStore, progress =>
    Math.round((progress?.fraction ?? 0) * PROGRESS_STEP_COUNT),
  );
  if (!phase) {
    return null;
  }
  return (
    <Dialog
      isOpen
      title={t('optimize.progress.title')}
      message={t(`optimize.progress.${phase}`)}
      onClose={onCancel}
    >
      <ProgressBar
        label={t('optimize.progress.title')}
        fraction={stepIndex / PROGRESS_STEP_COUNT}
      />
      <Button
        label={t('common.cancel')}
        variant="tonal"
        tone="neutral"
        style={styles.cancel}
        onPress={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  cancel: { marginTop: spacing.lg },
});
