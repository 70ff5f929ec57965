import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { buildCityJob } from '../../../../testing/cityJob';
import { createFakeMapPage } from '../../../../testing/createFakeMapPage';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T10:00') }));

/** Opens Harbour Dental, whose window is 09:00–09:30. */
async function openStopEditor(platformOverrides = {}) {
  const job = buildCityJob();
  const platform = { ...(await createFakePlatform()), ...platformOverrides };
  const { services } = await renderMainStack({ jobs: [job], platform }, [
    { name: 'StopEditor', params: { jobId: job.id, stopId: job.stops[1].id } },
  ]);
  return {
    getStoredStop: async () => (await services.jobs.getJob(job.id)).stops[1],
  };
}

it('rejects a window that ends when it starts', async () => {
  const { getStoredStop } = await openStopEditor({
    DateTimePicker: ({ onConfirm }) => (
      <Button
        title="Pick"
        onPress={() => onConfirm(new Date('2001-01-01T09:00'))}
      />
    ),
  });

  await pressButton('Arrive by, 09:30');
  await pressButton('Pick');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The window must end after it starts.',
  );
  expect((await getStoredStop()).windowEnd).toBe('09:30');
});

it('keeps the name and address when the pin is moved', async () => {
  const { MapWebView, emitEvent } = createFakeMapPage();
  const { getStoredStop } = await openStopEditor({ MapWebView });

  await pressButton(/Move the pin/);
  await act(async () =>
    emitEvent({ type: 'centerChange', center: { lat: 60.1, lng: 24.9 } }),
  );
  await pressButton('Use this position');
  await pressButton('Save');

  expect((await getStoredStop()).place).toEqual({
    label: 'Harbour Dental',
    address: 'Kirkkokatu 20, Helsinki',
    lat: 60.1,
    lng: 24.9,
  });
});

it('asks before discarding a typed name', async () => {
  await openStopEditor();
  fireEvent.changeText(await screen.findByLabelText('Stop name'), 'Dentist');

  await pressButton('Back');

  expect(
    await screen.findByRole('heading', { name: 'Discard your changes?' }),
  ).toBeOnTheScreen();
});

it('keeps a typed name after going back from the address search', async () => {
  await openStopEditor();
  fireEvent.changeText(await screen.findByLabelText('Stop name'), 'Dentist');
  await pressButton(/Kirkkokatu 20/);

  await pressButton('Back');

  expect(await screen.findByLabelText('Stop name')).toHaveDisplayValue(
    'Dentist',
  );
});
