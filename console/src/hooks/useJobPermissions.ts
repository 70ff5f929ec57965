import { useCompany } from '../api/company';

/** Both are false until the company has loaded. */
export function useJobPermissions(): { canEdit: boolean; canExport: boolean } {
  const company = useCompany().data;
  const canEdit =
    company?.contractState === 'active' || company?.contractState === 'grace';
  return {
    canEdit,
    canExport: canEdit && company.settings.exportAudience !== 'nobody',
  };
}
