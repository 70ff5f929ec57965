import { act, screen } from '@testing-library/react-native';
import { buildCompany } from '../../../testing/builders';
import { createFakePlatform } from '../../../testing/createFakePlatform';
import { renderScreens } from '../../../testing/renderScreens';
import { useImportFile } from '../useImportFile';

jest.useFakeTimers();

function JobsScreen() {
  useImportFile();
  return null;
}

/** Opens a file from another app. */
async function openDocument({ name, text = '', sizeBytes = null }, options) {
  const platform = await createFakePlatform();
  const watchDocuments = jest.spyOn(platform.documents, 'watchOpenedDocuments');
  const { getCurrentRoute } = await renderScreens(
    { Jobs: JobsScreen, NewJob: null, ImportJobFile: null },
    [{ name: 'Jobs' }],
    {
      platform,
      ...options,
    },
  );
  const copyToTemporaryFile = jest.fn(async () => {
    await platform.files.appendBytes('tmp/copy', Buffer.from(text));
    return 'tmp/copy';
  });
  await act(() =>
    watchDocuments.mock.lastCall[0]({ name, sizeBytes, copyToTemporaryFile }),
  );
  return {
    route: getCurrentRoute(),
    files: platform.files,
    copyToTemporaryFile,
  };
}

it.each([
  ['Monday.route-job', 'ImportJobFile'],
  ['Monday.ZIP', 'ImportJobFile'],
  ['visits.csv', 'NewJob'],
])('opens %s in %s', async (name, expectedRouteName) => {
  const { route } = await openDocument({ name, text: 'address\nBulevardi 8' });

  expect(route.name).toBe(expectedRouteName);
});

it('refuses an oversized file before copying it', async () => {
  const { copyToTemporaryFile } = await openDocument({
    name: 'visits.csv',
    sizeBytes: 11_000_000,
  });

  expect(
    screen.getByText('The file is over the limit of 10 MB.'),
  ).toBeOnTheScreen();
  expect(copyToTemporaryFile).not.toHaveBeenCalled();
});

it('starts no job from an unreadable list, and deletes its copy', async () => {
  const { route, files } = await openDocument({ name: 'empty.csv' });

  expect(route.name).toBe('Jobs');
  expect(files.bytesByPath.size).toBe(0);
});

it('refuses a file when the scope forbids importing', async () => {
  const company = buildCompany({ scope: { import: false } });

  const { route } = await openDocument(
    { name: 'Monday.route-job' },
    { company },
  );

  expect(
    screen.getByText('Your company has turned importing off.'),
  ).toBeOnTheScreen();
  expect(route.name).toBe('Jobs');
});
