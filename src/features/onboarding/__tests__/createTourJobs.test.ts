import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { createI18n } from '../../../i18n/createI18n';
import { createTourJobs } from '../createTourJobs';

const { t } = createI18n('en');

it.each([
  ['00:05', '00:00'],
  ['10:02', '09:20'],
  ['23:50', '23:10'],
])("at %s, today's job left at %s", (time, expectedDepartureTime) => {
  const [job] = createTourJobs(t, new Date(`2027-01-08T${time}`));

  expect(job).toMatchObject({
    date: '2027-01-08',
    state: 'in_progress',
    departureTime: expectedDepartureTime,
  });
});

it.each(['00:05', '10:02', '23:50'])(
  "at %s, no stop of today's job is late",
  time => {
    const now = new Date(`2027-01-08T${time}`);
    const [job] = createTourJobs(t, now);

    expect(computeSchedule(job, now).stops.filter(stop => stop.late)).toEqual(
      [],
    );
  },
);
