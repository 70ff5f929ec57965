import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressPanel } from '../../../components/common/ProgressPanel';
import {
  AppBar,
  BottomBar,
  Button,
  ListSkeleton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import { RefusedFile } from '../components/ImportFallback';
import { JobFileContent } from '../components/JobFileContent';
import type { JobFileImportState } from '../hooks/useJobFileImport';

interface ImportJobFileViewProps extends JobFileImportState {
  fileName: string;
  onImport: () => void;
  onBack: () => void;
}

export function ImportJobFileScreenView({
  fileName,
  content,
  fraction,
  error,
  onImport,
  onBack,
}: ImportJobFileViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar
        title={t('jobFile.import.title')}
        subtitle={fileName}
        onBack={onBack}
      />
      {content && !error ? (
        <JobFileContent {...content} />
      ) : (
        <ScreenContent>
          {error ? (
            <RefusedFile error={error} onBack={onBack} />
          ) : (
            <ListSkeleton />
          )}
        </ScreenContent>
      )}
      {content && !error && (
        <BottomBar>
          {fraction === null ? (
            <Button label={t('jobFile.import.submit')} onPress={onImport} />
          ) : (
            <ProgressPanel
              label={t('jobFile.import.saving')}
              fraction={fraction}
              onCancel={onBack}
            />
          )}
        </BottomBar>
      )}
    </Screen>
  );
}
