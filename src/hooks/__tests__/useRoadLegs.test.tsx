import { act } from '@testing-library/react-native';
import { advanceTime } from '../../../testing/advanceTime';
import { buildJob, buildPlace } from '../../../testing/builders';
import {
  type RenderOptions,
  renderWithServices,
} from '../../../testing/renderWithServices';
import type { Schemas } from '../../api/client';
import { updateRoute } from '../../domain/job/legs';
import type { Job } from '../../domain/job/types';
import { useJob } from '../useJob';
import { useRoadLegs } from '../useRoadLegs';

const LEG = { durationS: 60, distanceM: 500, polyline: '_p~iF~ps|U' };
const UNROUTABLE_LAT = 63;
const JOB = buildJob({ stopCount: 3, endMode: 'start' });

function RoadLegsConsumer() {
  useRoadLegs(useJob(JOB.id).data);
  return null;
}

function computeRoute({ points }: Schemas['PointsRequest']) {
  const legs = points
    .slice(1)
    .map((point, index) =>
      [point.lat, points[index].lat].includes(UNROUTABLE_LAT) ? null : LEG,
    );
  return { legs };
}

function moveSecondStop(job: Job, lat: number) {
  const stops = job.stops.map(stop =>
    stop.seq === 1 ? { ...stop, place: buildPlace({ lat }) } : stop,
  );
  return updateRoute(job, { stops });
}

async function renderConsumers(
  options: RenderOptions = {},
  element = <RoadLegsConsumer />,
) {
  const handleRoute = jest.fn(computeRoute);
  const { services, platform } = await renderWithServices(element, {
    jobs: [JOB],
    apiHandlers: { 'POST /route': handleRoute },
    ...options,
  });
  return {
    handleRoute,
    getDurations: async () => {
      const job = await services.jobs.getJob(JOB.id);
      return (
        job &&
        [...job.stops, job.endLeg].map(leg => leg?.travelDurationS ?? null)
      );
    },
    moveStop: (lat: number) =>
      act(() => services.jobs.editJob(JOB.id, job => moveSecondStop(job, lat))),
    setOnline: (isOnline: boolean) =>
      act(() => platform.connectivity.setState({ isOnline })),
  };
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

it('stores every leg of a job that has none', async () => {
  const { getDurations } = await renderConsumers();

  await advanceTime(1000);

  expect(await getDurations()).toEqual([60, 60, 60, 60]);
});

it('requests only the legs of a moved stop', async () => {
  const { handleRoute, moveStop } = await renderConsumers();
  await advanceTime(1000);

  await moveStop(60.2);
  await advanceTime(1000);

  const latitudes = handleRoute.mock.lastCall?.[0].points.map(({ lat }) => lat);
  expect(latitudes).toEqual([60.165, 60.2, 60.165]);
});

it('makes one request for a burst of edits', async () => {
  const { handleRoute, moveStop } = await renderConsumers();

  for (const lat of [60.2, 60.3, 60.4]) {
    await moveStop(lat);
    await advanceTime(200);
  }
  await advanceTime(1000);

  expect(handleRoute).toHaveBeenCalledTimes(1);
});

it('fetches legs again when an edit makes the same legs missing', async () => {
  const { getDurations, moveStop } = await renderConsumers();

  for (const lat of [60.1, 60.2, 60.3, 60.2]) {
    await moveStop(lat);
    await advanceTime(1000);
  }

  expect(await getDurations()).toEqual([60, 60, 60, 60]);
});

it('makes one request when two screens mount it', async () => {
  const { handleRoute } = await renderConsumers(
    {},
    <>
      <RoadLegsConsumer />
      <RoadLegsConsumer />
    </>,
  );

  await advanceTime(2000);

  expect(handleRoute).toHaveBeenCalledTimes(1);
});

it('stores the other legs when a stop is unroutable', async () => {
  const { getDurations, moveStop } = await renderConsumers();

  await moveStop(UNROUTABLE_LAT);
  await advanceTime(1000);

  expect(await getDurations()).toEqual([60, null, null, 60]);
});

it('stops requesting unroutable legs', async () => {
  const { handleRoute, moveStop } = await renderConsumers();
  await moveStop(UNROUTABLE_LAT);
  await advanceTime(2000);
  handleRoute.mockClear();

  await advanceTime(60_000);

  expect(handleRoute).not.toHaveBeenCalled();
});

it('makes no request without a session', async () => {
  const { handleRoute } = await renderConsumers({ session: null });

  await advanceTime(1000);

  expect(handleRoute).not.toHaveBeenCalled();
});

it('fetches the legs of an offline edit on reconnect', async () => {
  const { getDurations, moveStop, setOnline } = await renderConsumers();
  await advanceTime(1000);
  setOnline(false);
  await moveStop(60.2);
  await advanceTime(1000);
  expect(await getDurations()).toEqual([60, null, null, 60]);

  setOnline(true);
  await advanceTime(1000);

  expect(await getDurations()).toEqual([60, 60, 60, 60]);
});

it('retries after a failed request', async () => {
  const { getDurations, handleRoute } = await renderConsumers();
  handleRoute.mockImplementationOnce(() => {
    throw new Error('routing is unavailable');
  });

  await advanceTime(32_000);

  expect(await getDurations()).toEqual([60, 60, 60, 60]);
});
