import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanyJob } from '../../api/jobs';
import { Banner } from '../Banner';

export function DeletionBanner({
  companyJob,
}: {
  companyJob: CompanyJob;
}): ReactElement | null {
  const { t } = useTranslation();
  if (companyJob.hasVisitsAfterDeletion) {
    return <Banner tone="warning">{t('job.visitedAfterDeletion')}</Banner>;
  }
  return companyJob.isDeletedFromPhone ? (
    <Banner tone="warning">{t('job.deletedFromPhone')}</Banner>
  ) : null;
}
