import { screen, userEvent } from '@testing-library/react-native';
import { buildCompany, buildEntry } from '../../../../testing/builders';
import { recordVisits } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { buildJobWithStop, renderStopDetail } from './renderStopDetail';

const EDIT_CONTROLS = /Edit stop|Add entry|Camera|Library|Record|Mark done/;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T10:00') }));

it('labels the ETA as an estimate', async () => {
  await renderStopDetail();

  expect(screen.getByLabelText('Arrival · estimate, 08:49')).toBeOnTheScreen();
});

it('shows the recorded arrival in place of the estimate', async () => {
  await renderStopDetail(recordVisits(buildJobWithStop(), ['done', 'arrived']));

  expect(screen.getByLabelText('Arrival · recorded, 08:49')).toBeOnTheScreen();
});

it('shows the waiting time before the window opens', async () => {
  await renderStopDetail();

  expect(screen.getByText('Wait 11 min')).toBeOnTheScreen();
});

it('shows the minutes of a late arrival', async () => {
  await renderStopDetail(
    buildJobWithStop({ windowStart: null, windowEnd: '08:40' }),
  );

  expect(screen.getByText('9 min late')).toBeOnTheScreen();
});

it('copies the address', async () => {
  const { platform } = await renderStopDetail();
  const copyText = jest.spyOn(platform.clipboard, 'copyText');

  await pressButton(/^Copy address/);

  expect(copyText).toHaveBeenCalledWith('Kirkkokatu 20, Helsinki');
});

it('opens the stop editor', async () => {
  const { getCurrentRoute, params } = await renderStopDetail();

  await pressButton('Edit stop');

  expect(getCurrentRoute()).toMatchObject({ name: 'StopEditor', params });
});

it('marks the stop done and returns to the route', async () => {
  const { getCurrentRoute, getStoredStop } = await renderStopDetail();

  await pressButton('Mark done');

  expect((await getStoredStop()).status).toBe('done');
  expect(getCurrentRoute().name).toBe('Route');
});

it('shows the reason chosen for a failed stop', async () => {
  await renderStopDetail();

  await userEvent.press(screen.getByRole('radio', { name: 'Failed' }));
  await pressButton('No access');

  expect(await screen.findByText('Failed 10:00 · No access')).toBeOnTheScreen();
});

it('accepts a status for a withdrawn stop', async () => {
  const { getStoredStop } = await renderStopDetail(
    buildJobWithStop({ withdrawnAt: '2027-01-01T06:00:00.000Z' }),
  );
  expect(screen.getByText('Reassigned to a colleague')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Done' }));

  expect((await getStoredStop()).status).toBe('done');
});

it('has no edit controls when the contract has expired', async () => {
  await renderStopDetail(buildJobWithStop(), {
    company: buildCompany({ contractState: 'expired' }),
  });

  expect(screen.queryAllByRole('button', { name: EDIT_CONTROLS })).toHaveLength(
    0,
  );
  expect(screen.getByRole('radio', { name: 'Done' })).toBeDisabled();
});

it('has no edit controls in an archived job', async () => {
  await renderStopDetail({
    ...buildJobWithStop(),
    state: 'archived',
    stateBeforeArchive: 'planned',
  });

  expect(screen.queryAllByRole('button', { name: EDIT_CONTROLS })).toHaveLength(
    0,
  );
  expect(screen.getByText('This job is archived')).toBeOnTheScreen();
});

it('shows a note from an earlier visit to the same place', async () => {
  const job = buildJobWithStop();
  const entries = [buildEntry({ note: 'Door code is 4417' })];
  const earlierJob = {
    ...buildJobWithStop({ entries, status: 'done' }),
    date: '2026-12-08',
  };

  await renderStopDetail(job, { jobs: [job, earlierJob] });

  expect(await screen.findByText('Door code is 4417')).toBeOnTheScreen();
});
