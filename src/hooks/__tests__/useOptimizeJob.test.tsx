import { act, screen, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../../testing/advanceTime';
import { buildJob, buildPlace, buildStop } from '../../../testing/builders';
import { noop } from '../../../testing/noop';
import { pressButton } from '../../../testing/pressButton';
import {
  type RenderOptions,
  renderWithServices,
} from '../../../testing/renderWithServices';
import { OptimizeProgressDialog } from '../../components/common/OptimizeProgressDialog';
import { OptimizeSavingBadge } from '../../components/common/OptimizeSavingBadge';
import { Button } from '../../components/ui';
import { removeStop } from '../../domain/job/stopEdits';
import type { Job, JobEdit } from '../../domain/job/types';
import { useJob } from '../useJob';
import { useOptimizeJob } from '../useOptimizeJob';
import { useOptimizeResult } from '../useOptimizeResult';

const INPUT_ORDER = ['Far', 'Near', 'Middle'];
const ESTIMATED_ORDER = ['Near', 'Middle', 'Far'];
const ROAD_ORDER = ['Middle', 'Far', 'Near'];

const JOB = buildJob({
  endMode: 'none',
  stops: [60.2, 60.18, 60.19].map((lat, index) =>
    buildStop({
      place: buildPlace({ lat, label: INPUT_ORDER[index] }),
      travelDurationS: 600,
    }),
  ),
});
const PLANNED_OFFLINE = {
  jobs: [{ ...JOB, state: 'planned' as const }],
  appState: { isOnline: false },
};
const DURATIONS = [
  [0, 420, 420, 60],
  [420, 0, 60, 420],
  [420, 420, 0, 420],
  [420, 60, 420, 0],
];

function OptimizeControls({ job }: { job: Job }) {
  const { startOptimize, cancelOptimize, progressStore } = useOptimizeJob(job);
  // A second hook instance stands for another screen.
  const { result, undoOptimize } = useOptimizeResult(job);
  return (
    <>
      <Button
        label="Optimize"
        onPress={() => {
          void startOptimize();
        }}
      />
      <Button label="Undo" onPress={undoOptimize} />
      <OptimizeSavingBadge result={result} onPress={noop} />
      <OptimizeProgressDialog
        progressStore={progressStore}
        onCancel={cancelOptimize}
      />
    </>
  );
}

function JobConsumer() {
  const { data: job } = useJob(JOB.id);
  return job && <OptimizeControls job={job} />;
}

/** Presses Optimize. The matrix request stays open until `sendMatrix`. */
async function startOptimizing(options: RenderOptions = {}) {
  let resolveMatrix: (matrix: unknown) => void = noop;
  const response = new Promise(resolve => {
    resolveMatrix = resolve;
  });
  const { services } = await renderWithServices(<JobConsumer />, {
    jobs: [JOB],
    apiHandlers: { 'POST /matrix': () => response },
    ...options,
  });
  await pressButton('Optimize');
  const getJob = () => services.jobs.getJob(JOB.id);
  return {
    getJob,
    getLabels: async () =>
      (await getJob())?.stops.map(stop => stop.place.label),
    editJob: (edit: JobEdit) => act(() => services.jobs.editJob(JOB.id, edit)),
    async sendMatrix() {
      resolveMatrix({ durations: DURATIONS, distances: DURATIONS });
      await advanceTime(100);
    },
  };
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

it('saves the order that is best on the roads, with its legs', async () => {
  const { getJob, sendMatrix } = await startOptimizing();

  await sendMatrix();

  expect(await getJob()).toMatchObject({
    state: 'planned',
    stops: ROAD_ORDER.map(label => ({ place: { label }, travelDurationS: 60 })),
  });
});

it('shows the saving on another screen', async () => {
  const { sendMatrix } = await startOptimizing();

  await sendMatrix();

  expect(
    screen.getByRole('button', { name: '12 min saved' }),
  ).toBeOnTheScreen();
});

it('hides the saving once the route is edited', async () => {
  const { editJob, sendMatrix } = await startOptimizing();
  await sendMatrix();

  await editJob(job => removeStop(job, JOB.stops[0].id));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: '12 min saved' })).toBeNull(),
  );
});

it('restores the previous order, legs and state on Undo', async () => {
  const { getJob, sendMatrix } = await startOptimizing();
  await sendMatrix();

  await pressButton('Undo');

  expect(await getJob()).toMatchObject({ state: 'draft', stops: JOB.stops });
});

it('changes nothing when cancelled', async () => {
  const { getLabels, sendMatrix } = await startOptimizing();

  await pressButton('Cancel');
  await sendMatrix();

  expect(await getLabels()).toEqual(INPUT_ORDER);
});

it('uses the estimate when the request fails', async () => {
  const { getLabels } = await startOptimizing({ apiHandlers: {} });

  await advanceTime(100);

  expect(await getLabels()).toEqual(ESTIMATED_ORDER);
});

it('uses the estimate when the server hangs', async () => {
  const { getLabels } = await startOptimizing();

  await advanceTime(5500);

  expect(await getLabels()).toEqual(ESTIMATED_ORDER);
});

it.each([
  ['Optimize anyway', ESTIMATED_ORDER],
  ['Keep current order', INPUT_ORDER],
])(
  'follows the answer "%s" about a road-timed order offline',
  async (answer, expected) => {
    const { getLabels } = await startOptimizing(PLANNED_OFFLINE);

    await pressButton(answer);
    await advanceTime(100);

    expect(await getLabels()).toEqual(expected);
  },
);

it('leaves the order alone when the route was edited meanwhile', async () => {
  const { editJob, getLabels, sendMatrix } = await startOptimizing();

  await editJob(job => removeStop(job, JOB.stops[1].id));
  await sendMatrix();

  expect(await getLabels()).toEqual(['Far', 'Middle']);
  expect(screen.getByText(/The job changed meanwhile/)).toBeOnTheScreen();
});

it('keeps an edit made meanwhile that does not affect the route', async () => {
  const { editJob, getJob, sendMatrix } = await startOptimizing();

  await editJob(job => ({ ...job, name: 'Renamed' }));
  await sendMatrix();

  expect(await getJob()).toMatchObject({ name: 'Renamed', state: 'planned' });
});

it('does not start without a session', async () => {
  await startOptimizing({ session: null });

  expect(screen.queryByRole('progressbar')).toBeNull();
});
