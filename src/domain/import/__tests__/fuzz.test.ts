import fc from 'fast-check';
import { buildJob } from '../../../../testing/builders';
import { geocodeSampleAddress } from '../../../../testing/stopLists';
import {
  buildZip,
  generateMutations,
  readZip,
} from '../../../../testing/zipFiles';
import { createMemorySource } from '../../files/byteSource';
import { FileError } from '../../files/FileError';
import { addStops } from '../../job/stopEdits';
import { dwellMinSchema, wallClockTimeSchema } from '../../job/validation';
import { classifyRows } from '../preview/classifyRows';
import { createImportedStops } from '../preview/createStops';
import { parseStopList } from '../stopList';
import { readFixture } from './parseContent';

const SEED = 20270108;

/** Resolves with true for a named refusal or valid stops, and rejects otherwise. */
async function importBytes(bytes) {
  let rows;
  try {
    rows = await parseStopList(createMemorySource(bytes));
  } catch (error) {
    return error instanceof FileError || Promise.reject(error);
  }
  const job = buildJob();
  const classifiedRows = classifyRows(
    rows.map(row => ({ ...row, lookup: geocodeSampleAddress('Bulevardi 8') })),
    { start: null, existingPlaces: [], maxStopCount: 200 },
  );
  for (const stop of addStops(
    job,
    createImportedStops(classifiedRows, job, new Date()),
  ).stops) {
    wallClockTimeSchema
      .nullable()
      .array()
      .parse([stop.windowStart, stop.windowEnd]);
    dwellMinSchema.array().parse(stop.entries.map(entry => entry.dwellMin));
  }
  return true;
}

it.each(['clean.csv', 'cp949.csv', 'time-spellings.csv', 'time-cells.xlsx'])(
  'gives valid stops or a named error for mutations of %s',
  async name => {
    await fc.assert(
      fc.asyncProperty(generateMutations(readFixture(name)), importBytes),
      { seed: SEED, numRuns: 200 },
    );
  },
);

it('gives valid stops or a named error for mutations of the sheet in a workbook', async () => {
  const sheetName = 'xl/worksheets/sheet1.xml';
  const entries = await readZip(readFixture('time-cells.xlsx'));

  await fc.assert(
    fc.asyncProperty(generateMutations(entries[sheetName]), async sheet =>
      importBytes(await buildZip({ ...entries, [sheetName]: sheet })),
    ),
    { seed: SEED, numRuns: 100 },
  );
});
