import { type ReactElement, useCallback, useState } from 'react';
import { moveStop } from '../../../domain/job/stopEdits';
import type { Job, Stop } from '../../../domain/job/types';
import { useEditJob } from '../../../hooks/useEditJob';
import { ReorderSheet } from '../components/ReorderSheet';
import { useRemoveStop } from './useRemoveStop';

interface StopListActions {
  moveStop: (stop: Stop, targetIndex: number) => Promise<Job | null>;
  openStopMenu: (stop: Stop) => void;
  /** The caller renders this element. */
  stopMenu: ReactElement | null;
}

export function useStopListActions(job: Job): StopListActions {
  const editJob = useEditJob(job.id);
  const removeStop = useRemoveStop(job);
  const [menu, setMenu] = useState<{ stop: Stop; isOpen: boolean } | null>(
    null,
  );

  function saveStopIndex(stop: Stop, targetIndex: number): Promise<Job | null> {
    return editJob(storedJob => moveStop(storedJob, stop.id, targetIndex));
  }

  return {
    moveStop: saveStopIndex,
    openStopMenu: useCallback(stop => setMenu({ stop, isOpen: true }), []),
    stopMenu: menu && (
      <ReorderSheet
        {...menu}
        stopCount={job.stops.length}
        onMove={saveStopIndex}
        onRemove={removeStop}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    ),
  };
}
