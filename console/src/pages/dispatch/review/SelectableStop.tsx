import { Checkbox } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from '../CheckboxRow.module.css';

export interface StopSelection {
  selectedIds: ReadonlySet<string>;
  toggleStop: (stopId: string) => void;
}

interface SelectableStopProps {
  stopId: string;
  selection: StopSelection;
  children: ReactNode;
}

export function SelectableStop({
  stopId,
  selection,
  children,
}: SelectableStopProps): ReactElement {
  return (
    <label className={classes.row}>
      <Checkbox
        checked={selection.selectedIds.has(stopId)}
        onChange={() => selection.toggleStop(stopId)}
      />
      {children}
    </label>
  );
}
