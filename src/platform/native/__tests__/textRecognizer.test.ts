import { textRecognizer } from '../textRecognizer';
import { seedFile } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
  TextRecognitionScript: { KOREAN: 'Korean' },
}));

const { recognize } = jest.requireMock('@react-native-ml-kit/text-recognition');

beforeEach(() => seedFile('/documents/data/a.jpg', 'photo'));

it('orders the lines of all blocks from top to bottom', async () => {
  recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Bulevardi 8', frame: { top: 90 } }] },
      { lines: [{ text: '테헤란로 152', frame: { top: 10 } }] },
    ],
  });

  expect(await textRecognizer.recognizeLines('a.jpg')).toEqual([
    '테헤란로 152',
    'Bulevardi 8',
  ]);
});

it('rejects a missing photo', async () => {
  await expect(textRecognizer.recognizeLines('b.jpg')).rejects.toThrow(
    'does not exist',
  );
});

it('rejects when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(textRecognizer.recognizeLines('a.jpg')).rejects.toThrow(
    'recognition failed',
  );
});
