import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { JobDetails } from '../../../domain/job/jobEdits';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { type JobFormInput, jobFormSchema } from '../formSchemas';
import { useEndpointPickers } from '../hooks/useEndpointPickers';
import { JobFormView } from './JobForm.view';

interface JobFormProps {
  mode: 'create' | 'edit';
  defaultValues: JobFormInput;
  saveJob: (
    details: Omit<JobDetails, 'manualOrder'>,
  ) => Promise<{ id: string }>;
  onSaved: (jobId: string) => void;
}

export function JobForm({
  mode,
  defaultValues,
  saveJob,
  onSaved,
}: JobFormProps): ReactElement {
  const { goBack } = useNavigation();
  const showSaveError = useSaveErrorToast();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(jobFormSchema),
    defaultValues,
  });
  const endpoints = useWatch({ control, name: 'endpoints' });
  const { placePicker, endModeSheet, ...endpointActions } = useEndpointPickers(
    endpoints,
    changes =>
      setValue(
        'endpoints',
        { ...endpoints, ...changes },
        { shouldDirty: true, shouldValidate: formState.isSubmitted },
      ),
  );
  const disableDiscardGuard = useDiscardGuard(
    formState.isDirty && !placePicker,
  );

  const submitForm = handleSubmit(
    async ({ endpoints: validEndpoints, ...fields }) => {
      try {
        const { id } = await saveJob({ ...fields, ...validEndpoints });
        disableDiscardGuard();
        onSaved(id);
      } catch (error) {
        showSaveError(error);
      }
    },
  );

  return (
    <>
      {placePicker ?? (
        <JobFormView
          mode={mode}
          control={control}
          actions={{ ...endpointActions, submitForm, goBack }}
        />
      )}
      {endModeSheet}
    </>
  );
}
