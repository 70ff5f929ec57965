import { type ReactElement, useState } from 'react';
import { createJob } from '../../../domain/job/factories';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { JobForm } from '../components/JobForm';
import { useNewJobDefaults } from '../hooks/useNewJobDefaults';

export function NewJobScreen({
  route,
  navigation,
}: MainScreenProps<'NewJob'>): ReactElement | null {
  const { jobs } = useServices();
  const importSource = route.params?.importSource;
  const loadedDefaults = useNewJobDefaults(importSource);
  // A job that arrives meanwhile reloads the defaults; the form must stay mounted.
  const [defaultValues, setDefaultValues] = useState(loadedDefaults);
  if (!defaultValues && loadedDefaults) {
    setDefaultValues(loadedDefaults);
  }

  return (
    defaultValues && (
      <JobForm
        mode="create"
        defaultValues={defaultValues}
        saveJob={details => jobs.addJob(createJob(details, new Date()))}
        onSaved={jobId =>
          importSource
            ? navigation.replace('ImportPreview', {
                jobId,
                source: importSource,
              })
            : navigation.replace('JobEditor', { jobId })
        }
      />
    )
  );
}
