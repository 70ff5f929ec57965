import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from '../../../../testing/advanceTime';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { renderRoute } from './renderRoute';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T08:47') }));
afterEach(() => jest.useRealTimers());

/** The current stop is 2, Harbour Dental. */
function renderDrivingRoute(options) {
  return renderRoute(recordVisits(buildCityJob(), ['done']), options);
}

/** Queries the label, because the rows of done stops also contain "Done". */
function pressDone() {
  return userEvent.press(screen.getByLabelText('Done'));
}

it('shows the waiting time of an early arrival', async () => {
  await renderDrivingRoute();

  expect(screen.getByText('Wait 11 min')).toBeOnTheScreen();
});

it('hands the current stop to the navigation chooser', async () => {
  await renderDrivingRoute();

  await pressButton('Navigate');

  expect(await screen.findByText('Kirkkokatu 20, Helsinki')).toBeOnTheScreen();
});

it('stays on the stop after Arrived', async () => {
  await renderDrivingRoute();

  await pressButton('Arrived');

  expect(await screen.findByText('On site · stop 2 of 6')).toBeOnTheScreen();
});

it('advances with haptic feedback after Done', async () => {
  const { platform } = await renderDrivingRoute();
  const playFeedback = jest.spyOn(platform.haptics, 'playFeedback');

  await pressDone();

  expect(await screen.findByText('Next · stop 3 of 6')).toBeOnTheScreen();
  expect(playFeedback).toHaveBeenCalledWith('success');
});

it('finishes one stop on a double tap of Done', async () => {
  const { getStoredJob } = await renderDrivingRoute();

  await pressDone();
  await screen.findByText('Next · stop 3 of 6');
  await pressDone();

  await advanceTime(500);
  expect((await getStoredJob()).stops[2].status).toBe('pending');
});

it('sends the new statuses to the map', async () => {
  const { mapPage } = await renderDrivingRoute();

  await pressDone();

  await screen.findByText('Next · stop 3 of 6');
  const { pins } = mapPage.listCommands('setScene').at(-1).scene.routes[0];
  expect(pins.slice(1, 3).map(pin => pin.status)).toEqual(['done', 'current']);
});

it.each([
  ['Skip stop', 'Out of time', 'skipped', 'out_of_time'],
  ['Mark failed', 'No access', 'failed', 'no_access'],
  ['Skip stop', 'Continue without a reason', 'skipped', null],
])('saves %s with %s', async (action, choice, status, statusReason) => {
  const { getStoredJob } = await renderDrivingRoute();

  await pressButton('Actions for Harbour Dental');
  await pressButton(action);
  await pressButton(choice);

  await screen.findByText('Next · stop 3 of 6');
  const { stops } = await getStoredJob();
  expect(stops[1]).toMatchObject({ status, statusReason });
});

it.each([
  ['Harbour Dental', ['Mark done']],
  ['Harbour Dental', ['Skip stop', 'Cancelled']],
  ['Harbour Dental', ['Move to end']],
  ['Linden Bakery', ['Make next']],
])('restores stops and road legs on Undo: %s, %j', async (label, buttons) => {
  const { getStoredJob } = await renderDrivingRoute();
  const expectedStops = (await getStoredJob()).stops;
  for (const name of [`Actions for ${label}`, ...buttons]) {
    await pressButton(name);
  }

  await pressButton('Undo');

  await screen.findByText('Wait 11 min');
  expect((await getStoredJob()).stops).toEqual(expectedStops);
});

it('makes a later stop the current one', async () => {
  await renderDrivingRoute();

  await pressButton('Actions for Linden Bakery');
  await pressButton('Make next');

  expect(
    await screen.findByText('Bulevardi 8 · 15 min on site'),
  ).toBeOnTheScreen();
});

it('moves the current stop to the end', async () => {
  await renderDrivingRoute();

  await pressButton('Actions for Harbour Dental');
  await pressButton('Move to end');

  expect(
    await screen.findByLabelText(/^Stop 6, Harbour Dental/),
  ).toBeOnTheScreen();
});

it('puts the late stop on time with Optimize remaining', async () => {
  await renderDrivingRoute({ appState: { isOnline: false } });
  expect(screen.getByText(/4 min late/)).toBeOnTheScreen();

  await pressButton('Optimize remaining');
  await pressButton('Optimize anyway');
  await pressButton('OK');

  expect(screen.queryByText(/min late/)).toBeNull();
});

it('offers only Navigate when the contract has expired', async () => {
  const company = buildCompany({ contractState: 'expired' });

  await renderDrivingRoute({ company });

  expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Arrived|Done|Actions)/)).toEqual([]);
});

it('does not render an unchanged row of 200 stops again', async () => {
  // Arriving at the scheduled minute leaves every later ETA unchanged.
  const stops = buildJob({ stopCount: 200 }).stops.map(stop => ({
    ...stop,
    travelDurationS: 0,
    travelDistanceM: 0,
  }));
  await renderRoute(recordVisits(buildJob({ stops }), ['done']));
  const previousProps = screen.getByText('Stop 5').props;

  await pressButton('Arrived');

  await screen.findByText('On site · stop 2 of 200');
  expect(screen.getByText('Stop 5').props).toBe(previousProps);
});

it('shows the summary after the last stop', async () => {
  await renderRoute(recordVisits(buildJob({ stopCount: 2 }), ['done']));

  await pressDone();

  expect(await screen.findByText('Route complete')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('carries skipped and failed stops over to a new job', async () => {
  const statuses = ['done', 'skipped', 'failed'];
  const job = recordVisits(buildJob({ stopCount: 3 }), statuses);
  const { getCurrentRoute } = await renderRoute(job);

  await pressButton('Carry over 2 stops');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CopyJob',
    params: { jobId: job.id, stops: 'unfinished' },
  });
});
