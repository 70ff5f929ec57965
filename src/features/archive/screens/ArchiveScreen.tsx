import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmProvider, showToast } from '../../../components/ui';
import { restoreJob } from '../../../domain/job/jobEdits';
import { useDeleteJob } from '../../../hooks/useDeleteJob';
import { useJobSummaries } from '../../../hooks/useJobSummaries';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { LockedArchive } from '../components/LockedArchive';
import { type ArchiveLock, useArchiveLock } from '../hooks/useArchiveLock';
import { ArchiveScreenView } from './ArchiveScreen.view';

interface UnlockedArchiveProps {
  lock: ArchiveLock;
  onBack: () => void;
}

function UnlockedArchive({ lock, onBack }: UnlockedArchiveProps): ReactElement {
  const { t } = useTranslation();
  const { jobs } = useServices();
  const showSaveError = useSaveErrorToast();
  const deleteJob = useDeleteJob();
  const query = useJobSummaries('archived');
  return (
    <ArchiveScreenView
      status={query.status}
      jobs={query.data ?? []}
      actions={{
        deleteJob,
        lockArchive: lock.lockArchive,
        goBack: onBack,
        reloadJobs: query.refetch,
        loadMoreJobs: () =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage(),
        viewJob: ({ id }) => lock.openJobScreen('JobEditor', id),
        exportJob: ({ id }) => lock.openJobScreen('Export', id),
        restoreJob: ({ id, name }) =>
          jobs
            .editJob(id, restoreJob)
            .then(
              () => showToast({ message: t('archive.restored', { name }) }),
              showSaveError,
            ),
      }}
    />
  );
}

export function ArchiveScreen({
  navigation,
}: MainScreenProps<'Archive'>): ReactElement {
  const lock = useArchiveLock();
  if (lock.status !== 'unlocked') {
    return (
      <LockedArchive
        status={lock.status}
        isPrompting={lock.isPrompting}
        onUnlock={lock.unlockArchive}
        onBack={navigation.goBack}
      />
    );
  }
  // With its own provider, locking also closes an open Delete confirmation.
  return (
    <ConfirmProvider>
      <UnlockedArchive lock={lock} onBack={navigation.goBack} />
    </ConfirmProvider>
  );
}
