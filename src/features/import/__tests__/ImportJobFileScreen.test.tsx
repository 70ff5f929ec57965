import { screen } from '@testing-library/react-native';
import { buildCompany } from '../../../../testing/builders';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { buildJobFile, buildVisitedJob } from '../../../../testing/jobFiles';
import { pressButton } from '../../../../testing/pressButton';
import { listMedia } from '../../../domain/jobFile/format';
import { StorageFullError } from '../../../platform/files';
import { renderImport } from './renderImport';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const job = buildVisitedJob();

async function renderJobFile(bytes, options) {
  const params = { path: 'picked', name: 'Monday.route-job' };
  const platform = await createFakePlatform();
  await platform.files.appendBytes(params.path, bytes);
  // Like a phone's, the file system answers after the first render has settled.
  platform.files.getSizeBytes = () =>
    new Promise(resolve => setTimeout(resolve, 0, bytes.length));
  return renderImport('ImportJobFile', {
    params,
    platform,
    jobs: [],
    ...options,
  });
}

async function expectNothingStored({ files, database }) {
  expect([...files.bytesByPath.keys()]).toEqual(['picked']);
  expect(await database.queryRows('SELECT id FROM jobs')).toEqual([]);
}

it('stores the job with its media, and no other file', async () => {
  const { services, platform, getCurrentRoute } = await renderJobFile(
    await buildJobFile(job),
  );

  await pressButton('Import job');
  await screen.findByText('Job imported');

  const importedJob = await services.jobs.getJob(
    getCurrentRoute().params.jobId,
  );
  const mediaPaths = listMedia(importedJob).map(item => item.localUri);
  expect(mediaPaths).toHaveLength(4);
  expect([...platform.files.bytesByPath.keys()]).toEqual(mediaPaths);
});

it('names the stops that the stop limit drops', async () => {
  await renderJobFile(await buildJobFile(job), {
    company: buildCompany({ scope: { maxStopsPerJob: 3 } }),
  });

  expect(
    await screen.findByText("Stops 4–6 won't be imported"),
  ).toBeOnTheScreen();
});

it('stores nothing when the last media file is corrupt', async () => {
  const bytes = Buffer.from(await buildJobFile(job));
  bytes.write('!', bytes.lastIndexOf(listMedia(job)[3].id));
  const { platform } = await renderJobFile(bytes);

  await pressButton('Import job');

  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  await expectNothingStored(platform);
});

it('removes the media again when the disk fills before the job is stored', async () => {
  const { platform } = await renderJobFile(await buildJobFile(job));
  jest
    .spyOn(platform.database, 'executeBatch')
    .mockRejectedValue(new StorageFullError());

  await pressButton('Import job');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await expectNothingStored(platform);
});
