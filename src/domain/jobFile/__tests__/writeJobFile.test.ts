import {
  buildEntry,
  buildJob,
  buildMedia,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { buildJobFile, buildVisitedJob } from '../../../../testing/jobFiles';
import { readZip } from '../../../../testing/zipFiles';
import { createMemorySource } from '../../files/byteSource';
import { parseFirstStop } from '../../import/__tests__/parseContent';
import { getJobFileName } from '../format';

async function exportStop(overrides, options) {
  const job = buildJob({ stops: [buildStop(overrides)] });
  return readZip(await buildJobFile(job, options));
}

it('holds the three documents and the media, named by stop', async () => {
  const entries = await readZip(await buildJobFile(buildVisitedJob()));

  expect(Object.keys(entries)).toEqual([
    'job.json',
    'stops.csv',
    'report.html',
    'media/stop-001-1.jpg',
    'media/stop-002-1.jpg',
    'media/stop-002-2.jpg',
    'media/stop-002-3.m4a',
  ]);
});

it('writes the eta and lateness of a stop to job.json', async () => {
  const entries = await exportStop({
    travelDurationS: 31 * 60,
    windowEnd: '09:00',
  });

  expect(JSON.parse(entries['job.json'])).toMatchObject({
    schemaVersion: 1,
    stops: [{ eta: '2027-01-08T09:01:00', late: true }],
  });
});

it('leaves media without a file out of job.json', async () => {
  const entries = await exportStop(
    { media: [buildMedia()] },
    { sourcesByMediaId: new Map() },
  );

  expect(JSON.parse(entries['job.json']).media).toEqual([]);
});

it('writes a photo that spans several chunks intact', async () => {
  const photo = buildMedia();
  const bytes = Buffer.alloc(1_300_000, 'abcdefg');

  const entries = await exportStop(
    { media: [photo] },
    { sourcesByMediaId: new Map([[photo.id, createMemorySource(bytes)]]) },
  );

  expect(entries['media/stop-001-1.jpg'].equals(bytes)).toBe(true);
});

it('refuses a job that is too large to import, without reading its media', async () => {
  const photo = buildMedia();
  const source = { sizeBytes: 200 * 1024 * 1024, readBytes: jest.fn() };

  await expect(
    exportStop(
      { media: [photo] },
      { sourcesByMediaId: new Map([[photo.id, source]]) },
    ),
  ).rejects.toMatchObject({
    problem: { code: 'too_large', limitMb: 200 },
  });
  expect(source.readBytes).not.toHaveBeenCalled();
});

it('keeps path syntax out of the file name', () => {
  expect(getJobFileName({ name: '../A/B: 점검?', date: '2027-01-08' })).toBe(
    '2027-01-08 A B 점검.route-job',
  );
});

it('keeps the file name of a job named with 60 emoji within 255 bytes', () => {
  const fileName = getJobFileName({
    name: '😀'.repeat(60),
    date: '2027-01-08',
  });

  expect(Buffer.byteLength(fileName)).toBe(253);
});

describe('stops.csv', () => {
  it('starts with a UTF-8 byte order mark', async () => {
    const entries = await exportStop();

    expect([...entries['stops.csv'].subarray(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it.each(['=1+1', '+358 40', '-1', '@home'])(
    'escapes the name %s',
    async label => {
      const entries = await exportStop({ place: buildPlace({ label }) });

      expect(String(entries['stops.csv'])).toContain(`,"'${label}",`);
    },
  );

  it.each(['=1+1', "'=1+1", '</script><img src=x>', '김', 'A, "B"; C'])(
    'imports again with the name %s',
    async label => {
      const entries = await exportStop({
        place: buildPlace({ label, lat: -33.8688197, lng: -0.0000005 }),
        windowEnd: '09:30',
        entries: [
          buildEntry({ note: '- Side door' }),
          buildEntry({ note: 'Ring' }),
        ],
      });

      expect(await parseFirstStop(entries['stops.csv'])).toEqual({
        name: label,
        address: 'Kaivokatu 1, Helsinki',
        coordinates: { lat: -33.8688197, lng: -0.0000005 },
        dwellMin: 20,
        windowStart: null,
        windowEnd: '09:30',
        note: '- Side door\nRing',
      });
    },
  );

  it('imports again when the entries together pass the limits of one', async () => {
    const entry = buildEntry({ dwellMin: 300, note: 'x'.repeat(600) });

    const entries = await exportStop({ entries: [entry, entry] });

    expect(await parseFirstStop(entries['stops.csv'])).toMatchObject({
      dwellMin: 300,
      note: entry.note,
    });
  });

  it('imports again with a note of 1,000 emoji', async () => {
    const note = '😀'.repeat(1000);

    const entries = await exportStop({ entries: [buildEntry({ note })] });

    expect(await parseFirstStop(entries['stops.csv'])).toMatchObject({ note });
  });
});

describe('report.html', () => {
  it('shows markup in any text as text', async () => {
    const text = '</script><img src=x>';
    const place = buildPlace({ label: text, address: text });
    const stops = [buildStop({ place, entries: [buildEntry({ note: text })] })];

    const entries = await readZip(
      await buildJobFile(buildJob({ name: text, start: place, stops })),
    );

    expect(String(entries['report.html'])).toContain(
      '&lt;/script&gt;&lt;img src=x&gt;',
    );
    expect(String(entries['report.html'])).not.toContain('<img');
  });

  it('loads only files of the archive', async () => {
    const entries = await exportStop({ media: [buildMedia()] });

    expect(
      String(entries['report.html']).match(/(src|href)="[^"]*"|url\(/g),
    ).toEqual(['href="media/stop-001-1.jpg"', 'src="media/stop-001-1.jpg"']);
  });
});
