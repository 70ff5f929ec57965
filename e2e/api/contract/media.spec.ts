import { buildJob, buildMedia, buildStop } from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import { expect, expectApiError, test } from './support/fixtures';

const photo = buildMedia();
const job = buildJob({ stops: [buildStop({ media: [photo] })] });

test.beforeEach(({ device }) => device.putJob(job));

test('a download returns the uploaded file', async ({ device }) => {
  await device.uploadPhoto(photo.id, JPEG_BYTES);

  const response = await device.sendRequest('GET', `/media/${photo.id}`);

  expect(response.headers()['content-type']).toBe('image/jpeg');
  expect(await response.body()).toEqual(Buffer.from(JPEG_BYTES));
});

test('only the first upload of a file advances the revision', async ({
  device,
}) => {
  await device.uploadPhoto(photo.id, JPEG_BYTES);
  await device.uploadPhoto(photo.id, JPEG_BYTES);

  expect(await device.getSnapshot(job)).toMatchObject({
    revision: 2,
    uploadedMediaIds: [photo.id],
  });
});

test('a download before the upload is not found', async ({ device }) => {
  const response = await device.sendRequest('GET', `/media/${photo.id}`);

  await expectApiError(response, 404, 'media_not_uploaded');
});

test('an upload for an unknown key is not found', async ({ device }) => {
  const response = await device.uploadPhoto(buildMedia().id, JPEG_BYTES);

  await expectApiError(response, 404, 'media_not_found');
});

test('an upload requires scope.media', async ({ company, device }) => {
  await company.setScope({ media: false });

  const response = await device.uploadPhoto(photo.id, JPEG_BYTES);

  await expectApiError(response, 403, 'media_not_allowed');
});
