import type { ReactElement } from 'react';
import { updateJobDetails } from '../../../domain/job/jobEdits';
import type { Job } from '../../../domain/job/types';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { JobForm } from '../components/JobForm';
import { JobLoader } from '../components/JobLoader';
import type { JobFormInput } from '../formSchemas';

function getFormValues(job: Job): JobFormInput {
  const { name, date, departureTime, start, endMode, end } = job;
  return {
    name,
    date,
    departureTime,
    endpoints: { start, endMode, end },
    defaultDwellMin: String(job.defaultDwellMin),
  };
}

export function JobDetailsScreen({
  route,
  navigation,
}: MainScreenProps<'JobDetails'>): ReactElement {
  const { jobId } = route.params;
  const { jobs } = useServices();
  return (
    <JobLoader
      jobId={jobId}
      renderJob={job => (
        <JobForm
          mode="edit"
          defaultValues={getFormValues(job)}
          saveJob={details =>
            jobs.editJob(jobId, storedJob =>
              updateJobDetails(storedJob, details),
            )
          }
          onSaved={() => navigation.goBack()}
        />
      )}
    />
  );
}
