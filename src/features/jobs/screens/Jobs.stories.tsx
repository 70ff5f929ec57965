import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { addDays } from 'date-fns/addDays';
import { buildCompany } from '../../../../testing/builders';
import { buildSyncStatus } from '../../../../testing/buildSyncStatus';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { noop } from '../../../../testing/noop';
import type { JobSummary } from '../../../domain/job/types';
import { formatIsoDate } from '../../../domain/time/wallClock';
import type { JobSections } from '../hooks/useJobSections';
import { JobSearchScreenView } from './JobSearchScreen.view';
import { JobsScreenView } from './JobsScreen.view';

const LONG_NAME =
  'Annual fire safety and emergency lighting checks, south side';
const cityJob = recordVisits(buildCityJob({ date: '2026-01-08' }), [
  'done',
  'done',
]);
const citySummary = { ...cityJob, stopCount: 6, doneCount: 2 };

function buildSummary(
  name: string,
  dayOffset: number,
  overrides: Partial<JobSummary>,
): JobSummary {
  const date = formatIsoDate(addDays(new Date(), dayOffset));
  return { ...citySummary, id: name, name, date, doneCount: 0, ...overrides };
}

const sharedJob = buildSummary('Meter readings, east', 3, {
  state: 'planned',
  stopCount: 42,
  shared: true,
});
const draftJob = buildSummary('Quarterly store audit', 4, {
  state: 'draft',
  stopCount: 18,
});
const completedJob = buildSummary('Fire safety checks', -1, {
  state: 'completed',
  doneCount: 6,
});

function buildSections(upcomingJobs: JobSummary[]): JobSections {
  return {
    status: 'success',
    sections: [
      { name: 'today', jobs: [citySummary], hasMore: false },
      { name: 'upcoming', jobs: upcomingJobs, hasMore: false },
      { name: 'earlier', jobs: [completedJob], hasMore: false },
    ],
    loadNextPage: noop,
    refetchSections: noop,
  };
}

const jobSections = buildSections([sharedJob, draftJob]);
const syncStatus = buildSyncStatus();

const meta = {
  title: 'Jobs/List',
  component: JobsScreenView,
  parameters: { services: { jobs: [cityJob] } },
  args: {
    jobSections,
    syncStatus,
    permissions: { canEdit: true, canImport: true },
    isRefreshing: false,
    isScreenFocused: true,
    actions: {
      openJob: noop,
      openJobMenu: noop,
      refreshJobs: noop,
      createJob: noop,
      importFile: noop,
      openSearch: noop,
      openArchive: noop,
      openRejectedChanges: noop,
    },
  },
} satisfies Meta<typeof JobsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Empty: Story = {
  args: { jobSections: { ...jobSections, sections: [] } },
};
export const Loading: Story = {
  args: { jobSections: { ...jobSections, status: 'pending' } },
};
export const LoadFailed: Story = {
  args: { jobSections: { ...jobSections, status: 'error' } },
};
export const Offline: Story = {
  args: { syncStatus: { ...syncStatus, isOnline: false, changeCount: 3 } },
};

export const GraceAndRejected: Story = {
  args: { syncStatus: { ...syncStatus, rejectedCount: 1 } },
  parameters: {
    services: { company: buildCompany({ contractState: 'grace' }) },
  },
};

export const ReadOnly: Story = {
  args: { permissions: { canEdit: false, canImport: false } },
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};

const longFields = {
  name: LONG_NAME,
  shared: true,
  sharedFrom: 'Anna-Maria Virtanen-Korhonen',
};

export const LongContent: Story = {
  args: {
    jobSections: buildSections([
      { ...sharedJob, ...longFields, stopCount: 200, syncState: 'conflict' },
    ]),
  },
  parameters: { services: { jobs: [{ ...cityJob, ...longFields }] } },
};

function buildSearchStory(text: string, jobs: JobSummary[]): Story {
  const results = jobs.map((job, index) => ({
    job,
    matchedPlace: index > 0 ? cityJob.stops[1].place : null,
  }));
  const actions = {
    setText: noop,
    openJob: noop,
    openJobMenu: noop,
    retrySearch: noop,
    goBack: noop,
  };
  return {
    render: () => (
      <JobSearchScreenView
        text={text}
        status="success"
        results={results}
        actions={actions}
      />
    ),
  };
}

export const SearchIdle = buildSearchStory('', []);
export const SearchEmpty = buildSearchStory('Lighthouse', []);
export const SearchResults = buildSearchStory('Harbour', [
  { ...draftJob, name: 'Harbour audit' },
  completedJob,
]);
