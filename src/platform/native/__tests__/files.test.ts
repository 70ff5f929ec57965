import { StorageFullError } from '../../files';
import { files, writeTemporaryFile } from '../files';
import {
  appendFile,
  contentByPath,
  getFSInfo,
  readStoredText,
  seedFile,
} from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

it('appends to a file in a directory that does not exist yet', async () => {
  await files.appendBytes('media/a', Uint8Array.of(65));
  await files.appendBytes('media/a', Uint8Array.of(66, 67));

  expect(readStoredText('media/a')).toBe('ABC');
});

it.each([
  [1, 1, [66]],
  [1, 9, [66, 67]],
  [0, 0, []],
])('reads from offset %i with length %i', async (offset, length, expected) => {
  seedFile('/documents/data/a', 'ABC');

  expect([...(await files.readBytes('a', offset, length))]).toEqual(expected);
});

it('replaces the destination of a move', async () => {
  seedFile('/documents/data/a', 'new');
  seedFile('/documents/data/b', 'old');

  await files.moveFile('a', 'b');

  expect(readStoredText('b')).toBe('new');
});

it('keeps the destination when the source of a move is missing', async () => {
  seedFile('/documents/data/b', 'old');

  await expect(files.moveFile('a', 'b')).rejects.toThrow('does not exist');
  expect(readStoredText('b')).toBe('old');
});

it('accepts the deletion of a missing path', async () => {
  await expect(files.deletePath('absent')).resolves.toBeUndefined();
});

it('percent-encodes a file name in its URI', () => {
  expect(files.getUri('tmp/A #2')).toBe('file:///documents/data/tmp/A%20%232');
});

it('refuses a path outside the data directory', async () => {
  await expect(files.hasFile('../a')).rejects.toThrow('must not contain');
});

it.each([
  new Error('write failed: ENOSPC (No space left on device)'),
  Object.assign(new Error('공간 부족'), { code: 'ENSCOCOAERRORDOMAIN640' }),
])('reports "%s" as a full disk', async error => {
  appendFile.mockRejectedValueOnce(error);

  await expect(files.appendBytes('a', Uint8Array.of(1))).rejects.toThrow(
    StorageFullError,
  );
});

it('reports any failed write as a full disk when no space is free', async () => {
  appendFile.mockRejectedValueOnce(new Error('RNFS error 0'));
  getFSInfo.mockResolvedValueOnce({ freeSpace: 4096 });

  await expect(files.appendBytes('a', Uint8Array.of(1))).rejects.toThrow(
    StorageFullError,
  );
});

it('removes a temporary file whose write fails', async () => {
  const result = writeTemporaryFile('.jpg', async absolutePath => {
    seedFile(absolutePath, 'partial');
    throw new Error('encoder failed');
  });

  await expect(result).rejects.toThrow('encoder failed');
  expect(contentByPath.size).toBe(0);
});
