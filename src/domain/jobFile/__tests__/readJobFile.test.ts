import { buildJob, buildPlace } from '../../../../testing/builders';
import {
  buildJobFile,
  buildMediaBytes,
  buildVisitedJob,
} from '../../../../testing/jobFiles';
import { buildZip, readZip } from '../../../../testing/zipFiles';
import { createMemorySource } from '../../files/byteSource';
import { archiveJob } from '../../job/jobEdits';
import { listMedia } from '../format';
import { limitJobToScope } from '../limitToScope';
import { openJobFile } from '../readJobFile';

const job = buildVisitedJob();
let fileBytes;
let entries;

beforeAll(async () => {
  fileBytes = await buildJobFile(job);
  entries = await readZip(fileBytes);
});

function openBytes(bytes) {
  return openJobFile(createMemorySource(bytes), new Date());
}

async function getRefusal(bytes) {
  return (await openBytes(bytes).catch(error => error)).problem;
}

function buildEditedFile(editManifest) {
  const manifest = JSON.parse(entries['job.json']);
  editManifest(manifest);
  return buildZip({ ...entries, 'job.json': JSON.stringify(manifest) });
}

it('imports a shared job that has none of the original ids', async () => {
  const reader = await openBytes(fileBytes);

  const importedIds = JSON.stringify(reader.job).match(/[\da-f-]{36}/g);
  expect(reader.job.shared).toBe(true);
  expect(importedIds.filter(id => entries['job.json'].includes(id))).toEqual(
    [],
  );
});

it('imports an archived job in the state that it had before', async () => {
  const reader = await openBytes(
    await buildJobFile(archiveJob(buildJob({ state: 'planned' }))),
  );

  expect(reader.job).toMatchObject({
    state: 'planned',
    stateBeforeArchive: null,
  });
});

it('imports a job.json that has only the required fields, in seq order', async () => {
  const manifest = {
    schemaVersion: 1,
    job: {
      name: 'Monday',
      date: '2027-01-11',
      start: buildPlace(),
      defaultDwellMin: 10,
    },
    stops: [
      { id: 'b', seq: 7, place: buildPlace({ label: 'Second' }) },
      { id: 'a', seq: 1, place: buildPlace({ label: 'First' }) },
    ],
  };

  const reader = await openBytes(
    await buildZip({ 'job.json': JSON.stringify(manifest) }),
  );

  expect(reader.job.stops.map(stop => stop.place.label)).toEqual([
    'First',
    'Second',
  ]);
});

it('imports a job as in progress when its visits have only statusAt', async () => {
  const bytes = await buildEditedFile(({ stops }) =>
    stops.forEach(stop => delete stop.arrivedAt),
  );

  expect((await openBytes(bytes)).job.state).toBe('in_progress');
});

it.each([
  ['inside a directory', name => `Mon/${name}`],
  ['with backslashes', name => name.replace('/', '\\')],
])(
  'imports the media of a file that was zipped again %s',
  async (_kind, renameEntry) => {
    const renamedEntries = Object.entries(entries).map(([name, bytes]) => [
      renameEntry(name),
      bytes,
    ]);
    const zip = await buildZip({
      '__MACOSX/Mon/._job.json': 'metadata',
      ...Object.fromEntries(renamedEntries),
    });

    const reader = await openBytes(zip);

    expect(await reader.readMedia(listMedia(reader.job)[0])).toEqual(
      buildMediaBytes(listMedia(job)[0]),
    );
  },
);

describe('refusals', () => {
  it('refuses a file over 200 MB without reading it', async () => {
    const source = { sizeBytes: 200 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(openJobFile(source, new Date())).rejects.toMatchObject({
      problem: { code: 'too_large', limitMb: 200 },
    });
    expect(source.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a truncated file', async () => {
    expect(await getRefusal(fileBytes.subarray(0, -100))).toEqual({
      code: 'damaged',
    });
  });

  it('refuses a file in which one digit of a latitude is corrupt', async () => {
    const bytes = Buffer.from(fileBytes);
    bytes.write('"lat": 61', bytes.indexOf('"lat": 60'));

    expect(await getRefusal(bytes)).toEqual({ code: 'damaged' });
  });

  it('refuses schemaVersion 2', async () => {
    const zip = await buildEditedFile(manifest => (manifest.schemaVersion = 2));

    expect(await getRefusal(zip)).toEqual({
      code: 'unsupported_version',
      version: 2,
    });
  });

  it.each(['job.json', 'media/stop-002-1.jpg'])(
    'names a missing %s',
    async name => {
      const { [name]: removedEntry, ...otherEntries } = entries;

      expect(await getRefusal(await buildZip(otherEntries))).toEqual({
        code: 'missing_entry',
        name,
      });
    },
  );

  it.each(['../x', '..\\x', '/etc/x', 'C:\\x'])(
    'refuses an entry named %s',
    async name => {
      const zip = await buildZip({ ...entries, [name]: 'x' });

      expect((await getRefusal(zip)).code).toBe('unsafe_entry_name');
    },
  );

  it.each([
    ['stops.0.place.lat', ({ stops }) => (stops[0].place.lat = 126.978)],
    ['stops.1.windowEnd', ({ stops }) => (stops[1].windowEnd = '08:00')],
    ['stops.1.id', ({ stops }) => (stops[1].id = stops[0].id)],
    [
      'entries.5',
      manifest => (manifest.entries = Array(6).fill(manifest.entries[0])),
    ],
    ['media.0', ({ media }) => (media[0].stopId = 'unknown')],
  ])('names the invalid value at %s', async (path, editManifest) => {
    expect(await getRefusal(await buildEditedFile(editManifest))).toEqual({
      code: 'invalid_job',
      path,
    });
  });
});

describe('company scope', () => {
  it('drops the stops past maxStopsPerJob', () => {
    const { droppedStops } = limitJobToScope(job, {
      maxStopsPerJob: 4,
      canAddMedia: true,
    });

    expect(droppedStops.map(stop => stop.place.label)).toEqual([
      'Linden Bakery',
      'Studio Kide',
    ]);
  });

  it('drops the media when the scope forbids it', () => {
    const limited = limitJobToScope(job, {
      maxStopsPerJob: 200,
      canAddMedia: false,
    });

    expect(listMedia(limited.job)).toEqual([]);
    expect(limited.droppedMediaCount).toBe(4);
  });
});
