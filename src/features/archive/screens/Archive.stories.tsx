import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { noop } from '../../../../testing/noop';
import type { JobSummary } from '../../../domain/job/types';
import { ArchivedJobMenu } from '../components/ArchivedJobMenu';
import { LockedArchive } from '../components/LockedArchive';
import type { ArchiveActions } from '../types';
import { ArchiveScreenView } from './ArchiveScreen.view';

type Story = StoryObj<typeof ArchiveScreenView>;

function buildSummary(overrides: Partial<JobSummary>): JobSummary {
  return {
    ...buildJob({ state: 'archived' }),
    stopCount: 18,
    doneCount: 18,
    ...overrides,
  };
}

const jobs = [
  buildSummary({ name: 'Fire safety checks', date: '2027-01-05' }),
  buildSummary({
    name: 'Meter readings, east',
    date: '2026-12-21',
    doneCount: 15,
    shared: true,
    returnedAt: '2026-12-21T14:00:00.000Z',
  }),
  buildSummary({ name: 'Quarterly store audit', date: '2026-10-12' }),
];

const actions: ArchiveActions = {
  viewJob: noop,
  restoreJob: noop,
  exportJob: noop,
  deleteJob: noop,
  loadMoreJobs: noop,
  reloadJobs: noop,
  lockArchive: noop,
  goBack: noop,
};

export default {
  title: 'Archive/Archive',
  component: ArchiveScreenView,
  args: { status: 'success', jobs: [], actions },
} satisfies Meta<typeof ArchiveScreenView>;

export const Default: Story = { args: { jobs } };
export const Empty: Story = {};
export const Loading: Story = { args: { status: 'pending' } };
export const LoadFailed: Story = { args: { status: 'error' } };

export const LongContent: Story = {
  args: {
    jobs: Array.from({ length: 40 }, () =>
      buildSummary({
        name: 'Lift and escalator inspections, shopping centres, second lot',
        stopCount: 200,
        shared: true,
        sharedFrom: 'Anna-Kaisa Virtanen-Lindqvist',
      }),
    ),
  },
};

export const Menu: Story = {
  render: args => (
    <>
      <ArchiveScreenView {...args} jobs={jobs} />
      <ArchivedJobMenu isOpen job={jobs[0]} actions={actions} onClose={noop} />
    </>
  ),
};

export const ReadOnlyMenu: Story = {
  ...Menu,
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};

function buildLockedStory(status: 'locked' | 'failed' | 'unavailable'): Story {
  return {
    render: () => (
      <LockedArchive
        status={status}
        isPrompting={false}
        onUnlock={noop}
        onBack={noop}
      />
    ),
  };
}

export const Locked = buildLockedStory('locked');
export const UnlockFailed = buildLockedStory('failed');
export const NoScreenLock = buildLockedStory('unavailable');
