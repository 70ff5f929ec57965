import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { fetchTravelMatrix } from '../api/geo';
import { useConfirm } from '../components/ui';
import type { TravelMatrix } from '../domain/geo/types';
import type { Job } from '../domain/job/types';
import { getMatrixPlaces } from '../domain/optimizer/jobProblem';
import {
  hasRoadTimedOrder,
  optimizeJob,
} from '../domain/optimizer/optimizeJob';
import { runInSlices } from '../domain/optimizer/timeSlicing';
import type {
  OptimizeProgress,
  OptimizeResult,
} from '../domain/optimizer/types';
import { useServices } from '../services/ServicesContext';
import { useOptimizeResult } from './useOptimizeResult';
import { usePermissions } from './usePermissions';

const MATRIX_TIMEOUT_MS = 5000;
const MATRIX_TIMEOUT_PER_PLACE_MS = 10;

interface OptimizeControls {
  /** Resolves with true once saved; false if cancelled, declined or refused. */
  startOptimize: () => Promise<boolean>;
  cancelOptimize: () => void;
  undoOptimize: () => Promise<void>;
  /** A store, so that progress renders the dialog and not the whole screen. */
  progressStore: StoreApi<OptimizeProgress | null>;
  result: OptimizeResult | null;
}

/** Resolves with null when the request fails, times out or is aborted. */
function fetchRoadMatrix(
  api: ApiClient,
  job: Job,
  signal: AbortSignal,
): Promise<TravelMatrix | null> {
  const places = getMatrixPlaces(job);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<TravelMatrix | null>(resolve => {
    const resolveWithNull = (): void => resolve(null);
    timer = setTimeout(
      resolveWithNull,
      MATRIX_TIMEOUT_MS + MATRIX_TIMEOUT_PER_PLACE_MS * places.length,
    );
    signal.addEventListener('abort', resolveWithNull);
    fetchTravelMatrix(api, places, controller.signal).then(
      resolve,
      resolveWithNull,
    );
  }).finally(() => {
    clearTimeout(timer);
    controller.abort();
  });
}

export function useOptimizeJob(job: Job): OptimizeControls {
  const { t } = useTranslation();
  const { api, store } = useServices();
  const { canEdit } = usePermissions();
  const requestConfirmation = useConfirm();
  const { result, saveResult, undoOptimize } = useOptimizeResult(job);
  const [progressStore] = useState(() =>
    createStore<OptimizeProgress | null>(() => null),
  );
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function confirmEstimate(): Promise<boolean> {
    progressStore.setState(null);
    return requestConfirmation({
      title: t('optimize.offline.title'),
      message: t('optimize.offline.message'),
      confirmLabel: t('optimize.offline.confirm'),
      cancelLabel: t('optimize.offline.cancel'),
    });
  }

  async function runOptimize(signal: AbortSignal): Promise<boolean> {
    progressStore.setState({ phase: 'fetching', fraction: 0 });
    const matrix = store.getState().isOnline
      ? await fetchRoadMatrix(api, job, signal)
      : null;
    const needsConfirmation = !matrix && hasRoadTimedOrder(job);
    if (signal.aborted || (needsConfirmation && !(await confirmEstimate()))) {
      return false;
    }
    const optimized = await runInSlices(
      optimizeJob(job, matrix, new Date()),
      signal,
      fraction => progressStore.setState({ phase: 'searching', fraction }),
    );
    return optimized !== null && saveResult(optimized);
  }

  async function startOptimize(): Promise<boolean> {
    if (!canEdit || controllerRef.current) {
      return false;
    }
    controllerRef.current = new AbortController();
    try {
      return await runOptimize(controllerRef.current.signal);
    } finally {
      controllerRef.current = null;
      progressStore.setState(null);
    }
  }

  return {
    startOptimize,
    cancelOptimize: () => controllerRef.current?.abort(),
    undoOptimize,
    progressStore,
    result,
  };
}
