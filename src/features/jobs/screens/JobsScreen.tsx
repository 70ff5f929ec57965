import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useImportFile } from '../../../hooks/useImportFile';
import { useJobArrivals } from '../../../hooks/useJobArrivals';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { TabScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useJobListMenu } from '../hooks/useJobListMenu';
import { useJobSections } from '../hooks/useJobSections';
import { useOpenJob } from '../hooks/useOpenJob';
import { useResumeJobInProgress } from '../hooks/useResumeJobInProgress';
import { JobsScreenView } from './JobsScreen.view';

export function JobsScreen({
  navigation,
}: TabScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const jobSections = useJobSections();
  const permissions = usePermissions();
  const syncStatus = useSyncStatus();
  const isScreenFocused = useIsFocused();
  const openJob = useOpenJob();
  const importFile = useImportFile();
  const { openJobMenu, jobMenu } = useJobListMenu();
  const refresh = useMutation({ mutationFn: () => sync.syncNow() });

  useResumeJobInProgress();
  useJobArrivals(job =>
    showToast({
      tone: 'primary',
      message: t('jobs.arrival.message', {
        sender: job.sharedFrom,
        name: job.name,
      }),
      action: { label: t('jobs.arrival.open'), onPress: () => openJob(job) },
    }),
  );

  return (
    <>
      <JobsScreenView
        jobSections={jobSections}
        permissions={permissions}
        syncStatus={syncStatus}
        isRefreshing={refresh.isPending}
        isScreenFocused={isScreenFocused}
        actions={{
          openJob,
          openJobMenu,
          importFile,
          refreshJobs: () => refresh.mutate(),
          createJob: () => navigation.navigate('NewJob'),
          openSearch: () => navigation.navigate('JobSearch'),
          openArchive: () => navigation.navigate('Archive'),
          openRejectedChanges: () => navigation.navigate('RejectedChanges'),
        }}
      />
      {jobMenu}
    </>
  );
}
