import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateJobDetails } from '../../../domain/job/jobEdits';
import type { Job } from '../../../domain/job/types';
import {
  formatIsoDate,
  formatWallClockTime,
} from '../../../domain/time/wallClock';
import { useUndoableEdit } from '../../../hooks/useUndoableEdit';
import { useFormatter } from '../../../i18n/FormatterContext';

interface Departure {
  hasStarted: boolean;
  /** True from Start route until Leave now or the first arrival. */
  canLeaveNow: boolean;
  /** Opens the driving view, and does not edit the job. */
  startRoute: () => void;
  /** Sets the job's date and departure time to the current minute. */
  leaveNow: () => Promise<void>;
}

export function useDeparture(job: Job): Departure {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const saveUndoableEdit = useUndoableEdit(job.id);
  const [hasStarted, setHasStarted] = useState(job.state === 'in_progress');
  const [confirmedTime, setConfirmedTime] = useState<string | null>(null);
  const isBeforeFirstArrival = job.state === 'draft' || job.state === 'planned';

  async function leaveNow(): Promise<void> {
    const now = new Date();
    const time = formatWallClockTime(now);
    setConfirmedTime(time);
    await saveUndoableEdit({
      applyEdit: storedJob =>
        updateJobDetails(storedJob, {
          date: formatIsoDate(now),
          departureTime: time,
        }),
      revertEdit: (storedJob, { date, departureTime }) =>
        updateJobDetails(storedJob, { date, departureTime }),
      message: t('route.departure.updated', { time: formatTime(time) }),
    });
  }

  return {
    hasStarted,
    canLeaveNow:
      hasStarted && isBeforeFirstArrival && job.departureTime !== confirmedTime,
    startRoute: () => setHasStarted(true),
    leaveNow,
  };
}
