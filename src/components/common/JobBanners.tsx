import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../domain/job/types';
import { Banner } from '../ui';
import { AccessBanner } from './AccessBanner';

interface JobBannersProps {
  job: Pick<Job, 'syncState'>;
  onOpenConflict: () => void;
}

export function JobBanners({
  job,
  onOpenConflict,
}: JobBannersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AccessBanner />
      {job.syncState === 'conflict' && (
        <Banner
          tone="warning"
          icon={faCodeCompare}
          title={t('access.conflictBanner.title')}
          message={t('access.conflictBanner.message')}
          action={{
            label: t('access.conflictBanner.action'),
            onPress: onOpenConflict,
          }}
        />
      )}
    </>
  );
}
