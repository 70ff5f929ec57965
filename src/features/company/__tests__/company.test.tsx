import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  buildCompany,
  buildJob,
  buildMedia,
  buildSession,
  buildStop,
} from '../../../../testing/builders';
import { buildProfile } from '../../../../testing/createSyncFixture';
import { pressButton } from '../../../../testing/pressButton';
import { renderRootNavigator } from '../../../../testing/renderRootNavigator';

const ACCEPTING_HANDLERS = {
  'GET /company': () => buildProfile(),
  'GET /jobs': () => ({ epoch: 0, jobs: [] }),
  'POST /sync': ({ items }) => ({
    epoch: 0,
    results: items.map(({ id }) => ({ id, status: 'accepted', revision: 1 })),
  }),
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

async function renderCompany(options = {}) {
  const result = await renderRootNavigator(options);
  await userEvent.press(await screen.findByText('Company'));
  return result;
}

describe('the scope', () => {
  it.each([
    [
      'member',
      { share: true },
      ['Allowed', 'Allowed', 'Admins only', 'Allowed'],
    ],
    ['admin', { share: true }, ['Allowed', 'Allowed', 'Allowed', 'Allowed']],
    [
      'admin',
      { share: false },
      ['Allowed', 'Allowed', 'Not allowed', 'Allowed'],
    ],
    [
      'admin',
      { export: false },
      ['Allowed', 'Not allowed', 'Allowed', 'Allowed'],
    ],
  ])(
    'is worded for the role %s with %j',
    async (role, scope, expectedBadges) => {
      await renderCompany({
        session: buildSession({ role }),
        company: buildCompany({ scope }),
      });

      const badges = screen.getAllByText(/^(Allowed|Admins only|Not allowed)$/);

      expect(badges.map(badge => badge.props.children)).toEqual(expectedBadges);
    },
  );
});

describe('the sync status', () => {
  it.each([
    ['1 change waiting', {}],
    ['Offline 1 change waiting', { appState: { isOnline: false } }],
    [
      'Sync paused 1 change waiting',
      { company: buildCompany({ contractState: 'expired' }) },
    ],
  ])('says "%s"', async (expectedText, options) => {
    await renderCompany({ jobs: [buildJob()], ...options });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says "Not connected" after a failed sync', async () => {
    await renderCompany();

    await pressButton('Sync now');

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  });

  it('shows the time of a completed sync', async () => {
    await renderCompany({ apiHandlers: ACCEPTING_HANDLERS });

    await pressButton('Sync now');

    expect(await screen.findByText('Last sync 10:00')).toBeOnTheScreen();
  });

  it.each([
    ['Synced with your company', { apiHandlers: ACCEPTING_HANDLERS }],
    ["Can't reach the company service, try again", {}],
    [/^You're offline\./, { appState: { isOnline: false } }],
  ])('answers Sync now with "%s"', async (expectedText, options) => {
    await renderCompany(options);

    await pressButton('Sync now');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Unlink', () => {
  async function pressDialogButton(name) {
    const dialog = await screen.findByLabelText('Unlink this phone?');
    await userEvent.press(within(dialog).getByRole('button', { name }));
  }

  it('counts the unsent changes and uploads', async () => {
    const stops = [buildStop({ media: [buildMedia(), buildMedia()] })];
    await renderCompany({ jobs: [buildJob({ stops })] });

    await pressButton('Unlink');

    expect(
      await screen.findByText('Not sent yet: 1 change, 2 uploads'),
    ).toBeOnTheScreen();
  });

  it('counts a rejected change as unsent', async () => {
    await renderCompany({
      rejectedJobs: [{ job: buildJob(), errorCode: 'stop_limit' }],
    });

    await pressButton('Unlink');

    expect(await screen.findByText('Not sent yet: 1 change')).toBeOnTheScreen();
  });

  it('removes its warning once Sync now has sent the work', async () => {
    await renderCompany({
      jobs: [buildJob()],
      apiHandlers: ACCEPTING_HANDLERS,
    });
    await pressButton('Unlink');

    await pressDialogButton('Sync now');

    await waitFor(() => expect(screen.queryByText(/^Not sent yet/)).toBeNull());
  });

  it('keeps the session when it is cancelled', async () => {
    const { services } = await renderCompany();
    await pressButton('Unlink');

    await pressDialogButton('Cancel');

    expect(services.store.getState().session).toEqual(buildSession());
  });

  it('opens Link when it is confirmed', async () => {
    await renderCompany();
    await pressButton('Unlink');

    await pressDialogButton('Unlink');

    expect(
      await screen.findByRole('heading', { name: 'Join your company' }),
    ).toBeOnTheScreen();
  });
});
