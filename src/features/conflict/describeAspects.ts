import type { TFunction } from 'i18next';
import { joinDetails } from '../../components/common/joinDetails';
import { createPinPlace } from '../../domain/geo/coordinatesText';
import { getShortAddress } from '../../domain/geo/shortAddress';
import type { Job, Stop } from '../../domain/job/types';
import type { JobAspect, StopAspect } from '../../domain/sync/types';
import type { Formatter } from '../../i18n/createFormatter';

export interface Localization extends Formatter {
  t: TFunction;
}

export function describeFlag(t: TFunction, value: boolean): string {
  return t(value ? 'conflict.yes' : 'conflict.no');
}

export function describeJobAspect(
  { t, formatDate, formatDuration, formatTime }: Localization,
  job: Job,
  aspect: JobAspect,
): string {
  switch (aspect) {
    case 'name':
      return job.name;
    case 'date':
      return formatDate(job.date);
    case 'departureTime':
      return formatTime(job.departureTime);
    case 'start':
      return job.start.label;
    case 'end':
      return job.end?.label ?? t(`jobs.form.endModes.${job.endMode}`);
    case 'defaultDwellMin':
      return formatDuration(job.defaultDwellMin * 60);
    case 'manualOrder':
      return describeFlag(t, job.manualOrder);
    case 'archived':
      return describeFlag(t, job.state === 'archived');
  }
}

function describeMedia(t: TFunction, { media }: Stop): string {
  const photoCount = media.filter(item => item.kind === 'photo').length;
  const clipCount = media.length - photoCount;
  return joinDetails([
    photoCount > 0 && t('common.photoCount', { count: photoCount }),
    clipCount > 0 && t('common.voiceCount', { count: clipCount }),
  ]);
}

/** Returns an empty string when `stop` has no value for `aspect`. */
export function describeStopAspect(
  { t, formatDuration, formatInstant, formatWindow }: Localization,
  stop: Stop,
  aspect: StopAspect,
): string {
  const { place, status, statusAt, statusReason } = stop;
  switch (aspect) {
    case 'place':
      // A moved pin changes only the coordinates.
      return joinDetails(
        [
          place.label,
          getShortAddress(place),
          createPinPlace(place, place.label).address,
        ],
        '\n',
      );
    case 'window':
      return formatWindow(stop) ?? '';
    case 'status':
      return joinDetails([
        t(`common.stopStatus.${status}`),
        statusAt && formatInstant(statusAt),
        statusReason && t(`common.statusReason.${statusReason}`),
      ]);
    case 'entries':
      return stop.entries
        .map(({ dwellMin, note }) =>
          joinDetails([formatDuration(dwellMin * 60), note]),
        )
        .join('\n');
    case 'media':
      return describeMedia(t, stop);
  }
}
