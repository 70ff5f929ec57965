import type {
  JobQueries,
  JobSearchResult,
  JobSection,
} from '../../db/jobQueries';
import {
  getPlaceSearchText,
  normalizeSearchText,
  splitSearchWords,
} from '../../db/searchText';
import { countDoneStops } from '../../domain/job/stopQueries';
import type { Job, JobSummary } from '../../domain/job/types';
import type { IsoDate } from '../../domain/time/types';
import { createQueryClient } from '../../services/createQueryClient';
import type { Services } from '../../services/createServices';
import { createSettingsStore } from '../../store/settingsStore';

function summarizeJob(job: Job): JobSummary {
  return {
    ...job,
    stopCount: job.stops.length,
    doneCount: countDoneStops(job),
  };
}

function getJobSection({ date }: Job, today: IsoDate): JobSection {
  if (date === today) {
    return 'today';
  }
  return date > today ? 'upcoming' : 'earlier';
}

function matchJob(job: Job, words: string[]): JobSearchResult | null {
  const name = normalizeSearchText(job.name);
  const remainingWords = words.filter(word => !name.includes(word));
  if (remainingWords.length === 0) {
    return { job: summarizeJob(job), matchedPlace: null };
  }
  const stop = job.stops.find(({ place }) =>
    remainingWords.every(word => getPlaceSearchText(place).includes(word)),
  );
  return stop ? { job: summarizeJob(job), matchedPlace: stop.place } : null;
}

function createTourQueries(
  jobs: Job[],
): Pick<JobQueries, 'listJobSummaries' | 'searchJobs'> {
  return {
    listJobSummaries: async ({ section, today }) =>
      jobs
        .filter(job => getJobSection(job, today) === section)
        .map(summarizeJob),

    async searchJobs(text) {
      const words = splitSearchWords(text);
      return words.length > 0
        ? jobs.flatMap(job => matchJob(job, words) ?? [])
        : [];
    },
  };
}

/**
 * Serves `jobs` from memory. `services` must belong to a phone without a member,
 * so its database is empty, it refuses every write and it sends no request.
 */
export function createTourServices(services: Services, jobs: Job[]): Services {
  const settings = createSettingsStore();
  settings.setState(services.settings.getState());
  return {
    ...services,
    settings,
    queryClient: createQueryClient(),
    jobs: {
      ...services.jobs,
      getJob: async jobId => jobs.find(job => job.id === jobId) ?? null,
    },
    jobQueries: { ...services.jobQueries, ...createTourQueries(jobs) },
  };
}
