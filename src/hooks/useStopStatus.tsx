import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusReasonSheet } from '../components/common/StatusReasonSheet';
import { getStop } from '../domain/job/stopQueries';
import type { StatusReason, Stop, StopStatus } from '../domain/job/types';
import { restoreStopStatus, setStopStatus } from '../domain/job/visitEdits';
import { usePlatform } from '../services/ServicesContext';
import { useUndoableEdit } from './useUndoableEdit';

interface ReasonRequest {
  stop: Stop;
  status: 'skipped' | 'failed';
}

interface StopStatusControls {
  /** Saves the status and offers Undo. Skipped and failed ask why first. */
  changeStopStatus(stop: Stop, status: StopStatus): void;
  /** The caller renders this element. */
  reasonSheet: ReactElement | null;
}

export function useStopStatus(jobId: string): StopStatusControls {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const saveUndoableEdit = useUndoableEdit(jobId);
  const [request, setRequest] = useState<ReasonRequest | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveStatus(
    stop: Stop,
    status: StopStatus,
    reason: StatusReason | null,
  ): Promise<void> {
    const isSaved = await saveUndoableEdit({
      applyEdit: job =>
        setStopStatus(job, stop.id, { status, reason, now: new Date() }),
      revertEdit: (job, previousJob) =>
        restoreStopStatus(job, getStop(previousJob, stop.id)),
      message: t(`route.statusChanged.${status}`, { stop: stop.place.label }),
      tone: status === 'done' ? 'success' : 'primary',
    });
    if (isSaved) {
      haptics.playFeedback(status === 'done' ? 'success' : 'selection');
    }
  }

  function changeStopStatus(stop: Stop, status: StopStatus): void {
    if (status === 'skipped' || status === 'failed') {
      setRequest({ stop, status });
      setIsSheetOpen(true);
    } else if (status !== stop.status) {
      void saveStatus(stop, status, null);
    }
  }

  const reasonSheet = request && (
    <StatusReasonSheet
      isOpen={isSheetOpen}
      status={request.status}
      stopLabel={request.stop.place.label}
      onSelect={reason => {
        setIsSheetOpen(false);
        void saveStatus(request.stop, request.status, reason);
      }}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { changeStopStatus, reasonSheet };
}
