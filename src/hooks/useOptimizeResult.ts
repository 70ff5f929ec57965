import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import type { Job } from '../domain/job/types';
import type { OptimizedJob } from '../domain/optimizer/optimizeJob';
import {
  applyRoutePlan,
  getRouteFingerprint,
  getRoutePlan,
  type RoutePlan,
  StalePlanError,
} from '../domain/optimizer/routePlan';
import type { OptimizeResult } from '../domain/optimizer/types';
import { useServices } from '../services/ServicesContext';
import { useSaveErrorToast } from './useSaveErrorToast';

interface OptimizeRecord {
  result: OptimizeResult;
  previousPlan: RoutePlan;
  /** The fingerprint of the job as Optimize saved it. */
  fingerprint: string;
}

interface OptimizeResultControls {
  /** The last result on any screen. Null once the route has been edited. */
  result: OptimizeResult | null;
  /** Resolves with false after telling the user why nothing was saved. */
  saveResult: (optimized: OptimizedJob) => Promise<boolean>;
  undoOptimize: () => Promise<void>;
}

/** Keeps each job's last result in the query cache, which screens share. */
export function useOptimizeResult(job: Job): OptimizeResultControls {
  const { t } = useTranslation();
  const { jobs } = useServices();
  const queryClient = useQueryClient();
  const showSaveError = useSaveErrorToast();
  const queryKey = ['optimizeRecord', job.id];
  const { data: record } = useQuery<OptimizeRecord | null>({
    queryKey,
    queryFn: skipToken,
    structuralSharing: false,
  });

  const result = useMemo(
    () =>
      record && record.fingerprint === getRouteFingerprint(job)
        ? record.result
        : null,
    [record, job],
  );

  async function savePlan(
    plan: RoutePlan,
    expectedFingerprint: string,
  ): Promise<Job | null> {
    try {
      return await jobs.editJob(job.id, storedJob =>
        applyRoutePlan(storedJob, plan, expectedFingerprint),
      );
    } catch (error) {
      if (error instanceof StalePlanError) {
        showToast({ tone: 'error', message: t('optimize.jobChanged') });
      } else {
        showSaveError(error);
      }
      return null;
    }
  }

  async function saveResult(optimized: OptimizedJob): Promise<boolean> {
    const savedJob = await savePlan(
      getRoutePlan(optimized.job),
      getRouteFingerprint(job),
    );
    if (savedJob) {
      queryClient.setQueryData<OptimizeRecord>(queryKey, {
        result: optimized.result,
        previousPlan: getRoutePlan(job),
        fingerprint: getRouteFingerprint(savedJob),
      });
    }
    return savedJob !== null;
  }

  async function undoOptimize(): Promise<void> {
    if (record && (await savePlan(record.previousPlan, record.fingerprint))) {
      queryClient.setQueryData(queryKey, null);
      showToast({ message: t('optimize.undone') });
    }
  }

  return { result, saveResult, undoOptimize };
}
