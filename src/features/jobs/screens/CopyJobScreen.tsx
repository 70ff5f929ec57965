import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { copyJobPlan, type StopSelection } from '../../../domain/job/copyJob';
import type { Job } from '../../../domain/job/types';
import { formatIsoDate } from '../../../domain/time/wallClock';
import { JobLoader } from '../../../hooks/JobLoader';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { copyFormSchema } from '../formSchemas';
import { CopyJobScreenView } from './CopyJobScreen.view';

function CopyJobForm({
  job,
  selection,
}: {
  job: Job;
  selection: StopSelection;
}): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { jobs } = useServices();
  const showSaveError = useSaveErrorToast();
  const defaultDate = max([addDays(parseISO(job.date), 1), new Date()]);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(copyFormSchema),
    defaultValues: { name: job.name, date: formatIsoDate(defaultDate) },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    try {
      const copy = await jobs.addJob(
        copyJobPlan(job, { ...values, selection, now: new Date() }),
      );
      disableDiscardGuard();
      navigation.popToTop();
      navigation.navigate('JobEditor', { jobId: copy.id });
    } catch (error) {
      showSaveError(error);
    }
  });

  return (
    <CopyJobScreenView
      job={job}
      selection={selection}
      control={control}
      actions={{ submitForm, goBack: navigation.goBack }}
    />
  );
}

export function CopyJobScreen({
  route,
}: MainScreenProps<'CopyJob'>): ReactElement {
  const { jobId, stops } = route.params;
  return (
    <JobLoader
      jobId={jobId}
      renderJob={job => <CopyJobForm job={job} selection={stops} />}
    />
  );
}
