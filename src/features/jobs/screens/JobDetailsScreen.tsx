import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import {
  type JobDetails,
  updateJobDetails,
} from '../../../domain/job/jobEdits';
import type { Job } from '../../../domain/job/types';
import { diffFields } from '../../../domain/sync/diffJob';
import { JobLoader } from '../../../hooks/JobLoader';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { JobForm } from '../components/JobForm';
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

function JobDetailsForm({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { jobs } = useServices();
  const [initialJob] = useState(job);

  // Unedited fields are omitted, because a sync can change them while the form is open.
  function saveJob(details: Partial<JobDetails>): Promise<Job> {
    const changes = diffFields(initialJob, details);
    const { endMode, end } = details;
    const isEndEdited = 'endMode' in changes || 'end' in changes;
    return jobs.editJob(job.id, storedJob =>
      updateJobDetails(
        storedJob,
        isEndEdited ? { ...changes, endMode, end } : changes,
      ),
    );
  }

  return (
    <JobForm
      mode="edit"
      defaultValues={getFormValues(initialJob)}
      saveJob={saveJob}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function JobDetailsScreen({
  route,
}: MainScreenProps<'JobDetails'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      renderJob={job => <JobDetailsForm job={job} />}
    />
  );
}
