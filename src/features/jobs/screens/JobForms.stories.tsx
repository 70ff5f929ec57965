import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { type UseFormProps, useForm } from 'react-hook-form';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { noop } from '../../../../testing/noop';
import { JobFormView } from '../components/JobForm.view';
import type {
  JobFormInput,
  JobFormOutput,
  StopFormValues,
} from '../formSchemas';
import { CopyJobScreenView } from './CopyJobScreen.view';
import { type Recipient, ShareJobScreenView } from './ShareJobScreen.view';
import { StopEditorScreenView } from './StopEditorScreen.view';

export default { title: 'Jobs/Forms' } satisfies Meta;

const job = recordVisits(buildCityJob(), ['done', 'done', 'failed']);
const actions = {
  submitForm: noop,
  goBack: noop,
  chooseStart: noop,
  chooseEnd: noop,
  changeAddress: noop,
  movePin: noop,
  openDetail: noop,
  removeStop: noop,
  setRecipient: noop,
};

function JobFormStory({
  values,
  errors,
}: {
  values: Partial<JobFormInput>;
  errors?: UseFormProps<JobFormInput>['errors'];
}) {
  const { control } = useForm<JobFormInput, unknown, JobFormOutput>({
    defaultValues: {
      name: 'Visits Fri 8 Jan',
      date: job.date,
      departureTime: '08:30',
      endpoints: { start: null, endMode: 'start', end: null },
      defaultDwellMin: '15',
      ...values,
    },
    errors,
  });
  return <JobFormView mode="create" control={control} actions={actions} />;
}

function StopFormStory({ windowEnd }: { windowEnd: string | null }) {
  const { label, ...location } = job.stops[1].place;
  const { control } = useForm<StopFormValues>({
    defaultValues: {
      label,
      location,
      window: { windowStart: '09:00', windowEnd },
    },
  });
  return (
    <StopEditorScreenView control={control} dwellMin={15} actions={actions} />
  );
}

function CarryOverStory() {
  const { control } = useForm({
    defaultValues: { name: job.name, date: '2027-01-11' },
  });
  return (
    <CopyJobScreenView
      job={job}
      selection="unfinished"
      control={control}
      actions={actions}
    />
  );
}

function buildShareStory(colleagues: Recipient[]): StoryObj {
  return {
    render: () => (
      <ShareJobScreenView
        jobName={job.name}
        colleagues={colleagues}
        recipient={colleagues[1] ?? null}
        isSending={false}
        actions={actions}
      />
    ),
  };
}

const errors = {
  name: { type: 'too_small' },
  endpoints: { type: 'invalid_type' },
};

export const NewJob: StoryObj = { render: () => <JobFormStory values={{}} /> };
export const NewJobInvalid: StoryObj = {
  render: () => (
    <JobFormStory
      values={{ name: '', defaultDwellMin: '500' }}
      errors={errors}
    />
  ),
};
export const EditStop: StoryObj = {
  render: () => <StopFormStory windowEnd={null} />,
};
export const EditStopInvalid: StoryObj = {
  render: () => <StopFormStory windowEnd="08:30" />,
};
export const CarryOver: StoryObj = { render: () => <CarryOverStory /> };
export const ShareEmpty = buildShareStory([]);
export const Share = buildShareStory(
  ['Mikko Laine', 'Sara Niemi', '김민준'].map(name => ({ id: name, name })),
);
