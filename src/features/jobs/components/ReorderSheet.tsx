import { faAngleDown } from '@fortawesome/free-solid-svg-icons/faAngleDown';
import { faAnglesDown } from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faAngleUp } from '@fortawesome/free-solid-svg-icons/faAngleUp';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ui';
import type { Stop } from '../../../domain/job/types';

interface ReorderSheetProps {
  stop: Stop;
  stopCount: number;
  isOpen: boolean;
  onMove: (stop: Stop, targetIndex: number) => void;
  onRemove: (stop: Stop) => void;
  onClose: () => void;
}

/** Reorders a stop without dragging. */
export function ReorderSheet({
  stop,
  stopCount,
  onMove,
  onRemove,
  ...sheetProps
}: ReorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const lastIndex = stopCount - 1;
  const moves = [
    { name: 'first', icon: faAnglesUp, index: 0 },
    { name: 'up', icon: faAngleUp, index: Math.max(0, stop.seq - 1) },
    {
      name: 'down',
      icon: faAngleDown,
      index: Math.min(lastIndex, stop.seq + 1),
    },
    { name: 'last', icon: faAnglesDown, index: lastIndex },
  ] as const;
  const moveActions = moves
    .filter(({ index }) => index !== stop.seq)
    .map(({ name, icon, index }) => ({
      label: t(`jobEditor.reorder.${name}`),
      icon,
      onPress: () => onMove(stop, index),
    }));
  const removeAction = {
    label: t('jobEditor.remove.label'),
    icon: faTrash,
    isDestructive: true,
    onPress: () => onRemove(stop),
  };
  return (
    <ActionSheet
      title={stop.place.label}
      subtitle={t('jobEditor.reorder.hint')}
      actions={[...moveActions, removeAction]}
      {...sheetProps}
    />
  );
}
