import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobLoader } from '../../../hooks/JobLoader';
import { getStopTableQuery } from '../../../hooks/stopTableQuery';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../services/ServicesContext';
import { ImportFallback, ImportLocked } from '../components/ImportFallback';
import { ImportSession } from '../components/ImportSession';
import { useRememberedMapping } from '../hooks/useRememberedMapping';
import { useTemporaryFile } from '../hooks/useTemporaryFile';

export function ImportPreviewScreen({
  navigation,
  route,
}: MainScreenProps<'ImportPreview'>): ReactElement {
  const { jobId, source } = route.params;
  const { t } = useTranslation();
  const { canImport } = usePermissions();
  const { data: table, error } = useQuery(
    getStopTableQuery(usePlatform().files, source),
  );
  const { initialMapping, saveMapping } = useRememberedMapping(table);
  useTemporaryFile(source.kind === 'file' ? source.path : null);

  const sourceName =
    source.kind === 'file'
      ? source.name
      : t(`stopImport.sources.${source.kind}`);
  if (!canImport) {
    return <ImportLocked onBack={navigation.goBack} />;
  }
  if (!table || !initialMapping) {
    return (
      <ImportFallback
        sourceName={sourceName}
        error={error}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <JobLoader
      jobId={jobId}
      renderJob={job => (
        <ImportSession
          job={job}
          table={table}
          sourceName={sourceName}
          initialMapping={initialMapping}
          onMappingChange={saveMapping}
        />
      )}
    />
  );
}
