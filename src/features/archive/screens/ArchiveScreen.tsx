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
import { useArchiveLock } from '../hooks/useArchiveLock';
import { ArchiveScreenView } from './ArchiveScreen.view';

interface UnlockedArchiveProps extends Pick<
  MainScreenProps<'Archive'>,
  'navigation'
> {
  onLock: () => void;
}

function UnlockedArchive({
  navigation,
  onLock,
}: UnlockedArchiveProps): ReactElement {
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
        lockArchive: onLock,
        goBack: navigation.goBack,
        reloadJobs: query.refetch,
        loadMoreJobs: () =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage(),
        exportJob: ({ id }) => navigation.navigate('Export', { jobId: id }),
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
  const { status, isPrompting, unlockArchive, lockArchive } = useArchiveLock();
  if (status !== 'unlocked') {
    return (
      <LockedArchive
        status={status}
        isPrompting={isPrompting}
        onUnlock={unlockArchive}
        onBack={navigation.goBack}
      />
    );
  }
  // With its own provider, locking also closes an open Delete confirmation.
  return (
    <ConfirmProvider>
      <UnlockedArchive navigation={navigation} onLock={lockArchive} />
    </ConfirmProvider>
  );
}
