import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedScreen } from '../../../components/common/LockedScreen';
import type { Job } from '../../../domain/job/types';
import { listMedia } from '../../../domain/jobFile/format';
import { JobLoader } from '../../../hooks/JobLoader';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { useJobExport } from '../hooks/useJobExport';
import { ExportScreenView } from './ExportScreen.view';

function JobExport({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { canExport } = usePermissions();
  const navigation = useNavigation();
  const { state, exportJob, cancelExport } = useJobExport();
  const [includesMedia, setIncludesMedia] = useState(true);

  if (!canExport) {
    return (
      <LockedScreen
        title={t('jobFile.export.lockedTitle')}
        message={t('jobFile.export.lockedMessage')}
        onBack={navigation.goBack}
      />
    );
  }

  const media = includesMedia ? listMedia(job) : [];
  const missingIds =
    state.step === 'incomplete' ? state.missingMedia.map(item => item.id) : [];
  return (
    <ExportScreenView
      job={job}
      state={state}
      includesMedia={includesMedia}
      actions={{
        cancelExport,
        setIncludesMedia,
        goBack: navigation.goBack,
        shareFile: () => exportJob(job, media),
        shareWithoutMissingMedia: () =>
          exportJob(
            job,
            media.filter(({ id }) => !missingIds.includes(id)),
          ),
      }}
    />
  );
}

export function ExportScreen({
  route,
}: MainScreenProps<'Export'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      renderJob={job => <JobExport job={job} />}
    />
  );
}
