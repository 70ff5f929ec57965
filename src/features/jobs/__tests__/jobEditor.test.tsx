import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCompany,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../../testing/builders';
import { buildCityJob } from '../../../../testing/cityJob';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T10:00') }));

function renderEditor({ job = buildCityJob(), ...options } = {}) {
  return renderMainStack({ jobs: [job], ...options }, [
    { name: 'JobEditor', params: { jobId: job.id } },
  ]);
}

const findButton = name => screen.findByRole('button', { name });

describe('the stop list', () => {
  it('moves a stop without dragging', async () => {
    await renderEditor();

    await pressButton('Reorder Esplanade Books');
    await pressButton('Move to top');

    expect(await findButton(/^Stop 1, Esplanade Books/)).toBeOnTheScreen();
  });

  it('restores a removed stop at its index on Undo', async () => {
    await renderEditor();
    await pressButton('Reorder Harbour Dental');
    await pressButton('Remove stop');
    await findButton(/^Stop 2, Esplanade Books/);

    await pressButton('Undo');

    expect(await findButton(/^Stop 2, Harbour Dental/)).toBeOnTheScreen();
  });

  it('asks before removing a stop that has media', async () => {
    await renderEditor({
      job: buildJob({ stops: [buildStop({ media: [buildMedia()] })] }),
    });

    await pressButton('Reorder Kaivokatu 1');
    await pressButton('Remove stop');

    expect(
      await screen.findByRole('heading', { name: 'Remove Kaivokatu 1?' }),
    ).toBeOnTheScreen();
  });
});

describe('adding a stop', () => {
  it('accepts typed coordinates offline', async () => {
    await renderEditor({ appState: { isOnline: false } });
    await pressButton('Add address');

    fireEvent.changeText(await screen.findByRole('searchbox'), '60.17, 24.94');
    await pressButton(/Dropped pin/);

    expect(await findButton('Done · 7 stops')).toBeOnTheScreen();
  });

  it('accepts the current location when the server is unreachable', async () => {
    const job = buildJob();
    const { services } = await renderEditor({ job });
    await pressButton('Add address');

    await pressButton('Current location');
    await findButton('Done · 1 stop');

    const { stops } = await services.jobs.getJob(job.id);
    expect(stops[0].place).toMatchObject({ lat: 60.1699, lng: 24.9445 });
  });

  it('replaces Current location with a Settings link when location is denied', async () => {
    const platform = await createFakePlatform();
    platform.permissions.checkPermission = async () => 'denied';
    await renderEditor({ platform });

    await pressButton('Add address');

    await findButton('Open Settings');
    expect(
      screen.queryByRole('button', { name: 'Current location' }),
    ).toBeNull();
  });

  it("names the company's limit when the job is full", async () => {
    await renderEditor({
      company: buildCompany({ scope: { maxStopsPerJob: 6 } }),
    });

    await pressButton('Add address');

    expect(
      await screen.findByText('Your company allows 6 stops per job.'),
    ).toBeOnTheScreen();
  });
});
