import { DEMO_WEEK } from '../../../dev/data/demo';
import { loadSampleInNode } from '../../../dev/demoWeek/loadSampleInNode';
import { seedDevice } from '../../../dev/demoWeek/seedDemoWeek';
import type { Schemas } from '../../../src/api/client';
import { expect, test } from './support/fixtures';

test("the server stores the demo member's week", async ({
  company,
  device,
  serverUrls,
}) => {
  const seed = { ...DEMO_WEEK[0], linkCode: company.member.linkCode };

  await seedDevice(
    serverUrls.api,
    seed,
    loadSampleInNode,
    new Date('2027-01-08T10:00'),
  );

  const index: Schemas['JobIndex'] = await device.getJson('/jobs');
  const snapshots = await Promise.all(
    index.jobs.map(job => device.getSnapshot(job)),
  );
  const rows = snapshots.map(({ job, uploadedMediaIds }) => [
    job.date,
    job.state,
    job.sharedFrom,
    uploadedMediaIds.length,
  ]);
  expect(rows.sort()).toEqual([
    ['2027-01-03', 'archived', null, 1],
    ['2027-01-07', 'completed', null, 4],
    ['2027-01-08', 'in_progress', null, 4],
    ['2027-01-09', 'planned', null, 0],
    ['2027-01-10', 'planned', 'Anna Virtanen', 0],
    ['2027-01-12', 'draft', null, 0],
  ]);
});
