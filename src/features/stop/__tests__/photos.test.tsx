import { screen } from '@testing-library/react-native';
import { buildCompany, buildMedia } from '../../../../testing/builders';
import { JPEG_BYTES } from '../../../../testing/createFakePlatform';
import {
  buildFailedMedia,
  buildUploadedMedia,
} from '../../../../testing/loggedJob';
import { pressButton } from '../../../../testing/pressButton';
import { StorageFullError } from '../../../platform/files';
import {
  buildJobWithStop,
  createPlatformWithFiles,
  renderStopDetail,
} from './renderStopDetail';

beforeEach(() => jest.useFakeTimers());

async function renderPhotos(media, options = {}) {
  const platform = await createPlatformWithFiles(media);
  return renderStopDetail(buildJobWithStop({ media }), {
    platform,
    ...options,
  });
}

describe('adding', () => {
  it('saves several photos without leaving the camera', async () => {
    const { getStoredStop } = await renderStopDetail();
    await pressButton('Camera');

    await pressButton('Take photo');
    await screen.findByText('1 photo saved');
    await pressButton('Take photo');

    expect(await screen.findByText('2 photos saved')).toBeOnTheScreen();
    expect((await getStoredStop()).media).toHaveLength(2);
  });

  it('adds a photo from the library', async () => {
    await renderStopDetail();

    await pressButton('Library');

    expect(
      await screen.findByRole('button', { name: 'Photo 1, Waiting to upload' }),
    ).toBeOnTheScreen();
  });

  it.each([
    [['Library']],
    [['Camera', 'Take photo']],
    [['Record', 'Stop and save']],
  ])('reports a full disk and leaves no file after %j', async buttonNames => {
    const { platform } = await renderStopDetail();
    jest
      .spyOn(platform.database, 'executeBatch')
      .mockRejectedValue(new StorageFullError());

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect([...platform.files.bytesByPath.keys()]).toEqual([]);
  });

  it('is hidden without scope.media, while existing photos stay', async () => {
    await renderPhotos([buildUploadedMedia()], {
      company: buildCompany({ scope: { media: false } }),
    });

    expect(
      screen.queryAllByRole('button', { name: /Camera|Library|Record/ }),
    ).toHaveLength(0);
    expect(
      screen.getByText('Adding photos and voice clips is off'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Photo 1, Uploaded' }),
    ).toBeOnTheScreen();
  });
});

describe('transfers', () => {
  it.each([
    ['Waiting to upload', buildMedia()],
    ['Uploading', buildMedia({ uploadState: 'uploading' })],
    ['Uploaded', buildUploadedMedia()],
    ['Upload failed', buildFailedMedia()],
  ])('labels a photo as %s', async (expectedLabel, photo) => {
    await renderPhotos([photo]);

    expect(
      screen.getByRole('button', { name: `Photo 1, ${expectedLabel}` }),
    ).toBeOnTheScreen();
  });

  it('gives the reason of a failed upload', async () => {
    await renderPhotos([
      buildFailedMedia({ uploadErrorCode: 'media_too_large' }),
    ]);

    expect(screen.getByRole('alert')).toHaveTextContent(/too large to upload/);
  });

  it('queues a failed upload again on retry', async () => {
    const { getStoredStop } = await renderPhotos([buildFailedMedia()]);

    await pressButton('Retry upload');

    expect((await getStoredStop()).media[0].uploadState).toBe('queued');
  });

  it('shows a missing photo after its download is retried', async () => {
    const { platform } = await renderStopDetail(
      buildJobWithStop({ media: [buildUploadedMedia()] }),
    );
    await pressButton('Photo 1, Uploaded, Not downloaded');
    await screen.findByText(/isn't on your phone yet/);
    jest
      .spyOn(platform.fileTransfer, 'downloadFile')
      .mockImplementation(async ({ path }) => {
        await platform.files.appendBytes(path, JPEG_BYTES);
        return { status: 200 };
      });

    await pressButton('Retry download');

    expect(
      await screen.findByRole('img', { name: 'Photo 1' }),
    ).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('shows a photo after the data directory has moved', async () => {
    const job = buildJobWithStop();
    const { platform, getStoredStop } = await renderStopDetail(job);
    await pressButton('Library');
    await screen.findByRole('button', { name: /^Photo 1/ });
    const [{ id }] = (await getStoredStop()).media;
    screen.unmount();

    platform.files.getUri = path => `file:///moved/${path}`;
    await renderStopDetail(job, { platform, jobs: [] });
    await pressButton(/^Photo 1/);

    expect(await screen.findByRole('img', { name: 'Photo 1' })).toHaveProp(
      'source',
      {
        uri: `file:///moved/media/${id}.jpg`,
      },
    );
  });

  it('pages to the next photo', async () => {
    await renderPhotos([buildMedia(), buildMedia()]);
    await pressButton(/^Photo 1/);

    await pressButton('Next photo');

    expect(
      await screen.findByRole('heading', { name: 'Photo 2 of 2' }),
    ).toBeOnTheScreen();
  });

  it('shows the previous photo after the last one is deleted', async () => {
    await renderPhotos([buildMedia(), buildMedia(), buildMedia()]);
    await pressButton(/^Photo 3/);

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(
      await screen.findByRole('heading', { name: 'Photo 2 of 2' }),
    ).toBeOnTheScreen();
  });

  it('closes after the only photo and its file are deleted', async () => {
    const { platform } = await renderPhotos([buildMedia()]);
    await pressButton(/^Photo 1/);

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(
      await screen.findByRole('heading', { name: 'Stop 2 of 6' }),
    ).toBeOnTheScreen();
    expect([...platform.files.bytesByPath.keys()]).toEqual([]);
  });
});
