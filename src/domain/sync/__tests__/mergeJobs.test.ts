import { buildEntry, buildJob, buildMedia } from '../../../../testing/builders';
import {
  buildNoteEdit,
  buildRenameEdit,
  buildStatusEdit,
  getLabels,
  getNotes,
  getStatuses,
} from '../../../../testing/jobEdits';
import { buildSnapshot } from '../../../../testing/storeJobs';
import { moveStopToEnd, removeStop, replaceStop } from '../../job/stopEdits';
import type { Job, JobEdit } from '../../job/types';
import { addMedia, saveEntry } from '../../job/visitEdits';
import { computeBaseline } from '../baseline';
import { decodeSnapshot } from '../jobDocument';
import { mergeJobs } from '../mergeJobs';
import { markJobReturned } from '../returnJob';
import type { ConflictChoice } from '../types';

const INSTANT = '2027-01-08T07:00:00.000Z';
const plannedJob = buildJob({ stopCount: 3, state: 'planned' });
const firstStopId = plannedJob.stops[0].id;

const keepJob: JobEdit = job => job;
const removeFirstStop: JobEdit = job => removeStop(job, firstStopId);

function buildNotesEdit(...notes: string[]): JobEdit {
  return job =>
    notes.reduce((current, note) => buildNoteEdit(0, note)(current), job);
}

describe.each<ConflictChoice>(['phone', 'company'])(
  'keeping the copy of the %s',
  choice => {
    function mergeEdits(
      chosenEdit: JobEdit,
      otherEdit: JobEdit,
      base: Job = plannedJob,
    ) {
      const [phone, company] =
        choice === 'phone'
          ? [chosenEdit(base), otherEdit(base)]
          : [otherEdit(base), chosenEdit(base)];
      return mergeJobs(
        { phone, company },
        { choice, baseline: computeBaseline(base, phone) },
      );
    }

    it('takes the name and the order from the chosen copy', () => {
      const job = mergeEdits(
        base => moveStopToEnd(base, firstStopId),
        buildRenameEdit('Other'),
      );

      expect([job.name, ...getLabels(job)]).toEqual([
        'Test job',
        'Stop 2',
        'Stop 3',
        'Stop 1',
      ]);
    });

    it('keeps the statuses of both copies', () => {
      const job = mergeEdits(
        buildStatusEdit(0, 'done'),
        buildStatusEdit(1, 'failed'),
      );

      expect(getStatuses(job)).toEqual(['done', 'failed', 'pending']);
    });

    it('derives the state from the merged statuses', () => {
      expect(mergeEdits(keepJob, buildStatusEdit(0, 'arrived')).state).toBe(
        'in_progress',
      );
    });

    it.each([
      ['pending', 'failed', 'done', 'failed'],
      ['pending', 'arrived', 'done', 'done'],
      ['arrived', 'pending', 'done', 'done'],
    ] as const)(
      'from %s, merges a chosen %s and another %s to %s',
      (base, chosen, other, expected) => {
        const job = mergeEdits(
          buildStatusEdit(0, chosen),
          buildStatusEdit(0, other),
          buildStatusEdit(0, base)(plannedJob),
        );

        expect(job.stops[0].status).toBe(expected);
      },
    );

    it.each(['failed', 'pending'] as const)(
      'keeps a correction to %s that only the other copy made',
      status => {
        const job = mergeEdits(
          keepJob,
          buildStatusEdit(0, status),
          buildStatusEdit(0, 'done')(plannedJob),
        );

        expect(job.stops[0].status).toBe(status);
      },
    );

    it('keeps the entries of both copies', () => {
      const job = mergeEdits(
        buildNoteEdit(0, 'Chosen'),
        buildNoteEdit(1, 'Other'),
      );

      expect(getNotes(job)).toEqual(['Chosen', 'Other']);
    });

    describe('for an entry that both copies have', () => {
      const entry = buildEntry({
        stopId: firstStopId,
        note: 'Original',
        dwellMin: 20,
      });
      const base = saveEntry(plannedJob, entry);
      const buildRewrite =
        (note: string): JobEdit =>
        job =>
          saveEntry(job, { ...entry, note });

      it('takes the text that only the other copy changed', () => {
        expect(
          getNotes(mergeEdits(keepJob, buildRewrite('Other'), base)),
        ).toEqual(['Other']);
      });

      it('keeps both rewritten texts, and counts the dwell once', () => {
        const { entries } = mergeEdits(
          buildRewrite('Chosen'),
          buildRewrite('Other'),
          base,
        ).stops[0];

        expect(
          entries.map(({ note, dwellMin }) => `${note} ${dwellMin}`).sort(),
        ).toEqual(['Chosen 20', 'Other 0']);
      });
    });

    it.each<[string, JobEdit]>([
      ['a status', buildStatusEdit(0, 'skipped')],
      ['a note', buildNoteEdit(0, 'Leak')],
      ['a photo', job => addMedia(job, buildMedia({ stopId: firstStopId }))],
    ])(
      'keeps a stop with %s that the chosen copy lacks',
      (_work, otherEdit) => {
        expect(getLabels(mergeEdits(removeFirstStop, otherEdit))).toEqual([
          'Stop 1',
          'Stop 2',
          'Stop 3',
        ]);
      },
    );

    it('drops an unvisited stop that the chosen copy lacks', () => {
      expect(getLabels(mergeEdits(removeFirstStop, keepJob))).toEqual([
        'Stop 2',
        'Stop 3',
      ]);
    });

    it('moves entries past the fifth to a separate stop', () => {
      const job = mergeEdits(
        buildNotesEdit('a', 'b', 'c', 'd'),
        buildNotesEdit('e', 'f', 'g'),
      );

      expect(getLabels(job)).toEqual(['Stop 1', 'Stop 1', 'Stop 2', 'Stop 3']);
      expect(job.stops.map(stop => stop.entries.length)).toEqual([5, 2, 0, 0]);
    });

    it('keeps a return that only the other copy has', () => {
      const job = mergeEdits(keepJob, base => markJobReturned(base, INSTANT));

      expect(job).toMatchObject({ state: 'archived', returnedAt: INSTANT });
    });

    it('keeps the withdrawals and the revision of the company', () => {
      const stops = replaceStop(plannedJob, {
        ...plannedJob.stops[0],
        withdrawnAt: INSTANT,
      });
      const company = { ...plannedJob, stops, revision: 7 };

      const job = mergeJobs(
        { phone: plannedJob, company },
        { choice, baseline: {} },
      );

      expect([job.stops[0].withdrawnAt, job.revision]).toEqual([INSTANT, 7]);
    });

    it('keeps the statuses of both copies without a baseline', () => {
      const phone = buildStatusEdit(0, 'done')(plannedJob);
      const company = buildStatusEdit(1, 'failed')(plannedJob);

      const job = mergeJobs({ phone, company }, { choice, baseline: null });

      expect(getStatuses(job)).toEqual(['done', 'failed', 'pending']);
    });

    it('drops a photo that this phone deleted before its upload', () => {
      const base = addMedia(plannedJob, buildMedia({ stopId: firstStopId }));
      const phone = removeFirstStop(base);
      const company = decodeSnapshot(buildSnapshot(base), phone);

      const job = mergeJobs(
        { phone, company },
        { choice, baseline: computeBaseline(base, phone) },
      );

      expect(job.stops.flatMap(stop => stop.media)).toEqual([]);
    });

    it('drops a photo that another phone deleted before its upload', () => {
      const base = addMedia(plannedJob, buildMedia({ stopId: firstStopId }));
      const phone = decodeSnapshot(buildSnapshot(base));

      const job = mergeJobs(
        { phone, company: plannedJob },
        { choice, baseline: {} },
      );

      expect(job.stops[0].media).toEqual([]);
    });

    it('uploads a file again when the company lacks its media item', () => {
      const phone = addMedia(
        plannedJob,
        buildMedia({
          stopId: firstStopId,
          uploadState: 'done',
          remoteKey: 'key',
        }),
      );

      const job = mergeJobs(
        { phone, company: plannedJob },
        { choice, baseline: {} },
      );

      expect(job.stops[0].media).toMatchObject([{ uploadState: 'queued' }]);
    });
  },
);
