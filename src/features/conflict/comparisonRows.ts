import type { Job, Stop } from '../../domain/job/types';
import { indexById } from '../../domain/sync/diffJob';
import type { JobConflict, StopDifference } from '../../domain/sync/types';
import {
  describeFlag,
  describeJobAspect,
  describeStopAspect,
  type Localization,
} from './describeAspects';

const MAX_LISTED_STOPS = 4;

const JOB_ASPECT_LABELS = {
  name: 'jobs.form.name',
  date: 'jobs.form.date',
  departureTime: 'jobs.form.departureTime',
  start: 'jobs.form.start',
  end: 'jobs.form.end',
  defaultDwellMin: 'jobs.form.defaultDwell',
  manualOrder: 'jobEditor.lockOrder',
  archived: 'common.jobState.archived',
} as const;

/** One difference, with its value in each copy. */
export interface ComparisonRow {
  label: string;
  phone: string;
  company: string;
}

function listCommonStops(job: Job, otherJob: Job): Stop[] {
  const otherStops = indexById(otherJob.stops);
  return job.stops.filter(stop => otherStops.has(stop.id));
}

/** Lists the first stops of `job` that `otherJob` visits at another index. */
function describeStopOrder(job: Job, otherJob: Job): string {
  const otherStops = listCommonStops(otherJob, job);
  const lines = listCommonStops(job, otherJob)
    .filter((stop, index) => stop.id !== otherStops[index].id)
    .map(stop => `${stop.seq + 1}. ${stop.place.label}`);
  const text = lines.slice(0, MAX_LISTED_STOPS).join('\n');
  return lines.length > MAX_LISTED_STOPS ? `${text}\n…` : text;
}

export function buildJobRows(
  localization: Localization,
  { phoneJob, companyJob, differences }: JobConflict,
): ComparisonRow[] {
  const { t } = localization;
  const rows: ComparisonRow[] = differences.fields.map(aspect => ({
    label: t(JOB_ASPECT_LABELS[aspect]),
    phone: describeJobAspect(localization, phoneJob, aspect),
    company: describeJobAspect(localization, companyJob, aspect),
  }));
  if (differences.isOrderDifferent) {
    rows.push({
      label: t('conflict.order'),
      phone: describeStopOrder(phoneJob, companyJob),
      company: describeStopOrder(companyJob, phoneJob),
    });
  }
  return rows;
}

export function buildStopRows(
  localization: Localization,
  { phoneStop, companyStop, aspects }: StopDifference,
): ComparisonRow[] {
  const { t } = localization;
  if (!phoneStop || !companyStop) {
    return [
      {
        label: t('conflict.stopAspects.membership'),
        phone: describeFlag(t, phoneStop !== null),
        company: describeFlag(t, companyStop !== null),
      },
    ];
  }
  return aspects.map(aspect => ({
    label: t(`conflict.stopAspects.${aspect}`),
    phone: describeStopAspect(localization, phoneStop, aspect),
    company: describeStopAspect(localization, companyStop, aspect),
  }));
}
