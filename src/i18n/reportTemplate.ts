import type { i18n as I18n } from 'i18next';
import { getEndPlace } from '../domain/job/legs';
import { countDoneStops, getDisplayStatus } from '../domain/job/stopQueries';
import type {
  ReportFact,
  ReportTemplate,
} from '../domain/jobFile/report/types';
import { formatWallClockTime } from '../domain/time/wallClock';
import { lightColors } from '../theme/tokens';
import type { Formatter } from './createFormatter';

/** Leaves out the facts that have no value. */
function listFacts(
  facts: [label: string, value: string | null | undefined][],
): ReportFact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Words a job file's report.html in the language of `i18n`. */
export function createReportTemplate(
  { t, language }: I18n,
  formatter: Formatter,
): ReportTemplate {
  const { formatDuration, formatScheduleTime } = formatter;

  function formatFullDate(isoText: string): string {
    return formatter.formatDate(isoText, t('common.datePatterns.dateWithYear'));
  }

  function formatFullInstant(instant: string): string {
    const time = formatter.formatTime(formatWallClockTime(new Date(instant)));
    return `${formatFullDate(instant)} ${time}`;
  }

  function getEstimateLabel(
    key: 'distance' | 'duration' | 'finish' | 'arrival',
  ): string {
    return t('jobFile.report.estimated', { label: t(`jobFile.report.${key}`) });
  }

  return {
    language,
    colors: lightColors,

    describeJob: (job, schedule, now) => ({
      heading: t('jobFile.report.heading'),
      subtitle: `${formatFullDate(job.date)} · ${t(`common.jobState.${job.stateBeforeArchive ?? job.state}`)}`,
      totals: listFacts([
        [
          t('jobFile.report.stopsDone'),
          t('jobFile.report.doneCount', {
            doneCount: countDoneStops(job),
            stopCount: job.stops.length,
          }),
        ],
        [
          getEstimateLabel('distance'),
          formatter.formatDistance(schedule.totalDistanceM),
        ],
        [getEstimateLabel('duration'), formatDuration(schedule.totalDurationS)],
        [getEstimateLabel('finish'), formatScheduleTime(schedule.finishTimeS)],
      ]),
      endpoints: listFacts([
        [t('jobFile.report.start'), job.start.address],
        [t('jobFile.report.end'), getEndPlace(job)?.address],
      ]),
      mediaHint: t('jobFile.report.mediaHint'),
      footer: t('jobFile.report.footer', {
        time: formatFullInstant(now.toISOString()),
      }),
    }),

    describeStop: (stop, { arrivalTimeS, isEstimate, late, lateMin }) => ({
      status: t(`common.stopStatus.${getDisplayStatus(stop)}`),
      lateness: late
        ? t('common.lateBy', { duration: formatDuration(lateMin * 60) })
        : null,
      facts: listFacts([
        [
          isEstimate
            ? getEstimateLabel('arrival')
            : t('jobFile.report.arrival'),
          arrivalTimeS === null ? null : formatScheduleTime(arrivalTimeS),
        ],
        [t('stopImport.fields.window'), formatter.formatWindow(stop)],
        [
          t('jobFile.report.statusAt'),
          stop.statusAt && formatFullInstant(stop.statusAt),
        ],
        [
          t('jobFile.report.reason'),
          stop.statusReason && t(`common.statusReason.${stop.statusReason}`),
        ],
      ]),
      dwellTimes: stop.entries.map(entry =>
        formatDuration(entry.dwellMin * 60),
      ),
      mediaCaptions: stop.media.map(
        ({ kind, createdAt }) =>
          `${t(`jobFile.report.${kind}`)} · ${formatFullInstant(createdAt)}`,
      ),
    }),
  };
}
