import { type ReactElement, useState } from 'react';
import { OptimizeProgressDialog } from '../../../components/common/OptimizeProgressDialog';
import { OptimizeResultSheet } from '../../../components/common/OptimizeResultSheet';
import type { Job } from '../../../domain/job/types';
import type { OptimizeResult } from '../../../domain/optimizer/types';
import type { Schedule } from '../../../domain/schedule/types';
import { useOptimizeJob } from '../../../hooks/useOptimizeJob';

interface RouteOptimization {
  optimizeResult: OptimizeResult | null;
  optimizeRoute: () => Promise<void>;
  showOptimizeResult: () => void;
  /** The caller renders this element. */
  optimizeDialogs: ReactElement;
}

export function useRouteOptimization(
  job: Job,
  schedule: Schedule,
): RouteOptimization {
  const { startOptimize, cancelOptimize, undoOptimize, progressStore, result } =
    useOptimizeJob(job);
  // A result from the previous screen interrupts only when a stop is late.
  const [isResultOpen, setIsResultOpen] = useState(
    () => result !== null && schedule.stops.some(stop => stop.late),
  );

  return {
    optimizeResult: result,
    optimizeRoute: async () => setIsResultOpen(await startOptimize()),
    showOptimizeResult: () => setIsResultOpen(true),
    optimizeDialogs: (
      <>
        <OptimizeProgressDialog
          progressStore={progressStore}
          onCancel={cancelOptimize}
        />
        <OptimizeResultSheet
          isOpen={isResultOpen}
          job={job}
          schedule={schedule}
          result={result}
          onUndo={undoOptimize}
          onClose={() => setIsResultOpen(false)}
        />
      </>
    ),
  };
}
