import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildCompany } from '../../../../testing/builders';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { handleGeocode, renderImport } from './renderImport';

jest.useFakeTimers();

function renderPreview(text, options) {
  return renderImport('ImportPreview', {
    params: { source: { kind: 'text', text } },
    ...options,
  });
}

async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

it('adds the ready rows and reports the skipped one', async () => {
  const { getAddresses, getCurrentRoute } = await renderPreview(
    'address,name\nBulevardi 8,Linden\n,Granite Gym',
  );

  await pressButton('Add 1 stop');

  expect(
    await screen.findByText('1 stop added · 1 row skipped'),
  ).toBeOnTheScreen();
  expect(await getAddresses()).toEqual(['Bulevardi 8, Helsinki']);
  expect(getCurrentRoute().name).toBe('JobEditor');
});

it('stays open on an ambiguous row, which can be added afterwards', async () => {
  const { getAddresses } = await renderPreview('Bulevardi 8\nEsplanadi 2');
  await pressButton('Add 1 stop');
  await screen.findByRole('button', { name: 'Discard the rest' });

  await pressRadio('Eteläesplanadi 2, Helsinki');
  await pressButton('Add 1 stop');

  expect(await getAddresses()).toEqual([
    'Bulevardi 8, Helsinki',
    'Eteläesplanadi 2, Helsinki',
  ]);
});

it('offers no neighbouring door for a house number that does not exist', async () => {
  await renderPreview('Annankatu 902');

  expect(
    await screen.findByText('Row 1 · No number 902 on Annankatu'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('geocodes a failed row again after it is edited', async () => {
  await renderPreview('Annankatu 902');
  await pressButton('Edit row 1');

  fireEvent.changeText(screen.getByLabelText('Address'), 'Annankatu 20');
  await pressButton('Save and check');

  expect(
    await screen.findByText('Row 1 · Annankatu 20, Helsinki'),
  ).toBeOnTheScreen();
});

it('does not save a row until its invalid cell is corrected', async () => {
  await renderPreview('address,from\nBulevardi 8,25:00');

  await pressButton('Edit row 1');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /“25:00” isn't a clear time/,
  );
  expect(screen.getByRole('button', { name: 'Save and check' })).toBeDisabled();
});

it('names the rows that the stop limit drops', async () => {
  await renderPreview('Katu 1\nKatu 2\nKatu 3', {
    company: buildCompany({ scope: { maxStopsPerJob: 1 } }),
  });

  expect(await screen.findByText("Rows 2–3 won't be added")).toBeOnTheScreen();
});

it('lets the user skip a possible duplicate', async () => {
  await renderPreview('Bulevardi 8\nBulevardi 8, Helsinki');

  await pressButton('Skip row 2');

  expect(screen.getByRole('button', { name: 'Add 1 stop' })).toBeEnabled();
});

it('filters the rows by a count tile', async () => {
  await renderPreview('Bulevardi 8\nAnnankatu 902');

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Not found: 1' }),
  );

  expect(screen.getByText('Annankatu 902')).toBeOnTheScreen();
  expect(screen.queryByText('Bulevardi 8')).toBeNull();
});

it('retries after the service was unreachable', async () => {
  const apiHandlers = {};
  await renderPreview('Bulevardi 8', { apiHandlers });
  await screen.findByText(/the service is unreachable/);

  apiHandlers['POST /geocode'] = handleGeocode;
  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: 'Add 1 stop' }),
  ).toBeEnabled();
});

it('remembers the mapping of unknown headers for the next list', async () => {
  const {
    platform: { settingsStorage },
  } = await renderPreview('Kohde;Osoite\nLinden;Bulevardi 8');
  await userEvent.press(await screen.findByRole('switch'));
  await pressButton('Osoite, Not used');
  await pressRadio('Address');
  await pressButton('Use these columns');
  screen.unmount();

  await renderPreview('kohde;osoite\nKide;Yrjönkatu 25', {
    platform: { ...(await createFakePlatform()), settingsStorage },
  });

  expect(
    await screen.findByText('Row 1 · Yrjönkatu 25, Helsinki'),
  ).toBeOnTheScreen();
});

it('asks before corrections are discarded', async () => {
  await renderPreview('Esplanadi 2');
  await pressRadio('Eteläesplanadi 2, Helsinki');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('is locked when the scope forbids importing', async () => {
  await renderPreview('Bulevardi 8', {
    company: buildCompany({ scope: { import: false } }),
  });

  expect(
    await screen.findByText('Your company has turned importing off.'),
  ).toBeOnTheScreen();
});
