import type { Job } from '../../../src/domain/job/types';
import { isValidWindow } from '../../../src/domain/job/validation';
import { computeSchedule } from '../../../src/domain/schedule/computeSchedule';
import { DEMO_WEEK } from '../../data/demo';
import { buildJobPlan } from '../jobPlan';
import { advanceJob } from '../jobProgress';

function listEventTimes(job: Job) {
  return job.stops.flatMap(stop => [
    ...[stop.arrivedAt, stop.statusAt].filter(instant => instant !== null),
    ...[...stop.entries, ...stop.media].map(item => item.createdAt),
  ]);
}

// The last two dates change the clock in Europe.
describe.each([
  ['2027-01-08', '00:00'],
  ['2027-01-08', '00:10'],
  ['2027-01-08', '09:07'],
  ['2027-01-08', '23:50'],
  ['2027-12-31', '23:59'],
  ['2027-03-28', '12:00'],
  ['2027-10-31', '12:00'],
])('the demo week on %s at %s', (today, time) => {
  const now = new Date(`${today}T${time}`);
  const [memberJobs, ...jobsByColleague] = DEMO_WEEK.map(device =>
    device.jobs.map(seed => advanceJob(buildJobPlan(seed, now), seed, now)),
  );
  const allJobs = [...memberJobs, ...jobsByColleague.flat()];

  it('gives the member a job in every state', () => {
    expect(memberJobs.map(job => job.state)).toEqual([
      'in_progress',
      'planned',
      'planned',
      'draft',
      'completed',
      'archived',
    ]);
  });

  it('has a job today for the member and three colleagues', () => {
    const todayJobs = allJobs.filter(job => job.date === today);

    expect(todayJobs.map(job => job.name)).toEqual([
      'City centre meters',
      'Ventilation service',
      'Hakaniemi water meters',
      'Emergency lighting tests',
    ]);
  });

  it('has one late stop', () => {
    const lateStops = allJobs.flatMap(job =>
      job.stops.filter(stop => computeSchedule(job, now).stops[stop.seq].late),
    );

    expect(lateStops.map(stop => stop.place.label)).toEqual(['Café Pilvi']);
  });

  it('records no event in the future', () => {
    const eventTimes = allJobs.flatMap(listEventTimes);

    expect(eventTimes.filter(instant => new Date(instant) > now)).toEqual([]);
  });

  it('has no window that crosses midnight', () => {
    const stops = allJobs.flatMap(job => job.stops);

    expect(
      stops.filter(stop => !isValidWindow(stop.windowStart, stop.windowEnd)),
    ).toEqual([]);
  });
});
