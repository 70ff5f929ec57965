import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import { LockedScreen } from '../../../components/common/LockedScreen';
import { listMedia } from '../../../domain/jobFile/format';
import { useJob } from '../../../hooks/useJob';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { useJobExport } from '../hooks/useJobExport';
import { ExportScreenView } from './ExportScreen.view';

export function ExportScreen({
  navigation,
  route,
}: MainScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { canExport } = usePermissions();
  const jobQuery = useJob(route.params.jobId);
  const job = jobQuery.data;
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
  if (!job) {
    return <JobFallbackScreen query={jobQuery} onBack={navigation.goBack} />;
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
