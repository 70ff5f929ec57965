import { randomBytes } from 'node:crypto';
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

it.each([
  [1, 5, { code: 'too_large_uncompressed', limitMb: 1 }],
  [5, 1, { code: 'entry_too_large', name: 'a.jpg', limitMb: 1 }],
])(
  'limits an entry with a false size to %i MB in total and %i MB each',
  async (totalLimitMb, entryLimitMb, problem) => {
    const bytes = await buildZip({ 'a.jpg': new Uint8Array(2 * BYTES_PER_MB) });
    const zip = await openZip(
      createMemorySource(declareLastEntrySize(bytes, 10)),
      totalLimitMb,
    );

    await expect(zip.readEntry('a.jpg', entryLimitMb)).rejects.toMatchObject({
      problem,
    });
  },
);

it('refuses an entry that falsely declares itself empty', async () => {
  const bytes = await buildZip({ 'media/a.jpg': 'photo' });
  const zip = await openZip(
    createMemorySource(declareLastEntrySize(bytes, 0)),
    1,
  );

  await expect(zip.readEntry('media/a.jpg')).rejects.toMatchObject({
    problem: { code: 'damaged' },
  });
});

it('counts an entry that is read twice once', async () => {
  const bytes = await buildZip({ 'a.jpg': new Uint8Array(600_000) });
  const zip = await openZip(createMemorySource(bytes), 1);
  await zip.readEntry('a.jpg');

  expect((await zip.readEntry('a.jpg')).length).toBe(600_000);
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
