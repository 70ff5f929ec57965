import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExportScreen } from '..';
import {
  buildCompany,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../../testing/builders';
import { JPEG_BYTES } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreens } from '../../../../testing/renderScreens';
import { readZip } from '../../../../testing/zipFiles';
import { StorageFullError } from '../../../platform/files';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const DOCUMENT_NAMES = ['job.json', 'stops.csv', 'report.html'];
const photo = buildMedia({ remoteKey: 'photo-key', uploadState: 'done' });
const job = buildJob({ stops: [buildStop({ media: [photo] })] });

/** The job's photo is on the server only. */
async function renderExport(options) {
  const { platform } = await renderScreens(
    { Export: ExportScreen },
    [{ name: 'Export', params: { jobId: job.id } }],
    { jobs: [job], ...options },
  );
  const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');

  async function getSharedEntries() {
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    return readZip(platform.files.bytesByPath.get(shareFile.mock.lastCall[0]));
  }
  return { ...platform, shareFile, getSharedEntries };
}

it('downloads a missing photo into the shared file', async () => {
  const { files, fileTransfer, getSharedEntries } = await renderExport();
  fileTransfer.downloadFile = async ({ path }) => {
    await files.appendBytes(path, JPEG_BYTES);
    return { status: 200 };
  };

  await pressButton('Share file');

  expect((await getSharedEntries())['media/stop-001-1.jpg']).toEqual(
    Buffer.from(JPEG_BYTES),
  );
});

it('names the stop whose photo cannot be downloaded, and shares nothing', async () => {
  const { shareFile } = await renderExport();

  await pressButton('Share file');

  expect(await screen.findByText('Kaivokatu 1')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

it('shares without the missing photo on request', async () => {
  const { getSharedEntries } = await renderExport();
  await pressButton('Share file');

  await pressButton('Share without them');

  expect(Object.keys(await getSharedEntries())).toEqual(DOCUMENT_NAMES);
});

it('leaves no partial file when the disk fills', async () => {
  const { files } = await renderExport();
  files.appendBytes = async (path, bytes) => {
    files.bytesByPath.set(path, bytes.subarray(0, 10));
    throw new StorageFullError();
  };
  await userEvent.press(await screen.findByRole('switch'));

  await pressButton('Share file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
  expect(files.bytesByPath.size).toBe(0);
});

it('shares nothing and leaves no file when it is cancelled', async () => {
  const { files, shareFile } = await renderExport();
  let finishWrite;
  files.appendBytes = (path, bytes) => {
    files.bytesByPath.set(path, bytes);
    return new Promise(resolve => (finishWrite = resolve));
  };
  await userEvent.press(await screen.findByRole('switch'));
  await pressButton('Share file');
  await waitFor(() => expect(files.bytesByPath.size).toBe(1));

  await pressButton('Cancel');
  await act(async () => finishWrite());

  expect(files.bytesByPath.size).toBe(0);
  expect(shareFile).not.toHaveBeenCalled();
});

it('is locked when the scope forbids exporting', async () => {
  await renderExport({ company: buildCompany({ scope: { export: false } }) });

  expect(
    await screen.findByText("Exporting isn't available"),
  ).toBeOnTheScreen();
});
