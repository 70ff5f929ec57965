import { useTranslation } from 'react-i18next';
import {
  DEFAULT_DEPARTURE_TIME,
  DEFAULT_DWELL_MIN,
} from '../../../domain/job/factories';
import { MAX_JOB_NAME_LENGTH } from '../../../domain/job/limits';
import { truncateText } from '../../../domain/text';
import { formatIsoDate } from '../../../domain/time/wallClock';
import { useJob } from '../../../hooks/useJob';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { ImportSource } from '../../../navigation/types';
import type { JobFormInput } from '../formSchemas';
import { useJobSections } from './useJobSections';

/**
 * Members usually start where they started last time, so the start and end come
 * from their own job at the top of the list. Returns null while that loads.
 */
export function useNewJobDefaults(
  importSource?: ImportSource,
): JobFormInput | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, sections } = useJobSections();
  const ownJob = sections.flatMap(({ jobs }) => jobs).find(job => !job.shared);
  const { data: recentJob, isLoading } = useJob(ownJob?.id);
  if (status === 'pending' || isLoading) {
    return null;
  }
  const date = formatIsoDate(new Date());
  return {
    name:
      importSource?.kind === 'file'
        ? truncateText(
            importSource.name.replace(/\.\w+$/, ''),
            MAX_JOB_NAME_LENGTH,
          )
        : t('jobs.form.defaultName', { date: formatDate(date) }),
    date,
    departureTime: DEFAULT_DEPARTURE_TIME,
    endpoints: {
      start: recentJob?.start ?? null,
      endMode: recentJob?.endMode ?? 'start',
      end: recentJob?.end ?? null,
    },
    defaultDwellMin: String(recentJob?.defaultDwellMin ?? DEFAULT_DWELL_MIN),
  };
}
