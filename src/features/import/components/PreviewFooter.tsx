import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressPanel } from '../../../components/common/ProgressPanel';
import { Button } from '../../../components/ui';
import { countOpenRows } from '../../../domain/import/preview/classifyRows';
import type { ImportPreviewState } from '../../../domain/import/preview/importPreview';
import type { PreviewActions } from '../types';

interface PreviewFooterProps {
  state: ImportPreviewState;
  maxStopCount: number;
  isAdding: boolean;
  actions: PreviewActions;
}

export function PreviewFooter({
  state: { rows, counts, isGeocoding },
  maxStopCount,
  isAdding,
  actions,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  if (isGeocoding) {
    // Geocoding ends at the last row or at the stop limit, whichever is first.
    const fraction = Math.max(
      1 - counts.pending / rows.length,
      counts.ok / maxStopCount,
    );
    return (
      <ProgressPanel
        label={t('stopImport.preview.checking')}
        fraction={fraction}
        onCancel={actions.cancelGeocoding}
      />
    );
  }
  if (counts.ok > 0) {
    return (
      <Button
        label={t('stopImport.preview.add', { count: counts.ok })}
        isLoading={isAdding}
        onPress={actions.addStops}
      />
    );
  }
  if (countOpenRows(counts) === 0) {
    return (
      <Button
        label={t('stopImport.preview.done')}
        onPress={actions.finishImport}
      />
    );
  }
  return counts.added > 0 ? (
    <Button
      variant="tonal"
      label={t('stopImport.preview.discardRest')}
      onPress={actions.finishImport}
    />
  ) : (
    <Button
      disabled
      label={t('stopImport.preview.nothingReady')}
      onPress={actions.addStops}
    />
  );
}
