import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  makeStopNext,
  moveStop,
  moveStopToEnd,
} from '../../../domain/job/stopEdits';
import { findStop } from '../../../domain/job/stopQueries';
import type { Job, Stop } from '../../../domain/job/types';
import { useUndoableEdit } from '../../../hooks/useUndoableEdit';
import { StopActionSheet } from '../components/StopActionSheet';
import type { RouteActions } from '../types';

const EDIT_BY_MOVE = { madeNext: makeStopNext, movedToEnd: moveStopToEnd };

interface StopMenu {
  openStopMenu: (stop: Stop) => void;
  /** The caller renders this element. */
  stopMenuSheet: ReactElement | undefined;
}

export function useStopMenu(
  job: Job,
  changeStopStatus: RouteActions['changeStopStatus'],
): StopMenu {
  const { t } = useTranslation();
  const saveUndoableEdit = useUndoableEdit(job.id);
  const [menu, setMenu] = useState({ stopId: '', isOpen: false });
  const selectedStop = findStop(job, menu.stopId);

  function saveMove(move: keyof typeof EDIT_BY_MOVE, stop: Stop): void {
    void saveUndoableEdit({
      applyEdit: storedJob => EDIT_BY_MOVE[move](storedJob, stop.id),
      revertEdit: (storedJob, { pinnedStopId }) => ({
        ...moveStop(storedJob, stop.id, stop.seq),
        pinnedStopId,
      }),
      message: t(`route.${move}`, { stop: stop.place.label }),
    });
  }

  return {
    openStopMenu: useCallback(
      stop => setMenu({ stopId: stop.id, isOpen: true }),
      [],
    ),
    stopMenuSheet: selectedStop && (
      <StopActionSheet
        isOpen={menu.isOpen}
        job={job}
        stop={selectedStop}
        onMakeNext={stop => saveMove('madeNext', stop)}
        onMoveToEnd={stop => saveMove('movedToEnd', stop)}
        onChangeStatus={changeStopStatus}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    ),
  };
}
