import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob } from '../../../../testing/builders';
import { buildProfile } from '../../../../testing/createSyncFixture';
import { pressButton } from '../../../../testing/pressButton';
import {
  FRESH_INSTALL,
  renderRootNavigator,
} from '../../../../testing/renderRootNavigator';
import { ApiError } from '../../../api/client';

const LINK_URL = 'siteround://link?code=ABCD2345';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

function createLinkHandler(memberId = 'member-1') {
  return jest.fn(() => ({
    accessToken: 'new-token',
    expiresAt: '2099-01-01T00:00:00.000Z',
    memberId,
    role: 'member',
    company: buildProfile(),
  }));
}

async function renderLink(handleLink = createLinkHandler()) {
  const result = await renderRootNavigator({
    ...FRESH_INSTALL,
    apiHandlers: { 'POST /link': handleLink },
  });
  await pressButton('Skip');
  return result;
}

async function submitCode(code = 'ABCD2345') {
  fireEvent.changeText(await screen.findByLabelText('Link code'), code);
  await pressButton('Link this phone');
}

describe('the form', () => {
  it("prefills the phone's name", async () => {
    await renderLink();

    expect(screen.getByLabelText('Device name')).toHaveDisplayValue(
      'Test phone',
    );
  });

  it.each(['abcd2345', ' abcd 2345\n', 'ABCD-2345', 'Ab Cd–23 45'])(
    'sends the pasted text %j as ABCD2345',
    async text => {
      const handleLink = createLinkHandler();
      await renderLink(handleLink);

      await submitCode(text);

      expect(handleLink).toHaveBeenCalledWith({
        code: 'ABCD2345',
        deviceName: 'Test phone',
      });
    },
  );

  it.each(['', 'ABCD234', 'ABCD1234'])(
    'refuses the incomplete code %j',
    async code => {
      await renderLink();

      await submitCode(code);

      expect(await screen.findByRole('alert')).toHaveTextContent(
        'Enter all 8 characters: letters A–Z and digits 2–9.',
      );
    },
  );

  it.each(['  ', 'x'.repeat(61)])('refuses the device name %j', async name => {
    await renderLink();
    fireEvent.changeText(screen.getByLabelText('Device name'), name);

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a name of 1 to 60 characters.',
    );
  });

  it.each([
    ['invalid_code', 400, 'Code not recognised'],
    ['expired_code', 400, /^This code has expired/],
    ['contract_inactive', 403, /^Your company's contract isn't active/],
    ['seat_limit', 403, /^All of your company's seats are in use/],
    ['rate_limited', 429, /^Too many attempts/],
    ['internal_error', 500, "This phone couldn't be linked. Try again."],
  ])('shows %s inline', async (code, status, expectedMessage) => {
    await renderLink(() => Promise.reject(new ApiError(code, '', status)));

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('says when the server is unreachable', async () => {
    await renderLink(null);

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      "Can't reach the company service, try again",
    );
  });

  it('clears the error when the code is edited', async () => {
    await renderLink(null);
    await submitCode();
    await screen.findByRole('alert');

    fireEvent.changeText(screen.getByLabelText('Link code'), 'ABCD2346');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });
});

describe('a link URL', () => {
  it('prefills the code without linking', async () => {
    const handleLink = createLinkHandler();
    const { openUrl } = await renderRootNavigator({
      ...FRESH_INSTALL,
      apiHandlers: { 'POST /link': handleLink },
    });

    await openUrl(LINK_URL);

    expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
    expect(handleLink).not.toHaveBeenCalled();
  });

  it('leaves the tour', async () => {
    const { openUrl } = await renderLink();
    await pressButton('Take a tour first');

    await openUrl(LINK_URL);

    expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
  });

  it('tells a linked phone that it is already linked', async () => {
    const { openUrl } = await renderRootNavigator();

    await openUrl(LINK_URL);

    expect(
      await screen.findByText(/^This phone is already linked/),
    ).toBeOnTheScreen();
  });

  it.each(['siteround://link', 'siteround://jobs?code=ABCD2345'])(
    'is ignored when it is %s',
    async url => {
      const { openUrl } = await renderRootNavigator(FRESH_INSTALL);

      await openUrl(url);

      expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    },
  );
});

describe('after the server ends the session', () => {
  async function renderEndedSession(codeOwnerId = 'member-1') {
    const job = buildJob({ name: 'Meter readings' });
    const { services } = await renderRootNavigator({
      jobs: [job],
      apiHandlers: {
        'GET /company': () =>
          Promise.reject(new ApiError('unauthorized', '', 401)),
        'POST /link': createLinkHandler(codeOwnerId),
      },
    });
    await act(() => services.sync.syncNow());
    return { services, job };
  }

  it('says why the phone must be linked again', async () => {
    await renderEndedSession();

    expect(
      await screen.findByText(
        /^Its link to Nordic Facilities has expired or was removed/,
      ),
    ).toBeOnTheScreen();
  });

  it('opens the saved jobs read-only', async () => {
    await renderEndedSession();

    await pressButton('Open saved jobs');

    expect(await screen.findByText('Meter readings')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New job' })).toBeDisabled();
  });

  it('keeps the jobs when the same member links again', async () => {
    await renderEndedSession();

    await submitCode();

    expect(await screen.findByText('Meter readings')).toBeOnTheScreen();
  });

  it("counts the unsent work that another member's code would erase", async () => {
    await renderEndedSession('member-2');

    await submitCode();

    expect(
      await screen.findByText(/Not sent yet: 1 change$/),
    ).toBeOnTheScreen();
  });

  it('keeps the jobs when the wipe is cancelled', async () => {
    const { services, job } = await renderEndedSession('member-2');
    await submitCode();

    await pressButton('Cancel');

    expect(await services.jobs.getJob(job.id)).toMatchObject({
      name: 'Meter readings',
    });
  });

  it('starts with no jobs when the wipe is confirmed', async () => {
    await renderEndedSession('member-2');
    await submitCode();

    await pressButton('Erase and link');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });
});
