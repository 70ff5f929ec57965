import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  buildCompany,
  buildJob,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { noop } from '../../../../testing/noop';
import { JobBanners } from '../../../components/common/JobBanners';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import { moveStopToEnd } from '../../../domain/job/stopEdits';
import type { Job } from '../../../domain/job/types';
import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { LeaveNowBanner } from '../components/LeaveNowBanner';
import { RouteMenu } from '../components/RouteMenu';
import { StopActionSheet } from '../components/StopActionSheet';
import { getRoutePhase } from '../routePhase';
import type { PositionTracker, RouteActions, RouteState } from '../types';
import { RouteScreenView } from './RouteScreen.view';

type Story = StoryObj<typeof RouteScreenView>;

const actions: RouteActions = {
  goBack: noop,
  openJobs: noop,
  openJobMenu: noop,
  openEditor: noop,
  openStop: noop,
  openStopMenu: noop,
  addStops: noop,
  optimizeRoute: noop,
  showOptimizeResult: noop,
  startRoute: noop,
  leaveNow: noop,
  startNavigation: noop,
  chooseNavigationApp: noop,
  changeStopStatus: noop,
  copyUnfinishedStops: noop,
};

const positionTracker: PositionTracker = {
  position: null,
  isDenied: false,
  requestPosition: async () => null,
  openSettings: noop,
};

export default {
  title: 'Route/Route',
  component: RouteScreenView,
  args: { actions, positionTracker },
} satisfies Meta<typeof RouteScreenView>;

function buildState(job: Job, overrides?: Partial<RouteState>): RouteState {
  return {
    job,
    schedule: computeSchedule(job),
    phase: getRoutePhase(job, false),
    canEdit: true,
    isScreenActive: true,
    isOnline: true,
    isLoadingRoadLegs: false,
    optimizeResult: null,
    ...overrides,
  };
}

function createStory(job: Job, overrides?: Partial<RouteState>): Story {
  return { args: { state: buildState(job, overrides) } };
}

const LONG_NAME =
  'Quarterly fire safety inspections, eastern harbour buildings';
const cityJob = buildCityJob();
const drivingJob = recordVisits(cityJob, ['done', 'done']);
const largeJob = buildJob({ name: LONG_NAME, stopCount: 200 });
const longNameJob = buildCityJob({
  departureTime: '23:30',
  stops: cityJob.stops.map(stop => ({
    ...stop,
    place: { ...stop.place, label: LONG_NAME },
  })),
});

export const Planning = createStory(cityJob, {
  optimizeResult: {
    outcome: 'reordered',
    savedDurationS: 720,
    savedDistanceM: 2100,
    avoidedLateCount: 0,
  },
});

export const Started: Story = {
  args: {
    state: buildState(cityJob, { phase: 'driving' }),
    banners: <LeaveNowBanner job={cityJob} onLeaveNow={noop} />,
  },
};

export const Driving: Story = {
  args: {
    state: buildState(drivingJob),
    positionTracker: {
      ...positionTracker,
      position: { lat: 60.16975, lng: 24.94924 },
    },
  },
};

export const Waiting = createStory(recordVisits(cityJob, ['done']));
export const OnSiteLate = createStory(
  recordVisits(cityJob, ['done', 'done', 'failed', 'arrived']),
);
export const Completed = createStory(
  recordVisits(cityJob, Array(6).fill('done')),
);
export const CompletedWithUnfinishedStops = createStory(
  recordVisits(cityJob, ['done', 'failed', 'done', 'done', 'done', 'skipped']),
);
export const Empty = createStory(buildJob());
export const OneStop = createStory(
  buildCityJob({
    stops: cityJob.stops.slice(0, 1),
    endMode: 'place',
    end: cityJob.stops[1].place,
    endLeg: null,
  }),
  { isLoadingRoadLegs: true },
);
export const StopsAtOneCoordinate = createStory(
  buildJob({
    stops: Array.from({ length: 9 }, (_, index) =>
      buildStop({ place: buildPlace({ label: `Flat ${index + 1}` }) }),
    ),
  }),
);
export const ManyStops = createStory(largeJob);
export const LongNames = createStory(
  recordVisits(longNameJob, ['done', 'done']),
);
export const Offline = createStory(
  moveStopToEnd(cityJob, cityJob.stops[0].id),
  { isOnline: false },
);

export const ReadOnly: Story = {
  args: {
    state: buildState(drivingJob, { canEdit: false }),
    banners: <JobBanners job={drivingJob} onOpenConflict={noop} />,
  },
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};

export const Conflict: Story = {
  args: {
    state: buildState(drivingJob),
    banners: (
      <JobBanners job={{ syncState: 'conflict' }} onOpenConflict={noop} />
    ),
  },
};

export const LocationDenied: Story = {
  args: {
    state: buildState(drivingJob),
    positionTracker: { ...positionTracker, isDenied: true },
  },
};

export const Menu: Story = {
  ...createStory(drivingJob),
  render: args => (
    <>
      <RouteScreenView {...args} />
      <RouteMenu
        isOpen
        jobActions={[]}
        state={args.state}
        actions={actions}
        onClose={noop}
      />
    </>
  ),
};

export const StopMenu: Story = {
  ...createStory(drivingJob),
  render: args => (
    <>
      <RouteScreenView {...args} />
      <StopActionSheet
        isOpen
        job={drivingJob}
        stop={drivingJob.stops[4]}
        onMakeNext={noop}
        onMoveToEnd={noop}
        onChangeStatus={noop}
        onClose={noop}
      />
    </>
  ),
};

export const Loading: Story = {
  render: () => (
    <JobFallbackScreen
      query={{ status: 'pending', refetch: noop }}
      onBack={noop}
    />
  ),
};
