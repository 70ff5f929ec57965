import {
  buildEntry,
  buildJob,
  buildMedia,
  buildStop,
} from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import { createTestServices } from '../../../testing/createTestServices';
import {
  buildNoteEdit,
  buildStatusEdit,
  getNotes,
  getStatuses,
} from '../../../testing/jobEdits';
import { SQLITE_VERSIONS } from '../../../testing/sqliteVersions';
import { getLegKey } from '../../domain/job/legs';
import { removeStop } from '../../domain/job/stopEdits';
import { removeMedia } from '../../domain/job/visitEdits';
import { selectJob } from '../jobRows';
import { selectQueuedItems } from '../outboxRows';

describe.each(SQLITE_VERSIONS)(
  'the job repository on %s',
  (_, createPlatform) => {
    async function createFixture(
      job = buildJob({ stopCount: 3, syncState: 'synced' }),
    ) {
      const platform = await createPlatform();
      const { jobs } = await createTestServices(platform, { jobs: [job] });
      const listQueuedOps = async () =>
        (await selectQueuedItems(platform.database)).map(item => item.op);
      return { ...platform, jobs, job, listQueuedOps };
    }

    async function createFixtureWithPhoto() {
      const stop = buildStop({ media: [buildMedia()] });
      const fixture = await createFixture(buildJob({ stops: [stop] }));
      await fixture.files.appendBytes(stop.media[0].localUri, JPEG_BYTES);
      return { ...fixture, stop };
    }

    it('reads back every field that it wrote', async () => {
      const { jobs, database } = await createFixture();
      const stop = buildStop({
        windowEnd: '10:00',
        entries: [buildEntry({ note: "김 '; DROP TABLE jobs; --" })],
        media: [buildMedia({ kind: 'voice' })],
      });

      const job = await jobs.addJob(
        buildJob({ stops: [stop], manualOrder: true }),
      );

      expect(await selectJob(database, job.id)).toStrictEqual(job);
    });

    it('reads back the text after a NUL in a note', async () => {
      const { jobs, job, database } = await createFixture();

      await jobs.editJob(job.id, buildNoteEdit(0, 'Gate\0code'));

      expect(getNotes((await selectJob(database, job.id))!)).toEqual([
        'Gate\ufffdcode',
      ]);
    });

    it('queues a put, a patch and a delete in order', async () => {
      const { jobs, listQueuedOps } = await createFixture();
      const job = await jobs.addJob(buildJob({ stopCount: 1 }));

      await jobs.editJob(job.id, buildStatusEdit(0, 'done'));
      await jobs.deleteJob(job.id);

      expect(await listQueuedOps()).toEqual([
        'job.put',
        'job.patch',
        'job.delete',
      ]);
    });

    it('marks a synced job pending when it is edited', async () => {
      const { jobs, job } = await createFixture();

      const edited = await jobs.editJob(job.id, buildStatusEdit(0, 'done'));

      expect(edited.syncState).toBe('pending');
    });

    it('stores no edit whose outbox item cannot be stored', async () => {
      const { jobs, job, database } = await createFixture();
      await database.executeBatch([{ sql: 'DROP TABLE outbox' }]);

      await expect(
        jobs.editJob(job.id, buildNoteEdit(0, 'Lost')),
      ).rejects.toThrow('outbox');

      expect(getNotes((await jobs.getJob(job.id))!)).toEqual([]);
      expect(getNotes((await selectJob(database, job.id))!)).toEqual([]);
    });

    it('applies concurrent edits one after the other', async () => {
      const { jobs, job, database } = await createFixture();

      await Promise.all(
        [0, 1, 2].map(index =>
          jobs.editJob(job.id, buildStatusEdit(index, 'done')),
        ),
      );

      expect(getStatuses((await selectJob(database, job.id))!)).toEqual([
        'done',
        'done',
        'done',
      ]);
    });

    it('reads nothing and writes three rows for a status change', async () => {
      const { jobs, job, database } = await createFixture(
        buildJob({ stopCount: 200 }),
      );
      await jobs.getJob(job.id);
      const queryRows = jest.spyOn(database, 'queryRows');
      const executeBatch = jest.spyOn(database, 'executeBatch');

      await jobs.editJob(job.id, buildStatusEdit(100, 'done'));

      expect(queryRows).not.toHaveBeenCalled();
      expect(executeBatch.mock.calls.map(([batch]) => batch.length)).toEqual([
        3,
      ]);
    });

    it('keeps the identity of unchanged stops', async () => {
      const { jobs, job } = await createFixture();
      const before = await jobs.getJob(job.id);

      const after = await jobs.editJob(job.id, buildStatusEdit(0, 'done'));

      expect(after.stops[1]).toBe(before!.stops[1]);
    });

    it('queues nothing for an edit that changes nothing', async () => {
      const { jobs, job, listQueuedOps } = await createFixture();

      await jobs.editJob(job.id, current => ({ ...current }));

      expect(await listQueuedOps()).toEqual([]);
    });

    it('caches road legs without queueing an edit', async () => {
      const { jobs, job, listQueuedOps } = await createFixture();
      const leg = {
        travelDurationS: 90,
        travelDistanceM: 700,
        legPolyline: 'abc',
      };

      await jobs.cacheRoadLegs(
        job.id,
        new Map([[getLegKey(job.start, job.stops[0].place), leg]]),
      );

      expect((await jobs.getJob(job.id))!.stops[0]).toMatchObject(leg);
      expect(await listQueuedOps()).toEqual([]);
    });

    it('archives a returned job at once, and queues the return', async () => {
      const { jobs, job, listQueuedOps } = await createFixture(
        buildJob({ shared: true, sharedFrom: 'Anna', syncState: 'synced' }),
      );

      await jobs.returnJob(job.id);

      expect(await jobs.getJob(job.id)).toMatchObject({
        state: 'archived',
        returnedAt: expect.any(String),
      });
      expect(await listQueuedOps()).toEqual(['job.return']);
    });

    it('deletes the file of a removed media item', async () => {
      const { jobs, job, stop, files } = await createFixtureWithPhoto();

      await jobs.editJob(job.id, current =>
        removeMedia(current, stop.media[0]),
      );

      expect(files.bytesByPath.size).toBe(0);
    });

    it('deletes the files of a removed stop', async () => {
      const { jobs, job, stop, files } = await createFixtureWithPhoto();

      await jobs.editJob(job.id, current => removeStop(current, stop.id));

      expect(files.bytesByPath.size).toBe(0);
    });

    it('deletes the rows and files of a deleted job', async () => {
      const { jobs, job, files, database } = await createFixtureWithPhoto();

      await jobs.deleteJob(job.id);

      expect(
        await database.queryRows(
          'SELECT id FROM stops UNION SELECT id FROM media',
        ),
      ).toEqual([]);
      expect(files.bytesByPath.size).toBe(0);
    });
  },
);
