import { faAnglesDown } from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ui';
import { isStopFinished, isStopPending } from '../../../domain/job/stopQueries';
import type { Job, Stop, StopStatus } from '../../../domain/job/types';

interface StopActionSheetProps {
  isOpen: boolean;
  job: Job;
  stop: Stop;
  onMakeNext: (stop: Stop) => void;
  onMoveToEnd: (stop: Stop) => void;
  onChangeStatus: (stop: Stop, status: StopStatus) => void;
  onClose: () => void;
}

export function StopActionSheet({
  job,
  stop,
  onMakeNext,
  onMoveToEnd,
  onChangeStatus,
  ...sheetProps
}: StopActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const pendingStops = job.stops.filter(isStopPending);
  const actions = [
    {
      isAvailable: isStopPending(stop) && stop !== pendingStops[0],
      label: t('route.actions.makeNext'),
      icon: faAnglesUp,
      onPress: () => onMakeNext(stop),
    },
    {
      isAvailable: isStopPending(stop) && stop !== pendingStops.at(-1),
      label: t('route.actions.moveToEnd'),
      icon: faAnglesDown,
      onPress: () => onMoveToEnd(stop),
    },
    {
      isAvailable: stop.status !== 'done',
      label: t('route.actions.markDone'),
      icon: faCheck,
      onPress: () => onChangeStatus(stop, 'done'),
    },
    {
      isAvailable: !isStopFinished(stop),
      label: t('route.actions.skip'),
      icon: faForward,
      onPress: () => onChangeStatus(stop, 'skipped'),
    },
    {
      isAvailable: !isStopFinished(stop),
      label: t('route.actions.markFailed'),
      icon: faXmark,
      isDestructive: true,
      onPress: () => onChangeStatus(stop, 'failed'),
    },
    {
      isAvailable: stop.status !== 'pending',
      label: t('route.actions.reopen'),
      icon: faRotateLeft,
      onPress: () => onChangeStatus(stop, 'pending'),
    },
  ];
  return (
    <ActionSheet
      title={stop.place.label}
      subtitle={stop.place.address}
      actions={actions.filter(action => action.isAvailable)}
      {...sheetProps}
    />
  );
}
