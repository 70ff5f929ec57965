import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobState } from '../../../../src/domain/job/types';
import type { Tone } from '../../../../src/theme/tokens';
import { StatusBadge } from '../StatusBadge';
import { listCountedStops } from './stopLists';

const TONE_BY_STATE: Partial<Record<JobState, Tone>> = {
  in_progress: 'primary',
  completed: 'success',
};

export function JobBadge({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  if (job.stops.length > 0 && listCountedStops(job).length === 0) {
    return (
      <StatusBadge tone="neutral" label={t('common.stopStatus.withdrawn')} />
    );
  }
  if (job.returnedAt !== null) {
    return <StatusBadge tone="warning" label={t('common.jobBadge.returned')} />;
  }
  const state =
    job.stateBeforeArchive === 'completed' ? 'completed' : job.state;
  return (
    <StatusBadge
      tone={TONE_BY_STATE[state] ?? 'neutral'}
      label={t(`common.jobState.${state}`)}
    />
  );
}
