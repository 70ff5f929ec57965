import fc from 'fast-check';
import {
  buildEntry,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../../testing/builders';
import {
  buildJobFile,
  buildVisitedJob,
  buildMediaBytes,
} from '../../../../testing/jobFiles';
import {
  buildZip,
  generateMutations,
  readZip,
} from '../../../../testing/zipFiles';
import { createMemorySource } from '../../files/byteSource';
import { FileError } from '../../files/FileError';
import { parseContent } from '../../import/__tests__/parseContent';
import { updateDerivedFields } from '../../job/derivedFields';
import { MEDIA_KINDS, STOP_STATUSES } from '../../job/types';
import { listMedia } from '../format';
import { openJobFile } from '../readJobFile';

const SEED = 20270108;

const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'=\'",;\t\r\n a') }),
);
const degreesArbitrary = fc
  .integer({ min: -89e6, max: 89e6 })
  .map(value => (value + 0.5) / 1e6);
const instantArbitrary = fc.constantFrom(null, '2027-01-08T07:15:00.000Z');

const placeArbitrary = fc.record({
  label: textArbitrary,
  address: textArbitrary,
  lat: degreesArbitrary,
  lng: degreesArbitrary,
});

const stopArbitrary = fc
  .record({
    place: placeArbitrary,
    windowStart: fc.constantFrom(null, '00:00', '09:00'),
    windowEnd: fc.constantFrom(null, '09:01', '23:59'),
    status: fc.constantFrom(...STOP_STATUSES),
    statusAt: instantArbitrary,
    arrivedAt: instantArbitrary,
    travelDurationS: fc.option(fc.nat(7200)),
    entries: fc.array(
      fc.record({ dwellMin: fc.nat(480), note: textArbitrary }).map(buildEntry),
      { maxLength: 5 },
    ),
    media: fc.array(
      fc.record({ kind: fc.constantFrom(...MEDIA_KINDS) }).map(buildMedia),
      { maxLength: 3 },
    ),
  })
  .map(buildStop);

const jobArbitrary = fc
  .record({
    start: placeArbitrary,
    end: fc.option(placeArbitrary),
    defaultDwellMin: fc.nat(480),
    manualOrder: fc.boolean(),
    stops: fc.array(stopArbitrary, { minLength: 1, maxLength: 6 }),
  })
  .map(fields =>
    updateDerivedFields(
      buildJob({ ...fields, endMode: fields.end ? 'place' : 'none' }),
    ),
  );

const REPLACED_KEYS = [
  'id',
  'jobId',
  'stopId',
  'localUri',
  'shared',
  'updatedAt',
];

function getContent(job, mediaBytes) {
  const json = JSON.stringify(job, (key, value) =>
    REPLACED_KEYS.includes(key) ? undefined : value,
  );
  return { job: JSON.parse(json), mediaBytes };
}

async function importContent(bytes) {
  const { job, readMedia } = await openJobFile(
    createMemorySource(bytes),
    new Date(),
  );
  return getContent(job, await Promise.all(listMedia(job).map(readMedia)));
}

function ignoreFileError(error) {
  if (!(error instanceof FileError)) {
    throw error;
  }
}

it('imports the stops, entries and media that it exported', async () => {
  await fc.assert(
    fc.asyncProperty(jobArbitrary, async job => {
      expect(await importContent(await buildJobFile(job))).toEqual(
        getContent(job, listMedia(job).map(buildMediaBytes)),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('imports every position from the stops.csv that it exported', async () => {
  await fc.assert(
    fc.asyncProperty(jobArbitrary, async job => {
      const entries = await readZip(await buildJobFile(job));

      const { rows } = await parseContent(entries['stops.csv']);

      expect(job.stops.map(stop => stop.place)).toMatchObject(
        rows.map(row => row.coordinates),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('gives the whole job or a named error for a corrupt archive', async () => {
  const bytes = await buildJobFile(buildVisitedJob());
  const expected = await importContent(bytes);

  await fc.assert(
    fc.asyncProperty(generateMutations(bytes), mutatedBytes =>
      importContent(mutatedBytes).then(
        content => expect(content).toEqual(expected),
        ignoreFileError,
      ),
    ),
    { seed: SEED, numRuns: 300 },
  );
});

it('gives a job that exports again, or a named error, for an edited job.json', async () => {
  const entries = await readZip(await buildJobFile(buildVisitedJob()));

  await fc.assert(
    fc.asyncProperty(generateMutations(entries['job.json']), async manifest => {
      const source = createMemorySource(
        await buildZip({ ...entries, 'job.json': manifest }),
      );
      await openJobFile(source, new Date()).then(
        async ({ job }) => importContent(await buildJobFile(job)),
        ignoreFileError,
      );
    }),
    { seed: SEED, numRuns: 150 },
  );
});
