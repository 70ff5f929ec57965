import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCompany,
  buildJob,
  buildPlace,
} from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

it('locks New job when the contract has expired', async () => {
  await renderMainStack({
    company: buildCompany({ contractState: 'expired' }),
  });

  expect(await screen.findByRole('button', { name: 'New job' })).toBeDisabled();
});

it('counts the waiting changes while offline', async () => {
  await renderMainStack({ jobs: [buildJob()], appState: { isOnline: false } });

  expect(
    await screen.findByText('Offline · 1 change waiting'),
  ).toBeOnTheScreen();
});

it('reopens the route of the job in progress', async () => {
  await renderMainStack({ jobs: [recordVisits(buildCityJob(), ['done'])] });

  expect(
    await screen.findByRole('button', { name: 'Navigate' }),
  ).toBeOnTheScreen();
});

it('finds a job by the name of a stop', async () => {
  await renderMainStack({ jobs: [buildCityJob()] }, [{ name: 'JobSearch' }]);

  fireEvent.changeText(await screen.findByRole('searchbox'), 'aurora');

  expect(
    await screen.findByText('Has the stop Aurora Clinic, Rikhardinkatu 2'),
  ).toBeOnTheScreen();
});

it('refuses a new job without a start point', async () => {
  await renderMainStack({}, [{ name: 'NewJob' }]);

  await pressButton('Create job');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose where the route starts.',
  );
});

it("suggests the start point of the member's previous job", async () => {
  const previousJob = buildJob({
    date: '2027-01-07',
    start: buildPlace({ label: 'Depot' }),
  });

  await renderMainStack({ jobs: [previousJob] }, [{ name: 'NewJob' }]);

  expect(
    await screen.findByRole('button', { name: /Depot/ }),
  ).toBeOnTheScreen();
});

it('duplicates a job to the following day', async () => {
  await renderMainStack({ jobs: [buildCityJob()] });

  await pressButton('More actions: City centre inspections');
  await pressButton('Duplicate');
  await pressButton('Create job');

  expect(await screen.findByText('Sat 9 Jan · leave 08:30')).toBeOnTheScreen();
});
