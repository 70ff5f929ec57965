import type { JobSummary } from '../../domain/job/types';

export interface JobListSection {
  name: 'today' | 'upcoming' | 'earlier';
  jobs: JobSummary[];
  hasMore: boolean;
}

export type JobListItem = { key: string; section: JobListSection } & (
  { type: 'header' } | { type: 'featuredJob' | 'job'; job: JobSummary }
);

const TODAY_ORDER = ['in_progress', 'planned', 'draft', 'completed'];

function sortByUrgency(jobs: JobSummary[]): JobSummary[] {
  return [...jobs].sort(
    (a, b) => TODAY_ORDER.indexOf(a.state) - TODAY_ORDER.indexOf(b.state),
  );
}

/** Only today's first job is featured, so the list holds at most one map. */
export function buildJobListItems(sections: JobListSection[]): JobListItem[] {
  return sections
    .filter(section => section.jobs.length > 0)
    .flatMap(section => {
      const isToday = section.name === 'today';
      const jobs = isToday ? sortByUrgency(section.jobs) : section.jobs;
      return [
        { type: 'header', key: section.name, section },
        ...jobs.map((job, index): JobListItem => ({
          type: isToday && index === 0 ? 'featuredJob' : 'job',
          key: job.id,
          section,
          job,
        })),
      ];
    });
}
