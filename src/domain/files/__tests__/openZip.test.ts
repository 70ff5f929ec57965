import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildZip, declareLastEntrySize } from '../../../../testing/zipFiles';
import { BYTES_PER_MB, createMemorySource } from '../byteSource';
import { openZip } from '../openZip';

it('refuses an archive by its declared size, from its directory alone', async () => {
  const bytes = await buildZip({ 'a.jpg': randomBytes(300_000) });
  const source = createMemorySource(
    declareLastEntrySize(bytes, BYTES_PER_MB + 1),
  );
  const readBytes = jest.spyOn(source, 'readBytes');

  await expect(openZip(source, 1)).rejects.toMatchObject({
    problem: { code: 'too_large_uncompressed', limitMb: 1 },
  });
  expect(readBytes).not.toHaveBeenCalledWith(0, expect.anything());
});

it('refuses an entry that declares more than its own limit', async () => {
  const bytes = await buildZip({ 'a.jpg': new Uint8Array(2 * BYTES_PER_MB) });
  const zip = await openZip(createMemorySource(bytes), 5);

  await expect(zip.readEntry('a.jpg', 1)).rejects.toMatchObject({
    problem: { code: 'entry_too_large', name: 'a.jpg', limitMb: 1 },
  });
});

it.each([0, 10])(
  'refuses a 2 MB entry that declares %i bytes',
  async sizeBytes => {
    const bytes = await buildZip({ 'a.jpg': new Uint8Array(2 * BYTES_PER_MB) });
    const zip = await openZip(
      createMemorySource(declareLastEntrySize(bytes, sizeBytes)),
      1,
    );

    await expect(zip.readEntry('a.jpg')).rejects.toMatchObject({
      problem: { code: 'damaged' },
    });
  },
);

it.each([
  ['stored.txt', 'a'],
  ['compressed.txt', 'b'.repeat(100)],
])('reads %s from a ZIP64 archive', async (name, expected) => {
  const bytes = readFileSync(path.join(__dirname, 'fixtures/zip64.zip'));
  const zip = await openZip(createMemorySource(bytes), 1);

  expect(Buffer.from(await zip.readEntry(name)).toString()).toBe(expected);
});

it('refuses more than 5,000 entries, even if the end record counts fewer', async () => {
  const entries = Array.from({ length: 5001 }, (_, index) => [
    `${index}.jpg`,
    '',
  ]);
  const bytes = Buffer.from(await buildZip(Object.fromEntries(entries)));
  bytes.writeUInt16LE(1, bytes.length - 12);

  await expect(openZip(createMemorySource(bytes), 1)).rejects.toMatchObject({
    problem: { code: 'too_many_entries', limit: 5000 },
  });
});

it('refuses an encrypted archive', async () => {
  const bytes = Buffer.from(await buildZip({ 'job.json': '{}' }));
  bytes.writeUInt16LE(1, bytes.lastIndexOf('PK\x01\x02') + 8);

  await expect(openZip(createMemorySource(bytes), 1)).rejects.toMatchObject({
    problem: { code: 'password_protected' },
  });
});
