import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobState, JobSummary } from '../../domain/job/types';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui';

const TONE_BY_STATE: Record<JobState, Tone> = {
  draft: 'neutral',
  planned: 'neutral',
  in_progress: 'primary',
  completed: 'success',
  archived: 'neutral',
};

interface JobBadgesProps {
  job: Pick<
    JobSummary,
    'state' | 'shared' | 'sharedFrom' | 'returnedAt' | 'syncState'
  >;
}

/** Sibling badges, for a wrapping row. */
export function JobBadges({ job }: JobBadgesProps): ReactElement {
  const { t } = useTranslation();
  const sharedLabel = job.sharedFrom
    ? t('common.jobBadge.sharedBy', { name: job.sharedFrom })
    : t('common.jobBadge.shared');
  return (
    <>
      <Badge
        tone={TONE_BY_STATE[job.state]}
        label={t(`common.jobState.${job.state}`)}
      />
      {job.shared && (
        <Badge tone="shared" icon={faUserGroup} label={sharedLabel} />
      )}
      {job.returnedAt !== null && (
        <Badge icon={faRotateLeft} label={t('common.jobBadge.returned')} />
      )}
      {job.syncState === 'conflict' && (
        <Badge
          tone="warning"
          icon={faCodeCompare}
          label={t('common.jobBadge.conflict')}
        />
      )}
    </>
  );
}
