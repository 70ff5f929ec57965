import fc from 'fast-check';
import { test } from './support/fixtures';
import { ScheduleRunner } from './support/ScheduleRunner';
import { scheduleArbitrary } from './support/schedules';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const FIRST_SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 1);
const SCHEDULES_PER_SEED = 20;

for (let offset = 0; offset < SCHEDULE_COUNT; offset += SCHEDULES_PER_SEED) {
  const seed = FIRST_SEED + offset / SCHEDULES_PER_SEED;
  const numRuns = Math.min(SCHEDULES_PER_SEED, SCHEDULE_COUNT - offset);

  test(`two phones converge without loss in ${numRuns} schedules of seed ${seed}`, async ({
    firstPhone,
    secondPhone,
  }, { annotations }) => {
    test.setTimeout(10 * 60_000);
    let conflictCount = 0;

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async steps => {
        const runner = new ScheduleRunner([firstPhone, secondPhone]);
        await runner.runSchedule(steps);
        conflictCount += runner.resolvedConflictCount;
      }),
      // Shrinking would send thousands of requests, and exceed the timeout.
      {
        seed,
        numRuns,
        unbiased: true,
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );

    annotations.push({ type: 'conflicts', description: `${conflictCount}` });
  });
}
