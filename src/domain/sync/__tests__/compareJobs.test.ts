import { buildJob } from '../../../../testing/builders';
import { buildNoteEdit, buildStatusEdit } from '../../../../testing/jobEdits';
import { archiveJob, updateJobDetails } from '../../job/jobEdits';
import { moveStopToEnd, removeStop } from '../../job/stopEdits';
import { areJobsEquivalent, compareJobs } from '../compareJobs';

const job = buildJob({ stopCount: 3 });
const [firstStop] = job.stops;

describe('compareJobs', () => {
  it('names the job fields that differ', () => {
    const companyJob = archiveJob(updateJobDetails(job, { endMode: 'none' }));

    expect(compareJobs(job, companyJob).fields).toEqual(['end', 'archived']);
  });

  it('names what differs in each stop that differs', () => {
    const { stops } = compareJobs(
      buildStatusEdit(1, 'done')(job),
      buildNoteEdit(1, 'Leak')(job),
    );

    expect(stops).toMatchObject([
      { phoneStop: { seq: 1 }, aspects: ['status', 'entries'] },
    ]);
  });

  it('reports a removed stop, and not the shift of the others', () => {
    expect(compareJobs(job, removeStop(job, firstStop.id))).toEqual({
      fields: [],
      isOrderDifferent: false,
      stops: [{ phoneStop: firstStop, companyStop: null, aspects: [] }],
    });
  });

  it('reports a different order', () => {
    expect(
      compareJobs(job, moveStopToEnd(job, firstStop.id)).isOrderDifferent,
    ).toBe(true);
  });

  it('ignores cached legs and totals', () => {
    const stops = job.stops.map(stop => ({ ...stop, travelDurationS: 60 }));

    expect(areJobsEquivalent(job, { ...job, stops, totalDistanceM: 5 })).toBe(
      true,
    );
  });
});
