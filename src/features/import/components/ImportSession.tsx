import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { showToast } from '../../../components/ui';
import {
  hasLocationColumns,
  summarizeColumns,
} from '../../../domain/import/mapping';
import { countOpenRows } from '../../../domain/import/preview/classifyRows';
import type { ColumnMapping, StopTable } from '../../../domain/import/types';
import type { Job } from '../../../domain/job/types';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainNavigation } from '../../../navigation/types';
import { useImportPreview } from '../hooks/useImportPreview';
import { ImportPreviewScreenView } from '../screens/ImportPreviewScreen.view';
import type { PreviewActions } from '../types';
import { MappingEditor } from './MappingEditor';
import { RowEditor } from './RowEditor';

interface ImportSessionProps {
  job: Job;
  table: StopTable;
  sourceName: string;
  initialMapping: ColumnMapping;
  onMappingChange: (mapping: ColumnMapping) => void;
}

/** The preview of a list that has been read, with its two editors. */
export function ImportSession({
  job,
  table,
  sourceName,
  initialMapping,
  onMappingChange,
}: ImportSessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const { maxStopsPerJob } = usePermissions();
  const { preview, state, mapping, isAdding, applyMapping, addReadyRows } =
    useImportPreview(job, table, initialMapping);
  const columns = useMemo(
    () => summarizeColumns(table, mapping),
    [table, mapping],
  );
  const needsMapping = !hasLocationColumns(mapping);
  const [isMappingOpen, setIsMappingOpen] = useState(needsMapping);
  const [editedRowNumber, setEditedRowNumber] = useState<number | null>(null);
  const disableGuard = useDiscardGuard(
    editedRowNumber !== null ||
      (state.hasUserChanges &&
        state.counts.ok + countOpenRows(state.counts) > 0),
  );

  function finishImport(): void {
    const { added, skipped } = preview.store.getState().counts;
    disableGuard();
    navigation.popTo('JobEditor', { jobId: job.id });
    if (added > 0) {
      showToast({
        message: joinDetails([
          t('stopImport.preview.added', { count: added }),
          skipped > 0 && t('stopImport.preview.skipped', { count: skipped }),
        ]),
      });
    }
  }

  const actions: PreviewActions = {
    finishImport,
    goBack: navigation.goBack,
    openMapping: () => setIsMappingOpen(true),
    openEditor: setEditedRowNumber,
    geocodeRows: preview.geocodeRows,
    cancelGeocoding: preview.cancelGeocoding,
    pickCandidate: preview.pickCandidate,
    restoreRow: rowNumber => preview.setOutcome([rowNumber], undefined),
    skipRow(rowNumber) {
      setEditedRowNumber(null);
      preview.setOutcome([rowNumber], 'discarded');
      if (state.counts.dropped > 0) {
        void preview.geocodeRows();
      }
    },
    async addStops() {
      const hasRemainingRows =
        countOpenRows(state.counts) + state.counts.dropped > 0;
      if ((await addReadyRows()) && !hasRemainingRows) {
        finishImport();
      }
    },
  };

  return (
    <>
      <View
        aria-hidden={isMappingOpen || editedRowNumber !== null}
        style={styles.preview}
      >
        <ImportPreviewScreenView
          sourceName={sourceName}
          columns={columns}
          state={state}
          maxStopCount={maxStopsPerJob}
          isAdding={isAdding}
          actions={actions}
        />
      </View>
      {isMappingOpen && (
        <MappingEditor
          table={table}
          initialMapping={mapping}
          onClose={
            needsMapping ? navigation.goBack : () => setIsMappingOpen(false)
          }
          onApply={newMapping => {
            setIsMappingOpen(false);
            if (!isEqual(newMapping, mapping)) {
              applyMapping(newMapping);
              onMappingChange(newMapping);
            }
          }}
        />
      )}
      {editedRowNumber !== null && (
        <RowEditor
          row={state.rows[editedRowNumber - 1].row}
          onClose={() => setEditedRowNumber(null)}
          onSkip={() => actions.skipRow(editedRowNumber)}
          onSave={draft => {
            setEditedRowNumber(null);
            void preview.editRow(editedRowNumber, draft);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
