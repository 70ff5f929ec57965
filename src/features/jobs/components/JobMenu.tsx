import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ui';
import type { Job } from '../../../domain/job/types';
import { useJobActions } from '../../../hooks/useJobActions';
import { useFormatter } from '../../../i18n/FormatterContext';

interface JobMenuProps {
  job: Job;
  /** The screen's own actions, listed before those of every job menu. */
  screenActions: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

export function JobMenu({
  job,
  screenActions,
  ...sheetProps
}: JobMenuProps): ReactElement {
  const { formatDate } = useFormatter();
  const jobActions = useJobActions(job);
  return (
    <ActionSheet
      title={job.name}
      subtitle={formatDate(job.date)}
      actions={[...screenActions, ...jobActions]}
      {...sheetProps}
    />
  );
}
