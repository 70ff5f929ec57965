import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { updateDerivedFields } from '../../src/domain/job/derivedFields';
import { createEntry, createMedia } from '../../src/domain/job/factories';
import { archiveJob } from '../../src/domain/job/jobEdits';
import { isStopFinished } from '../../src/domain/job/stopQueries';
import type { Job, Media, Stop } from '../../src/domain/job/types';
import { setStopStatus } from '../../src/domain/job/visitEdits';
import { recordVisits } from '../../src/domain/sample/recordVisits';
import type { JobSeed, SampleName, StopSeed } from '../data/demoSchema';
import { addWindows } from './windows';

const VOICE_NOTE_DURATION_S = 4;

function recordVisitsUntil(job: Job, seed: JobSeed, now: Date): Job {
  const statuses = seed.stops.map(stop => stop.status);
  const completedJob = recordVisits(job, statuses);
  const currentStop = completedJob.stops.find(
    ({ statusAt }) => statusAt && new Date(statusAt) > now,
  );
  if (!currentStop?.arrivedAt) {
    return completedJob;
  }
  const startedJob = recordVisits(job, statuses.slice(0, currentStop.seq));
  const arrivedAt = new Date(currentStop.arrivedAt);
  // Just after midnight, only an early first arrival makes the job in progress.
  const hasArrived = arrivedAt <= now || currentStop.seq === 0;
  return hasArrived
    ? setStopStatus(startedJob, currentStop.id, {
        status: 'arrived',
        now: min([arrivedAt, now]),
      })
    : startedJob;
}

function buildMedia(stopId: string, name: SampleName, createdAt: Date): Media {
  return createMedia(
    name === 'voiceNote'
      ? { stopId, kind: 'voice', durationS: VOICE_NOTE_DURATION_S }
      : { stopId, kind: 'photo', durationS: null },
    createdAt,
  );
}

function addVisitLog(job: Job, stop: Stop, seed: StopSeed): Stop {
  const { id: stopId, statusAt, entries } = stop;
  if (!statusAt || !isStopFinished(stop)) {
    return stop;
  }
  const note = seed.visitNote;
  const dwellMin = entries.length > 0 ? 0 : job.defaultDwellMin;
  return {
    ...stop,
    entries: note
      ? [
          ...entries,
          createEntry({ stopId, dwellMin, note }, new Date(statusAt)),
        ]
      : entries,
    media: seed.media.map((name, index) =>
      buildMedia(stopId, name, subMinutes(statusAt, seed.media.length - index)),
    ),
  };
}

/**
 * Adds the windows to `plan`, and the visits that are scheduled before `now`.
 * A visited stop's media is in the order of its seed's `media`.
 */
export function advanceJob(plan: Job, seed: JobSeed, now: Date): Job {
  const plannedJob = addWindows(plan, seed);
  if (seed.stage === 'draft' || seed.stage === 'planned') {
    return updateDerivedFields(plannedJob);
  }
  const visitedJob = recordVisitsUntil(plannedJob, seed, now);
  const job = updateDerivedFields({
    ...visitedJob,
    stops: visitedJob.stops.map(stop =>
      addVisitLog(visitedJob, stop, seed.stops[stop.seq]),
    ),
  });
  return seed.stage === 'archived' ? archiveJob(job) : job;
}
