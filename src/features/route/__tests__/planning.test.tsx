import { act, screen } from '@testing-library/react-native';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { buildCityJob } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { renderRoute } from './renderRoute';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T07:45') }));
afterEach(() => jest.useRealTimers());

it('summarizes distance, duration and finish time', async () => {
  await renderRoute(buildCityJob({ endMode: 'none' }));

  expect(screen.getByText('3.1 km')).toBeOnTheScreen();
  expect(screen.getByText('1 h 53 min')).toBeOnTheScreen();
  expect(screen.getByText('10:23')).toBeOnTheScreen();
});

it.each([
  ['road times', buildCityJob()],
  ['some straight-line times', buildCityJob({ endLeg: null })],
  ['straight-line times', buildJob({ stopCount: 2 })],
])('names the source as %s', async (source, job) => {
  await renderRoute(job, { appState: { isOnline: false } });

  expect(
    screen.getByText(`Leave 08:30 · ${source}`, { exact: false }),
  ).toBeOnTheScreen();
});

it('opens Stop detail from a pin', async () => {
  const job = buildCityJob();
  const stopId = job.stops[2].id;
  const { mapPage, getCurrentRoute } = await renderRoute(job);

  await act(async () =>
    mapPage.emitEvent({ type: 'pinPress', routeId: job.id, pinId: stopId }),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'StopDetail',
    params: { jobId: job.id, stopId },
  });
});

it('opens Stop detail from a row', async () => {
  const job = buildCityJob();
  const { getCurrentRoute } = await renderRoute(job);

  await pressButton(/^Stop 2, Harbour Dental/);

  expect(getCurrentRoute().params.stopId).toBe(job.stops[1].id);
});

it('opens the editor from the menu', async () => {
  const { getCurrentRoute } = await renderRoute(buildCityJob());

  await pressButton('More actions');
  await pressButton('Edit job');

  expect(getCurrentRoute().name).toBe('JobEditor');
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with scope.export %s, offers %i Export action',
  async (canExport, count) => {
    const company = buildCompany({ scope: { export: canExport } });
    await renderRoute(buildCityJob(), { company });

    await pressButton('More actions');

    expect(screen.queryAllByLabelText(/^Export/)).toHaveLength(count);
  },
);

it('opens the driving view without starting the job', async () => {
  const { getStoredJob } = await renderRoute(buildCityJob());

  await pressButton('Start route');

  expect(screen.getByText('Next · stop 1 of 6')).toBeOnTheScreen();
  expect((await getStoredJob()).state).toBe('planned');
});

it('moves the departure to the current minute with Leave now', async () => {
  const { getStoredJob } = await renderRoute(buildCityJob());

  await pressButton('Start route');
  await pressButton('Leave now');

  await screen.findByText('Leaving at 07:45');
  expect(await getStoredJob()).toMatchObject({
    date: '2027-01-09',
    departureTime: '07:45',
  });
});

it('leads to adding a stop when the job has none', async () => {
  const { getCurrentRoute } = await renderRoute(buildJob());

  await pressButton('Add stop');

  expect(getCurrentRoute().name).toBe('AddStops');
});

it('hides Start route when the contract has expired', async () => {
  const company = buildCompany({ contractState: 'expired' });

  await renderRoute(buildCityJob(), { company });

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start route' })).toBeNull();
});

it('mounts only the first rows of 200 stops', async () => {
  await renderRoute(buildJob({ stopCount: 200 }));

  expect(screen.getAllByLabelText(/^Stop \d+,/)).toHaveLength(10);
});
