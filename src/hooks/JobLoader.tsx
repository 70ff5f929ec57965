import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { JobFallbackScreen } from '../components/common/JobFallbackScreen';
import type { Job } from '../domain/job/types';
import { useJob } from './useJob';

interface JobLoaderProps {
  jobId: string;
  /** Returning undefined shows the fallback for a missing job. */
  renderJob: (job: Job) => ReactElement | undefined;
}

export function JobLoader({ jobId, renderJob }: JobLoaderProps): ReactElement {
  const { goBack } = useNavigation();
  const query = useJob(jobId);
  const content = query.data && renderJob(query.data);
  return content ?? <JobFallbackScreen query={query} onBack={goBack} />;
}
