import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { noop } from '../../../../testing/noop';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import type { Job } from '../../../domain/job/types';
import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { ReorderSheet } from '../components/ReorderSheet';
import { JobEditorScreenView } from './JobEditorScreen.view';

function buildJobArgs(job: Job) {
  return { job, schedule: computeSchedule(job) };
}

function buildLongJob(): Job {
  const name = 'Annual fire safety and emergency lighting checks, south side';
  const job = buildJob({ name, stopCount: 200, departureTime: '23:30' });
  const stops = job.stops.map(stop => ({
    ...stop,
    place: { ...stop.place, label: name },
  }));
  return { ...job, stops };
}

const meta = {
  title: 'Jobs/Editor',
  component: JobEditorScreenView,
  args: {
    ...buildJobArgs(buildCityJob()),
    permissions: { canEdit: true, canImport: true },
    actions: {
      chooseStart: noop,
      chooseEnd: noop,
      editDetails: noop,
      setManualOrder: noop,
      addStops: noop,
      importStops: noop,
      scanStops: noop,
      openConflict: noop,
      openStop: noop,
      openStopMenu: noop,
      moveStop: async () => null,
      openJobMenu: noop,
      openMap: noop,
      optimizeRoute: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof JobEditorScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Planned: Story = {};
export const Empty: Story = { args: buildJobArgs(buildCityJob({ stops: [] })) };
export const LongContent: Story = { args: buildJobArgs(buildLongJob()) };

export const Conflict: Story = {
  args: buildJobArgs(
    recordVisits(buildCityJob({ syncState: 'conflict' }), [
      'done',
      'failed',
      'skipped',
      'arrived',
    ]),
  ),
};

export const ReadOnly: Story = {
  args: { permissions: { canEdit: false, canImport: false } },
  parameters: {
    services: { company: buildCompany({ contractState: 'suspended' }) },
  },
};

export const StopMenu: Story = {
  render: args => (
    <>
      <JobEditorScreenView {...args} />
      <ReorderSheet
        isOpen
        stop={args.job.stops[2]}
        stopCount={6}
        onMove={noop}
        onRemove={noop}
        onClose={noop}
      />
    </>
  ),
};

function buildFallbackStory(status: 'pending' | 'error' | 'success'): Story {
  return {
    render: () => (
      <JobFallbackScreen query={{ status, refetch: noop }} onBack={noop} />
    ),
  };
}

export const Loading = buildFallbackStory('pending');
export const LoadFailed = buildFallbackStory('error');
export const Deleted = buildFallbackStory('success');
