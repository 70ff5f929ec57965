import { Buffer } from 'buffer';
import {
  buildCompany,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import {
  buildFailure,
  buildProfile,
  createSyncFixture,
} from '../../../testing/createSyncFixture';
import { createTestServices } from '../../../testing/createTestServices';
import type { Media } from '../../domain/job/types';

const CAPTURE_PATH = 'tmp/capture';

afterEach(() => jest.useRealTimers());

function buildRefusal(status: number, code: string) {
  return { status, body: JSON.stringify({ code, message: '' }) };
}

async function createFixture(overrides: Partial<Media> = {}) {
  const stop = buildStop({ media: [buildMedia(overrides)] });
  const job = buildJob({ stops: [stop], syncState: 'synced' });
  const fixture = await createSyncFixture({ jobs: [job] });
  const [photo] = stop.media;
  const { files, fileTransfer } = fixture.platform;
  if (!photo.remoteKey) {
    await files.appendBytes(photo.localUri, JPEG_BYTES);
  }
  return Object.assign(fixture, {
    photo,
    files,
    uploadFile: jest.spyOn(fileTransfer, 'uploadFile').mockResolvedValue({
      status: 200,
      body: JSON.stringify({ key: photo.id, revision: 2 }),
    }),
    getPhoto: async () =>
      (await fixture.jobs.getJob(job.id))!.stops[0].media[0],
    async addCapture() {
      await files.appendBytes(CAPTURE_PATH, JPEG_BYTES);
      return fixture.media.addCapturedFile({
        jobId: job.id,
        stopId: stop.id,
        kind: 'photo',
        durationS: null,
        path: CAPTURE_PATH,
      });
    },
  });
}

describe('the upload queue', () => {
  it('takes a file from queued through uploading to done', async () => {
    const { syncAndUpload, files, photo, getPhoto } = await createFixture();
    const states = [(await getPhoto()).uploadState];
    jest
      .spyOn(files, 'getSizeBytes')
      .mockImplementation(async () =>
        states.push((await getPhoto()).uploadState),
      );

    await syncAndUpload();

    expect(states).toEqual(['queued', 'uploading']);
    expect(await getPhoto()).toMatchObject({
      uploadState: 'done',
      remoteKey: photo.id,
    });
  });

  it('waits until the edits of the job are accepted', async () => {
    const fixture = await createFixture();
    fixture.respondToItem = buildFailure();
    await fixture.addCapture();

    await fixture.syncAndUpload();

    expect(fixture.uploadFile).not.toHaveBeenCalled();
  });

  it.each([
    [true, false, 'queued'],
    [true, true, 'done'],
    [false, false, 'done'],
  ])(
    'with Wi-Fi only %s and Wi-Fi %s, leaves a file %s',
    async (uploadOnWifiOnly, isWifi, expected) => {
      const { syncAndUpload, settings, platform, getPhoto } =
        await createFixture();
      settings.setState({ uploadOnWifiOnly });
      platform.connectivity.setState({ isWifi });

      await syncAndUpload();

      expect((await getPhoto()).uploadState).toBe(expected);
    },
  );

  it('treats the response of a captive portal as a failure', async () => {
    const { syncAndUpload, uploadFile, getPhoto } = await createFixture();
    uploadFile.mockResolvedValue({ status: 200, body: '<html>Sign in</html>' });

    await syncAndUpload();

    expect(await getPhoto()).toMatchObject({
      uploadState: 'failed',
      uploadErrorCode: 'unreachable',
    });
  });

  it('retries a failed upload with the backoff of the outbox', async () => {
    const { sync, uploadFile } = await createFixture();
    jest.useFakeTimers({ now: 0 });
    const attemptTimesMs: number[] = [];
    uploadFile.mockImplementation(() => {
      attemptTimesMs.push(Date.now());
      return Promise.reject(new Error('timeout'));
    });

    sync.start();
    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptTimesMs).toEqual([0, 5000, 35_000, 155_000]);
  });

  it('queues an interrupted upload again at launch', async () => {
    const { platform, job } = await createFixture({ uploadState: 'uploading' });

    const { jobs } = await createTestServices(platform);

    expect((await jobs.getJob(job.id))!.stops[0].media).toMatchObject([
      { uploadState: 'queued' },
    ]);
  });

  it('sends a refused file again only when the member retries', async () => {
    const { syncAndUpload, uploadFile, media, job, photo, getPhoto } =
      await createFixture();
    uploadFile.mockResolvedValueOnce(buildRefusal(415, 'unsupported_media'));
    await syncAndUpload();
    await syncAndUpload();
    expect((await getPhoto()).uploadErrorCode).toBe('unsupported_media');

    await media.retryUpload(job.id, photo.id);
    await syncAndUpload();

    expect((await getPhoto()).uploadState).toBe('done');
  });

  it.each([
    [false, 'failed'],
    [true, 'done'],
  ])(
    'with scope.media %s, leaves a forbidden file %s',
    async (media, expected) => {
      const { syncAndUpload, handlers, getPhoto } = await createFixture({
        uploadState: 'failed',
        uploadErrorCode: 'media_not_allowed',
      });
      handlers['GET /company'] = () =>
        buildProfile(buildCompany({ scope: { media } }));

      await syncAndUpload();

      expect((await getPhoto()).uploadState).toBe(expected);
    },
  );

  it('uploads the other files when one always fails', async () => {
    const { syncAndUpload, uploadFile, addCapture, photo, unsentChanges } =
      await createFixture({ createdAt: '2020-01-01T00:00:00.000Z' });
    const { id: key } = await addCapture();
    uploadFile.mockImplementation(async ({ path }) =>
      path === photo.localUri
        ? { status: 500, body: '' }
        : { status: 200, body: JSON.stringify({ key, revision: null }) },
    );

    await syncAndUpload();
    await syncAndUpload();

    expect(await unsentChanges.getUnsentWork()).toMatchObject({
      uploadCount: 1,
    });
  });

  it('ends the session on a 401, and sends the file after relinking', async () => {
    const { syncAndUpload, uploadFile, store, getPhoto } =
      await createFixture();
    const { session } = store.getState();
    uploadFile.mockResolvedValueOnce(buildRefusal(401, 'unauthorized'));
    await syncAndUpload();
    expect(store.getState().session).toBeNull();

    store.setState({ session });
    await syncAndUpload();

    expect((await getPhoto()).uploadState).toBe('done');
  });
});

describe('addCapturedFile', () => {
  it('moves the file out of the temporary directory', async () => {
    const { addCapture, files, photo } = await createFixture();

    const { localUri } = await addCapture();

    expect([...files.bytesByPath.keys()]).toEqual([photo.localUri, localUri]);
  });

  it('leaves the file where it was when the edit fails', async () => {
    const { addCapture, files, photo, store } = await createFixture();
    store.setState({ company: buildCompany({ scope: { media: false } }) });

    await expect(addCapture()).rejects.toMatchObject({ reason: 'media' });

    expect([...files.bytesByPath.keys()]).toEqual([
      photo.localUri,
      CAPTURE_PATH,
    ]);
  });
});

describe('ensureLocalFile', () => {
  async function createFixtureWithRemoteFile() {
    const fixture = await createFixture({
      uploadState: 'done',
      remoteKey: 'key',
    });
    const downloadFile = jest
      .spyOn(fixture.platform.fileTransfer, 'downloadFile')
      .mockImplementation(async ({ path }) => {
        await fixture.files.appendBytes(path, JPEG_BYTES);
        return { status: 200 };
      });
    return { ...fixture, downloadFile };
  }

  it('downloads a missing file once', async () => {
    const { media, photo, files, downloadFile } =
      await createFixtureWithRemoteFile();

    await media.ensureLocalFile(photo);
    await media.ensureLocalFile(photo);

    expect([...files.bytesByPath]).toEqual([[photo.localUri, JPEG_BYTES]]);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('rejects when the server lacks the file', async () => {
    const { media, photo, downloadFile } = await createFixtureWithRemoteFile();
    downloadFile.mockResolvedValue({ status: 404 });

    await expect(media.ensureLocalFile(photo)).rejects.toMatchObject({
      code: 'media_not_uploaded',
    });
  });

  it('does not store the page of a captive portal as the file', async () => {
    const { media, photo, files, downloadFile } =
      await createFixtureWithRemoteFile();
    downloadFile.mockImplementation(async ({ path }) => {
      await files.appendBytes(path, Buffer.from('\n<!doctype html>'));
      return { status: 200 };
    });

    await expect(media.ensureLocalFile(photo)).rejects.toThrow('is HTML');

    expect(files.bytesByPath.size).toBe(0);
  });

  it('keeps no file whose job was deleted before the download ended', async () => {
    const { media, photo, files, jobs, job } =
      await createFixtureWithRemoteFile();
    await jobs.deleteJob(job.id);

    await expect(media.ensureLocalFile(photo)).rejects.toThrow('was deleted');

    expect(files.bytesByPath.size).toBe(0);
  });
});
