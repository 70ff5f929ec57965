import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../testing/builders';
import { pressButton } from '../../../../testing/pressButton';
import { renderMainStack } from '../../../../testing/renderMainStack';

beforeEach(() => jest.useFakeTimers());

async function renderRejectedChange(errorCode = 'stop_limit') {
  const { services } = await renderMainStack(
    { rejectedJobs: [{ job: buildJob(), errorCode }] },
    [{ name: 'RejectedChanges' }],
  );
  return services.unsentChanges;
}

it.each([
  ['stop_limit', 'The job has more stops than your company allows.'],
  ['unknown_code', /^The company service refused this change/],
])('explains the error %s', async (errorCode, expectedReason) => {
  await renderRejectedChange(errorCode);

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

it('queues the change again after Try again', async () => {
  const unsentChanges = await renderRejectedChange();

  await pressButton('Try again');

  expect(await unsentChanges.getUnsentWork()).toMatchObject({
    changeCount: 1,
    rejectedCount: 0,
  });
});

it('removes the change after a confirmed Discard', async () => {
  const unsentChanges = await renderRejectedChange();
  await pressButton('Discard');

  await pressButton('Discard change');

  expect(await unsentChanges.getUnsentWork()).toMatchObject({
    changeCount: 0,
    rejectedCount: 0,
  });
});

it('keeps the change after a cancelled Discard', async () => {
  const unsentChanges = await renderRejectedChange();
  await pressButton('Discard');

  await pressButton('Cancel');

  expect(await unsentChanges.getUnsentWork()).toMatchObject({
    rejectedCount: 1,
  });
});
