import { shareSheet } from '../shareSheet';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const share = jest.requireMock('react-native-share');
const PATH = 'tmp/stops.csv';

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
