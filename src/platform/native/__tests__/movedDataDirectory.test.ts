import { buildJob } from '../../../../testing/builders';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { createTestServices } from '../../../../testing/createTestServices';
import { waitUntilIdle } from '../../../../testing/waitUntilIdle';
import { readAllBytes } from '../../../domain/files/byteSource';
import { openStoredFile } from '../../storedFiles';
import * as fakeFileSystem from './fakeFileSystem';
import { installFakeXhr } from './fakeXhr';

/** Loads the adapters as a launch in the given iOS container does. */
function loadFileAdapters(DocumentDirectoryPath: string) {
  jest.resetModules();
  jest.doMock('react-native-fs', () => ({
    ...fakeFileSystem,
    DocumentDirectoryPath,
  }));
  return {
    files: require('../files').files,
    fileTransfer: require('../fileTransfer').fileTransfer,
  };
}

/** Captures a photo under /old, moves it to /new, and launches the app there. */
async function relaunchInMovedDirectory() {
  const platform = await createFakePlatform();
  const job = buildJob({ stopCount: 1, syncState: 'synced' });
  const { media } = await createTestServices(
    { ...platform, ...loadFileAdapters('/old') },
    { jobs: [job] },
  );
  fakeFileSystem.seedFile('/old/data/tmp/capture', 'JPEG');
  const photo = await media.addCapturedFile({
    jobId: job.id,
    stopId: job.stops[0].id,
    kind: 'photo',
    durationS: null,
    path: 'tmp/capture',
  });
  // An upload waits until the outbox has no edit of its job.
  await platform.database.executeBatch([{ sql: 'DELETE FROM outbox' }]);

  const movedPath = `/new/data/media/${photo.id}.jpg`;
  await fakeFileSystem.mkdir('/new/data/media');
  await fakeFileSystem.moveFile(`/old/data/media/${photo.id}.jpg`, movedPath);
  const services = await createTestServices({
    ...platform,
    ...loadFileAdapters('/new'),
  });
  const storedJob = await services.jobs.getJob(job.id);
  const { localUri } = storedJob!.stops[0].media[0];
  return { ...services, job, localUri, movedPath };
}

it('gives a photo a URI in the new directory', async () => {
  const { platform, localUri, movedPath } = await relaunchInMovedDirectory();

  expect(platform.files.getUri(localUri)).toBe(`file://${movedPath}`);
});

it('reads a photo from the new directory, as an export does', async () => {
  const { platform, localUri } = await relaunchInMovedDirectory();

  const bytes = await readAllBytes(
    await openStoredFile(platform.files, localUri),
  );

  expect(String.fromCharCode(...bytes)).toBe('JPEG');
});

it('uploads a photo from the new directory', async () => {
  const { sync, store, movedPath } = await relaunchInMovedDirectory();
  const { append } = installFakeXhr('onload');

  await sync.syncNow();
  await waitUntilIdle(store);

  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: `file://${movedPath}` }),
  );
});

it('deletes a photo from the new directory', async () => {
  const { jobs, job } = await relaunchInMovedDirectory();

  await jobs.deleteJob(job.id);

  expect(fakeFileSystem.contentByPath.size).toBe(0);
});
