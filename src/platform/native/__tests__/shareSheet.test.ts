import { Platform } from 'react-native';
import { files } from '../files';
import { parseFileUri } from '../paths';
import { shareSheet } from '../shareSheet';
import { contentByPath, seedFile } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const share = jest.requireMock('react-native-share');
const PATH = 'tmp/stops.csv';

beforeEach(() => seedFile('/documents/data/tmp/stops.csv', 'address'));

it.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('maps success=%s to %s', async (success, expected) => {
  share.open.mockResolvedValue({ success });

  expect(await shareSheet.shareFile(PATH, 'text/csv')).toBe(expected);
});

it('rejects when the sheet cannot open', async () => {
  share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(PATH, 'text/csv')).rejects.toThrow(
    'not_available',
  );
});

it('gives an Android app a copy that outlives the original', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  share.open.mockResolvedValue({ success: true });

  await shareSheet.shareFile(PATH, 'text/csv');
  await files.deletePath(PATH);

  const sharedPath = parseFileUri(share.open.mock.lastCall[0].url);
  expect(sharedPath).toMatch(/\/stops\.csv$/);
  expect(contentByPath.has(sharedPath)).toBe(true);
});
