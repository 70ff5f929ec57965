import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { createScannedLines } from '../scannedLines';
import { renderImport } from './renderImport';

jest.useFakeTimers();

async function renderScan(lines, deniedPermission) {
  const platform = await createFakePlatform();
  platform.textRecognizer.recognizeLines = async () => lines;
  platform.permissions.checkPermission = async permission =>
    permission === deniedPermission ? 'denied' : 'granted';
  return renderImport('ScanStops', { platform });
}

it('returns to the editor after pasted addresses are added', async () => {
  const { getCurrentRoute } = await renderImport('PasteStops');
  fireEvent.changeText(screen.getByLabelText('Addresses'), 'Bulevardi 8');

  await pressButton('Check addresses');
  await pressButton('Add 1 stop');

  await waitFor(() => expect(getCurrentRoute().name).toBe('JobEditor'));
});

it('imports the ticked lines of a photo, as corrected', async () => {
  const { getAddresses } = await renderScan([
    'Friday',
    'Bulevardi B',
    'Invoice 12',
  ]);
  await pressButton('Take a photo');
  await pressButton('Take photo');

  fireEvent.changeText(await screen.findByLabelText('Line 2'), 'Bulevardi 8');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Invoice 12' }));
  await pressButton('Check 1 address');
  await pressButton('Add 1 stop');

  expect(await getAddresses()).toEqual(['Bulevardi 8, Helsinki']);
});

it('deletes a photo once it is read', async () => {
  const { platform } = await renderScan(['Bulevardi 8']);

  await pressButton('Choose a photo');
  await screen.findByLabelText('Line 1');

  expect(platform.files.bytesByPath.size).toBe(0);
});

it('says so when a photo has no text', async () => {
  await renderScan([]);

  await pressButton('Choose a photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /No text was found/,
  );
});

it('hides only the camera button when the camera is denied', async () => {
  await renderScan([], 'camera');

  await screen.findByRole('button', { name: 'Open Settings' });

  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeEnabled();
});

it.each([
  ['Yrjönkatu 25 B', true],
  ['서울 중구 세종대로 110', true],
  ['10 Downing Street', true],
  ['Tel. 040 123 4567', false],
  ['Friday 8.1.2027', false],
  ['Opens 09:00', false],
])('preselects the line %s: %s', (text, isSelected) => {
  expect(createScannedLines([text])).toEqual([{ text, isSelected }]);
});
