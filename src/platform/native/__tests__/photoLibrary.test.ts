import { photoLibrary } from '../photoLibrary';
import { contentByPath, readStoredText, seedFile } from './fakeFileSystem';
import { createFakeImage } from './fakeImage';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');
const { Images } = jest.requireMock('react-native-nitro-image');
const JPEG_CONTENT = '\xff\xd8\xff original';

function stubSelection(content: string, width: number, height: number) {
  seedFile('/cache/a.heic', content);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.heic', width, height }],
  });
  Images.loadFromFileAsync.mockResolvedValue(createFakeImage(width, height));
}

it('returns no paths when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoLibrary.pickPhotos(5)).toEqual([]);
});

it.each(['permission', 'others'])(
  'rejects on the error code %s',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({ errorCode });

    await expect(photoLibrary.pickPhotos(5)).rejects.toThrow(errorCode);
  },
);

it('keeps the bytes of a JPEG within the size limit', async () => {
  stubSelection(JPEG_CONTENT, 1200, 1600);

  const [path] = await photoLibrary.pickPhotos(1);

  expect(readStoredText(path)).toBe(JPEG_CONTENT);
});

it('converts a PNG to JPEG without enlarging it', async () => {
  stubSelection('\x89PNG', 800, 600);

  const [path] = await photoLibrary.pickPhotos(1);

  expect(readStoredText(path)).toBe('jpg 800x600');
});

it('scales a photo that the picker left too large', async () => {
  stubSelection(JPEG_CONTENT, 4000, 3000);

  const [path] = await photoLibrary.pickPhotos(1);

  expect(readStoredText(path)).toBe('jpg 1600x1200');
});

it("deletes the picker's copy even when it cannot be decoded", async () => {
  stubSelection('corrupt', 0, 0);
  Images.loadFromFileAsync.mockRejectedValue(new Error('Failed to load'));

  await expect(photoLibrary.pickPhotos(1)).rejects.toThrow('Failed to load');
  expect(contentByPath.size).toBe(0);
});
