import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCityJob } from '../../../../testing/cityJob';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';
import { updateJobDetails } from '../../../domain/job/jobEdits';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T10:00') }));

it('keeps a date that changed while the form was open', async () => {
  const job = buildCityJob();
  const { services } = await renderMainStack({ jobs: [job] }, [
    { name: 'JobDetails', params: { jobId: job.id } },
  ]);
  fireEvent.changeText(await screen.findByLabelText('Job name'), 'Audit');
  await act(() =>
    services.jobs.editJob(job.id, storedJob =>
      updateJobDetails(storedJob, { date: '2027-02-01' }),
    ),
  );

  await pressButton('Save');

  expect(await services.jobs.getJob(job.id)).toMatchObject({
    name: 'Audit',
    date: '2027-02-01',
  });
});
