import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptimizeProgressDialog } from '../../../components/common/OptimizeProgressDialog';
import { ActionSheet } from '../../../components/ui';
import {
  type JobDetails,
  updateJobDetails,
} from '../../../domain/job/jobEdits';
import type { Job } from '../../../domain/job/types';
import { JobLoader } from '../../../hooks/JobLoader';
import { useEditJob } from '../../../hooks/useEditJob';
import { useImportActions } from '../../../hooks/useImportFile';
import { useOptimizeJob } from '../../../hooks/useOptimizeJob';
import { usePermissions } from '../../../hooks/usePermissions';
import { useRoadLegs } from '../../../hooks/useRoadLegs';
import { useSchedule } from '../../../hooks/useSchedule';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { JobMenu } from '../components/JobMenu';
import { useEndpointPickers } from '../hooks/useEndpointPickers';
import { useStopListActions } from '../hooks/useStopListActions';
import {
  JobEditorScreenView,
  type JobEditorScreenViewProps,
} from './JobEditorScreen.view';

function JobEditor({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const jobId = job.id;
  const permissions = usePermissions();
  const canEdit = permissions.canEdit && job.state !== 'archived';
  const schedule = useSchedule(job);
  const editJob = useEditJob(jobId);
  const importActions = useImportActions(jobId);
  const { startOptimize, cancelOptimize, progressStore } = useOptimizeJob(job);
  const { stopMenu, ...stopActions } = useStopListActions(job);
  const { placePicker, endModeSheet, ...endpointActions } = useEndpointPickers(
    job,
    saveDetails,
  );
  const [openSheet, setOpenSheet] = useState<'menu' | 'import' | null>(null);
  useRoadLegs(job);

  function saveDetails(changes: Partial<JobDetails>): void {
    void editJob(storedJob => updateJobDetails(storedJob, changes));
  }

  function openMap(): void {
    navigation.navigate('Route', { jobId }, { pop: true });
  }

  const actions: JobEditorScreenViewProps['actions'] = {
    ...stopActions,
    ...endpointActions,
    openMap,
    optimizeRoute: async () => (await startOptimize()) && openMap(),
    openStop: useCallback(
      stop =>
        navigation.navigate(canEdit ? 'StopEditor' : 'StopDetail', {
          jobId,
          stopId: stop.id,
        }),
      [navigation, canEdit, jobId],
    ),
    setManualOrder: manualOrder => saveDetails({ manualOrder }),
    editDetails: () => navigation.navigate('JobDetails', { jobId }),
    addStops: () => navigation.navigate('AddStops', { jobId }),
    scanStops: () => navigation.navigate('ScanStops', { jobId }),
    openConflict: () => navigation.navigate('Conflict', { jobId }),
    importStops: () => setOpenSheet('import'),
    openJobMenu: () => setOpenSheet('menu'),
    goBack: navigation.goBack,
  };

  return (
    <>
      {placePicker ?? (
        <JobEditorScreenView
          job={job}
          schedule={schedule}
          permissions={{ ...permissions, canEdit }}
          actions={actions}
        />
      )}
      <JobMenu
        job={job}
        screenActions={[
          {
            label: t('jobEditor.editDetails'),
            icon: faPen,
            onPress: actions.editDetails,
          },
        ]}
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        title={t('stopImport.title')}
        actions={importActions}
        isOpen={openSheet === 'import'}
        onClose={() => setOpenSheet(null)}
      />
      <OptimizeProgressDialog
        progressStore={progressStore}
        onCancel={cancelOptimize}
      />
      {endModeSheet}
      {stopMenu}
    </>
  );
}

export function JobEditorScreen({
  route,
}: MainScreenProps<'JobEditor'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      renderJob={job => <JobEditor key={job.id} job={job} />}
    />
  );
}
