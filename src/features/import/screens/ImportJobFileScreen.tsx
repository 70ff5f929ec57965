import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { ImportLocked } from '../components/ImportFallback';
import { useJobFileImport } from '../hooks/useJobFileImport';
import { useTemporaryFile } from '../hooks/useTemporaryFile';
import { ImportJobFileScreenView } from './ImportJobFileScreen.view';

export function ImportJobFileScreen({
  navigation,
  route,
}: MainScreenProps<'ImportJobFile'>): ReactElement {
  const { path, name } = route.params;
  const { t } = useTranslation();
  const { canImport } = usePermissions();
  const { saveJob, ...state } = useJobFileImport(path);
  useTemporaryFile(path);

  async function importJob(): Promise<void> {
    const jobId = await saveJob();
    if (jobId) {
      navigation.replace('JobEditor', { jobId });
      showToast({ message: t('jobFile.import.imported') });
    }
  }

  if (!canImport) {
    return <ImportLocked onBack={navigation.goBack} />;
  }
  return (
    <ImportJobFileScreenView
      {...state}
      fileName={name}
      onImport={importJob}
      onBack={navigation.goBack}
    />
  );
}
