import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../src/i18n/FormatterContext';
import { useCompany } from '../api/company';
import { Banner } from '../components/Banner';

export function ContractBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const company = useCompany().data;
  if (!company || company.contractState === 'active') {
    return null;
  }
  return (
    <Banner tone={company.contractState === 'grace' ? 'warning' : 'error'}>
      {t(`shell.contract.${company.contractState}`, {
        date: formatDate(company.graceEndDate),
      })}
    </Banner>
  );
}
