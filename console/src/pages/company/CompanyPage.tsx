import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/company';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { ContractCard } from './ContractCard';
import { SeatsCard } from './SeatsCard';
import { SettingsForm } from './SettingsForm';

export function CompanyPage(): ReactElement {
  const { t } = useTranslation();
  const companyQuery = useCompany();
  return (
    <Page title={t('company.title')} description={t('company.description')}>
      <QueryContent query={companyQuery}>
        {company => (
          <>
            <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
              <ContractCard company={company} />
              <SeatsCard company={company} />
            </SimpleGrid>
            <SettingsForm settings={company.settings} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
