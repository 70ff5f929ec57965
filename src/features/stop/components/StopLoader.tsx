import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import { findStop } from '../../../domain/job/stopQueries';
import { useJob } from '../../../hooks/useJob';
import type { StopParams } from '../../../navigation/types';
import { useEntryDrafts } from '../hooks/useEntryDrafts';
import type { LoadedStop } from '../types';
import { MissingStop } from './MissingStop';

interface StopLoaderProps {
  params: StopParams;
  renderStop: (loadedStop: LoadedStop) => ReactElement;
}

export function StopLoader({
  params,
  renderStop,
}: StopLoaderProps): ReactElement {
  const { jobId, stopId } = params;
  const { goBack } = useNavigation();
  const jobQuery = useJob(jobId);
  const draftsQuery = useEntryDrafts(params);
  const job = jobQuery.data;
  const drafts = draftsQuery.data;

  if (job === undefined || drafts === undefined) {
    const query = job === undefined ? jobQuery : draftsQuery;
    return <JobFallbackScreen query={query} onBack={goBack} />;
  }
  const stop = job && findStop(job, stopId);
  return stop ? (
    <Fragment key={stopId}>{renderStop({ job, stop, drafts })}</Fragment>
  ) : (
    <MissingStop drafts={drafts} onBack={goBack} />
  );
}
