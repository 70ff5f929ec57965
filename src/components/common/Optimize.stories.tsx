import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { createStore } from 'zustand/vanilla';
import { buildJob } from '../../../testing/builders';
import { noop } from '../../../testing/noop';
import type { Stop } from '../../domain/job/types';
import type {
  OptimizeProgress,
  OptimizeResult,
} from '../../domain/optimizer/types';
import { computeSchedule } from '../../domain/schedule/computeSchedule';
import { Card } from '../ui';
import { OptimizeProgressDialog } from './OptimizeProgressDialog';
import { OptimizeResultSheet } from './OptimizeResultSheet';
import { OptimizeSavingBadge } from './OptimizeSavingBadge';

const SAVING: OptimizeResult = {
  outcome: 'reordered',
  savedDurationS: 720,
  savedDistanceM: 4300,
  avoidedLateCount: 0,
};
const NO_SAVING = { ...SAVING, savedDurationS: 0, savedDistanceM: 0 };

function buildRouteArgs(
  stopCount: number,
  getOverrides: (stop: Stop) => Partial<Stop> = () => ({}),
) {
  const stops = buildJob({ stopCount }).stops.map(stop => ({
    ...stop,
    travelDurationS: 240,
    travelDistanceM: 900,
    ...getOverrides(stop),
  }));
  const job = buildJob({ stops, endMode: 'none' });
  return { job, schedule: computeSchedule(job) };
}

function renderProgress(progress: OptimizeProgress) {
  const store = createStore<OptimizeProgress | null>(() => progress);
  return <OptimizeProgressDialog progressStore={store} onCancel={noop} />;
}

export default {
  title: 'Common/Optimize',
  component: OptimizeResultSheet,
  args: {
    ...buildRouteArgs(6),
    isOpen: true,
    result: SAVING,
    onUndo: noop,
    onClose: noop,
  },
} satisfies Meta<typeof OptimizeResultSheet>;

type Story = StoryObj<typeof OptimizeResultSheet>;

export const Fetching: Story = {
  render: () => renderProgress({ phase: 'fetching', fraction: 0 }),
};

export const Searching: Story = {
  render: () => renderProgress({ phase: 'searching', fraction: 0.6 }),
};

export const Reordered: Story = {};

export const LateStops: Story = {
  args: {
    ...buildRouteArgs(6, ({ seq }) => (seq > 3 ? { windowEnd: '09:45' } : {})),
    result: { ...SAVING, savedDistanceM: -1200, avoidedLateCount: 1 },
  },
};

export const Offline: Story = {
  args: buildRouteArgs(6, () => ({ travelDurationS: null })),
};

export const Unchanged: Story = {
  args: { result: { ...NO_SAVING, outcome: 'unchanged' } },
};

export const Locked: Story = {
  args: { result: { ...NO_SAVING, outcome: 'locked' } },
};

export const LongContent: Story = {
  args: {
    ...buildRouteArgs(200, ({ place, seq }) => ({
      place: {
        ...place,
        label: 'Northern Harbour Regional Distribution and Service Centre 12',
      },
      windowStart: '09:00',
      windowEnd: '17:00',
      travelDurationS: seq === 0 ? null : 240,
    })),
    result: { ...SAVING, savedDurationS: 45_900, savedDistanceM: 412_000 },
  },
};

export const SavingBadge: Story = {
  render: () => (
    <Card>
      <OptimizeSavingBadge result={SAVING} onPress={noop} />
      <OptimizeSavingBadge result={NO_SAVING} onPress={noop} />
    </Card>
  ),
};
