import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/company';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { useJobPermissions } from '../../hooks/useJobPermissions';
import { DispatchSteps } from './DispatchSteps';

export function DispatchPage(): ReactElement {
  const { t } = useTranslation();
  const companyQuery = useCompany();
  const { canEdit } = useJobPermissions();
  if (companyQuery.data && canEdit) {
    return <DispatchSteps company={companyQuery.data} />;
  }
  return (
    <Page title={t('dispatch.title')}>
      <QueryContent query={companyQuery}>
        {() => (
          <EmptyState
            icon={faLock}
            tone="neutral"
            title={t('dispatch.locked')}
            message={t('errors.contract_inactive')}
          />
        )}
      </QueryContent>
    </Page>
  );
}
