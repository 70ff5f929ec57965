import { createMemoryFileStore } from '../../../testing/memoryFileStore';
import { appendInChunks, shareTemporaryFile } from '../storedFiles';

jest.useFakeTimers();

async function shareFileOn(operatingSystem) {
  const files = createMemoryFileStore();
  await shareTemporaryFile(
    {
      files,
      device: { operatingSystem },
      shareSheet: { shareFile: async () => 'shared' },
    },
    { name: 'stops.csv', mimeType: 'text/csv' },
    path => files.appendBytes(path, Uint8Array.of(1)),
  );
  return files.bytesByPath;
}

it('deletes a shared file at once on iOS', async () => {
  expect((await shareFileOn('ios')).size).toBe(0);
});

it.each([
  [29, 1],
  [30, 0],
])(
  'keeps, %i minutes after sharing on Android, %i files',
  async (elapsedMin, expectedCount) => {
    const bytesByPath = await shareFileOn('android');

    jest.advanceTimersByTime(elapsedMin * 60_000);

    expect(bytesByPath.size).toBe(expectedCount);
  },
);

it('writes at most 512 KB at a time', async () => {
  const files = { appendBytes: jest.fn() };

  await appendInChunks(files, 'tmp/file', new Uint8Array(600 * 1024));

  expect(
    files.appendBytes.mock.calls.map(([, bytes]) => bytes.length / 1024),
  ).toEqual([512, 88]);
});
