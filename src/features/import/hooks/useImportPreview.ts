import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { geocodeQueries } from '../../../api/geo';
import { parseRows } from '../../../domain/import/parseRows';
import { getRowNumbers } from '../../../domain/import/preview/classifyRows';
import { createImportedStops } from '../../../domain/import/preview/createStops';
import {
  createImportPreview,
  type ImportPreview,
  type ImportPreviewState,
} from '../../../domain/import/preview/importPreview';
import type { ImportTarget } from '../../../domain/import/preview/types';
import type { ColumnMapping, StopTable } from '../../../domain/import/types';
import { addStops } from '../../../domain/job/stopEdits';
import type { Job } from '../../../domain/job/types';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { useServices } from '../../../services/ServicesContext';

interface ImportPreviewModel {
  preview: ImportPreview;
  state: ImportPreviewState;
  mapping: ColumnMapping;
  isAdding: boolean;
  /** Parses the rows again, which discards their corrections. */
  applyMapping(mapping: ColumnMapping): void;
  /** Resolves with whether the `ok` rows were saved. */
  addReadyRows(): Promise<boolean>;
}

function getImportTarget(job: Job, maxStopCount: number): ImportTarget {
  const existingPlaces = job.stops.map(stop => stop.place);
  return { start: job.start, existingPlaces, maxStopCount };
}

export function useImportPreview(
  job: Job,
  table: StopTable,
  initialMapping: ColumnMapping,
): ImportPreviewModel {
  const { api, jobs } = useServices();
  const { maxStopsPerJob } = usePermissions();
  const showSaveError = useSaveErrorToast();

  function createPreview(columnMapping: ColumnMapping): ImportPreview {
    return createImportPreview(
      parseRows(table, columnMapping),
      getImportTarget(job, maxStopsPerJob),
      (queries, near, signal) => geocodeQueries(api, queries, near, signal),
    );
  }

  const [mapping, setMapping] = useState(initialMapping);
  const [preview, setPreview] = useState(() => createPreview(initialMapping));
  const [isAdding, setIsAdding] = useState(false);
  const state = useStore(preview.store);

  useEffect(() => {
    preview.setTarget(getImportTarget(job, maxStopsPerJob));
  }, [preview, job, maxStopsPerJob]);

  useEffect(() => {
    void preview.geocodeRows();
    return preview.cancelGeocoding;
  }, [preview]);

  return {
    preview,
    state,
    mapping,
    isAdding,

    applyMapping(newMapping) {
      setMapping(newMapping);
      setPreview(createPreview(newMapping));
    },

    async addReadyRows() {
      setIsAdding(true);
      try {
        const stops = createImportedStops(state.rows, job, new Date());
        const savedJob = await jobs.editJob(
          job.id,
          currentJob => addStops(currentJob, stops),
          'canImport',
        );
        preview.setOutcome(getRowNumbers(state.rows, 'ok'), 'added');
        preview.setTarget(getImportTarget(savedJob, maxStopsPerJob));
        return true;
      } catch (error) {
        showSaveError(error);
        return false;
      } finally {
        setIsAdding(false);
      }
    },
  };
}
