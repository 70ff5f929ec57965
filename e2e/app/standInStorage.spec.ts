import { readFile } from 'node:fs/promises';
import { test as base, expect } from '../support/fixtures';

// An unlinked phone does not sync, so only the test writes to its storage.
const test = base.extend({
  phone: async ({ createPhone }, provide) => provide(await createPhone()),
});

test('a committed batch survives a relaunch', async ({ phone }) => {
  await phone.page.evaluate(() =>
    window.phonePlatform.database.executeBatch([
      { sql: "CREATE TABLE samples AS SELECT '김' AS name" },
    ]),
  );

  await phone.launchApp();

  const rows = await phone.page.evaluate(() =>
    window.phonePlatform.database.queryRows('SELECT name FROM samples'),
  );
  expect(rows).toEqual([{ name: '김' }]);
});

test('a batch that cannot be saved is rolled back', async ({ phone }) => {
  await phone.setSwitches({ isStorageFull: true });

  await expect(
    phone.page.evaluate(() =>
      window.phonePlatform.database.executeBatch([
        { sql: 'CREATE TABLE samples (name)' },
      ]),
    ),
  ).rejects.toThrow('StorageFullError');

  await expect(
    phone.page.evaluate(() =>
      window.phonePlatform.database.queryRows('SELECT name FROM samples'),
    ),
  ).rejects.toThrow('no such table');
});

test('a moved file survives a relaunch', async ({ phone }) => {
  await phone.page.evaluate(async () => {
    const { files } = window.phonePlatform;
    await files.appendBytes('tmp/sample', Uint8Array.of(1, 2));
    await files.appendBytes('tmp/sample', Uint8Array.of(3));
    await files.moveFile('tmp/sample', 'samples/sample');
  });

  await phone.launchApp();

  const bytes = await phone.page.evaluate(() =>
    window.phonePlatform.files.readBytes('samples/sample', 1, 10),
  );
  expect([...bytes]).toEqual([2, 3]);
});

test('a second tab starts the app only after the first one closes', async ({
  phone,
}) => {
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto('/');
  await expect
    .poll(() => secondTab.evaluate(() => navigator.locks.query()))
    .toMatchObject({ pending: [{ name: 'app' }] });

  await phone.page.close();

  await expect(secondTab.locator('.phone-screen')).toBeVisible();
});

test('a picked document is shared as a download with the same bytes', async ({
  phone,
}) => {
  const file = {
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Yrjönkatu 25'),
  };
  const downloadEvent = phone.page.waitForEvent('download');

  await phone.pickFiles(file, () =>
    phone.page.evaluate(async () => {
      const { documents, files, shareSheet } = window.phonePlatform;
      const pickedDocument = await documents.pickDocument();
      await files.moveFile(
        await pickedDocument!.copyToTemporaryFile(),
        'tmp/Monday.route-job',
      );
      await shareSheet.shareFile('tmp/Monday.route-job', 'application/zip');
      await files.deletePath('tmp');
    }),
  );

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Monday.route-job');
  expect(await readFile(await download.path(), 'utf8')).toBe('Yrjönkatu 25');
});

test('a library photo is reduced to 1,600 px on its long side', async ({
  phone,
}) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000"/>';
  const file = {
    name: 'wall.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(svg),
  };

  const size = await phone.pickFiles(file, () =>
    phone.page.evaluate(async () => {
      const { photoLibrary, files } = window.phonePlatform;
      const [path] = await photoLibrary.pickPhotos(1);
      const image = Object.assign(new Image(), { src: files.getUri(path) });
      await image.decode();
      return [image.width, image.height];
    }),
  );

  expect(size).toEqual([1600, 1200]);
});

test('the sample recording plays to its reported duration', async ({
  phone,
}) => {
  const result = await phone.page.evaluate(async () => {
    const { audio } = window.phonePlatform;
    const recording = await audio.startRecording({
      onProgress() {},
      onInterrupt() {},
    });
    const { path, durationS } = await recording.stop();
    const positionsMs: number[] = [];
    await new Promise<void>((onEnd, reject) => {
      const onProgress = (positionMs: number) => positionsMs.push(positionMs);
      audio.startPlayback(path, { onProgress, onEnd }).catch(reject);
    });
    return { durationS, playedS: Math.round(Math.max(...positionsMs) / 1000) };
  });

  expect(result).toEqual({ durationS: 4, playedS: 4 });
});
