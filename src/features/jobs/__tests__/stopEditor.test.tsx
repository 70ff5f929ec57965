import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { buildCityJob } from '../../../../testing/cityJob';
import { createFakeMapPage } from '../../../../testing/createFakeMapPage';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';
import { createPinPlace } from '../../../domain/geo/coordinatesText';
import { updateStopDetails } from '../../../domain/job/stopEdits';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T10:00') }));

/** Opens Harbour Dental, whose window is 09:00–09:30. */
async function openStopEditor(platformOverrides = {}, job = buildCityJob()) {
  const platform = { ...(await createFakePlatform()), ...platformOverrides };
  const { services } = await renderMainStack({ jobs: [job], platform }, [
    { name: 'StopEditor', params: { jobId: job.id, stopId: job.stops[1].id } },
  ]);
  return {
    job,
    services,
    getStoredStop: async () => (await services.jobs.getJob(job.id)).stops[1],
  };
}

async function movePinAndSave(emitEvent, center) {
  await pressButton(/Move the pin/);
  await act(async () => emitEvent({ type: 'centerChange', center }));
  await pressButton('Use this position');
  await pressButton('Save');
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

  await movePinAndSave(emitEvent, { lat: 60.1, lng: 24.9 });

  expect((await getStoredStop()).place).toEqual({
    label: 'Harbour Dental',
    address: 'Kirkkokatu 20, Helsinki',
    lat: 60.1,
    lng: 24.9,
  });
});

it('updates an address that is only coordinates when the pin is moved', async () => {
  const { MapWebView, emitEvent } = createFakeMapPage();
  const job = buildCityJob();
  job.stops[1].place = createPinPlace({ lat: 60.2, lng: 25 }, 'Gate');
  const { getStoredStop } = await openStopEditor({ MapWebView }, job);

  await movePinAndSave(emitEvent, { lat: 60.1, lng: 24.9 });

  expect((await getStoredStop()).place.address).toBe('60.100000, 24.900000');
});

it('keeps a window that changed while the form was open', async () => {
  const { job, services, getStoredStop } = await openStopEditor();
  fireEvent.changeText(await screen.findByLabelText('Stop name'), 'Dentist');
  const { id, place } = job.stops[1];
  await act(() =>
    services.jobs.editJob(job.id, storedJob =>
      updateStopDetails(storedJob, id, {
        place,
        windowStart: '11:00',
        windowEnd: '12:00',
      }),
    ),
  );

  await pressButton('Save');

  expect(await getStoredStop()).toMatchObject({
    place: { label: 'Dentist' },
    windowStart: '11:00',
    windowEnd: '12:00',
  });
});

it('asks before removing a stop of a job that exceeds the stop limit', async () => {
  const { services } = await openStopEditor();
  const { company } = services.store.getState();
  await act(async () =>
    services.store.setState({
      company: { ...company, scope: { ...company.scope, maxStopsPerJob: 3 } },
    }),
  );

  await pressButton('Remove stop');

  expect(
    await screen.findByRole('heading', { name: 'Remove Harbour Dental?' }),
  ).toBeOnTheScreen();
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
