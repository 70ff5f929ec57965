import { screen } from '@testing-library/react-native';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

const job = buildCityJob();
const [firstStop, secondStop, ...laterStops] = job.stops;
const phoneJob = {
  ...recordVisits(job, ['done']),
  updatedAt: new Date('2027-01-08T08:47').toISOString(),
};
const companyJob = buildJob({
  ...job,
  name: 'Harbour round',
  stops: [secondStop, firstStop, ...laterStops.slice(0, -1)],
  updatedAt: new Date('2027-01-08T09:15').toISOString(),
});

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

function renderConflict(options = {}) {
  return renderMainStack(
    { conflicts: [{ phoneJob, companyJob }], ...options },
    [{ name: 'Conflict', params: { jobId: job.id } }],
  );
}

it.each(['Changed by you 08:47', 'Changed by Anna Korhonen 09:15'])(
  'says "%s"',
  async expectedText => {
    await renderConflict();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ['name', "Company's copy: Harbour round"],
  ['order', "Company's copy: 1. Harbour Dental 2. Northwind Pharmacy"],
  ['status', "This phone's copy: Done · 08:47"],
  ['stop list', "Company's copy: No"],
])('shows a different %s', async (_aspect, expectedLabel) => {
  await renderConflict();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ["Keep this phone's copy", 'City centre inspections'],
  ["Keep the company's copy", 'Harbour round'],
])('"%s" keeps the plan named %s', async (buttonName, expectedName) => {
  const { services } = await renderConflict();

  await pressButton(buttonName);

  expect(await services.jobs.getJob(job.id)).toMatchObject({
    name: expectedName,
    syncState: 'pending',
  });
});

it('locks the choice when the contract has expired', async () => {
  await renderConflict({ company: buildCompany({ contractState: 'expired' }) });

  expect(
    await screen.findByRole('button', { name: "Keep this phone's copy" }),
  ).toBeDisabled();
});

it('says when the job has no conflict', async () => {
  await renderConflict({ conflicts: [], jobs: [job] });

  expect(await screen.findByText('Nothing to choose')).toBeOnTheScreen();
});
