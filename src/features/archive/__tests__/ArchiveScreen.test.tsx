import { act, screen } from '@testing-library/react-native';
import { ArchiveScreen } from '..';
import { buildCompany, buildJob } from '../../../../testing/builders';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreens } from '../../../../testing/renderScreens';
import { spyOnAppState } from '../../../../testing/spyOnAppState';
import { archiveJob } from '../../../domain/job/jobEdits';

jest.useFakeTimers();

const job = archiveJob(buildJob({ name: 'Old audit', state: 'planned' }));

async function renderArchive({ result = 'success', ...options } = {}) {
  const setAppState = spyOnAppState();
  const authenticateUser = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 0, result)),
  );
  const platform = {
    ...(await createFakePlatform()),
    biometrics: { authenticateUser },
  };
  const rendered = await renderScreens(
    { Archive: ArchiveScreen, Export: null, JobEditor: null },
    [{ name: 'Archive' }],
    {
      platform,
      jobs: [job],
      ...options,
    },
  );
  return { ...rendered, setAppState, authenticateUser };
}

async function chooseAction(name) {
  await pressButton('More actions: Old audit');
  await pressButton(name);
}

describe('lock', () => {
  it.each([
    ['cancelled', /Use your fingerprint/],
    ['failed', /couldn't confirm/],
    ['unavailable', /Set a PIN or passcode/],
  ])('keeps the list hidden when the check is %s', async (result, message) => {
    await renderArchive({ result });

    await screen.findByRole('button', { name: 'Unlock', busy: false });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Old audit')).toBeNull();
  });

  it('hides the list and an open confirmation in the background', async () => {
    const { setAppState } = await renderArchive();
    await chooseAction('Delete');
    await screen.findByText('Delete “Old audit”?');

    setAppState('background');

    expect(
      screen.queryByText(/Old audit/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('locks when another job opens above it', async () => {
    const { navigationRef } = await renderArchive();
    await screen.findByText('Old audit');

    act(() => navigationRef.navigate('JobEditor', { jobId: 'other-job' }));
    act(() => navigationRef.goBack());

    expect(screen.getByText('The Archive is locked')).toBeOnTheScreen();
  });

  it.each(['View job', 'Export'])(
    'closes the screen of %s in the background',
    async actionName => {
      const { setAppState, getCurrentRoute } = await renderArchive();
      await chooseAction(actionName);

      setAppState('background');

      expect(getCurrentRoute().name).toBe('Archive');
      expect(screen.getByText('The Archive is locked')).toBeOnTheScreen();
    },
  );

  it('prompts once when the passcode prompt sends the app to the background', async () => {
    let finishPrompt;
    const { setAppState, authenticateUser } = await renderArchive({
      result: new Promise(resolve => (finishPrompt = resolve)),
    });

    setAppState('background');
    setAppState('active');
    await act(async () => finishPrompt('success'));

    expect(await screen.findByText('Old audit')).toBeOnTheScreen();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });
});

it('restores a job to its previous state', async () => {
  const { services } = await renderArchive();

  await chooseAction('Restore');
  await screen.findByText('Nothing archived yet');

  expect((await services.jobs.getJob(job.id)).state).toBe('planned');
});

it('deletes a job after warning of its unsent change', async () => {
  const { services } = await renderArchive();
  await chooseAction('Delete');
  await screen.findByText(/1 change hasn't reached your company/);

  await pressButton('Delete');
  await screen.findByText('Nothing archived yet');

  expect(await services.jobs.getJob(job.id)).toBeNull();
});

it('opens Export for a job', async () => {
  const { getCurrentRoute } = await renderArchive();

  await chooseAction('Export');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Export',
    params: { jobId: job.id },
  });
});

it('offers no Export when the scope forbids it', async () => {
  await renderArchive({ company: buildCompany({ scope: { export: false } }) });

  await pressButton('More actions: Old audit');

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});
