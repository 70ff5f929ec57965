import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { spyOnAppState } from '../../../../testing/spyOnAppState';
import { buildJobWithStop, renderStopDetail } from './renderStopDetail';

beforeEach(() => jest.useFakeTimers());

/** Every permission starts undetermined, and a request denies it. */
async function renderWithDeniedRequests() {
  const permissions = {
    checkPermission: jest.fn(async () => 'undetermined'),
    requestPermission: jest.fn(async () => 'denied'),
    openSystemSettings: jest.fn(),
  };
  const platform = { ...(await createFakePlatform()), permissions };
  await renderStopDetail(buildJobWithStop(), { platform });
  return permissions;
}

function getCaptureControlNames() {
  return screen
    .getAllByRole('button', { name: /^(Camera|Library|Record)$/ })
    .map(button => button.props.accessibilityLabel);
}

it.each([
  ['Camera', 'camera'],
  ['Library', 'photos'],
  ['Record', 'microphone'],
])(
  '%s requests only the %s permission',
  async (buttonName, expectedPermission) => {
    const { requestPermission } = await renderWithDeniedRequests();

    await pressButton(buttonName);

    expect(requestPermission.mock.calls).toEqual([[expectedPermission]]);
  },
);

it.each([
  ['Camera', ['Library', 'Record']],
  ['Library', ['Camera', 'Record']],
  ['Record', ['Camera', 'Library']],
])('a denial hides only %s', async (buttonName, expectedNames) => {
  await renderWithDeniedRequests();

  await pressButton(buttonName);

  await screen.findByRole('button', { name: 'Open Settings' });
  expect(getCaptureControlNames()).toEqual(expectedNames);
});

it('links to the system settings after a denial', async () => {
  const { openSystemSettings } = await renderWithDeniedRequests();
  await pressButton('Record');

  await pressButton('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('restores the control when the app returns with the permission', async () => {
  const setAppState = spyOnAppState();
  const { checkPermission } = await renderWithDeniedRequests();
  await pressButton('Record');
  await pressButton('Open Settings');

  checkPermission.mockResolvedValue('granted');
  setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Record' }),
  ).toBeOnTheScreen();
});
