import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/common/joinDetails';
import { Banner } from '../../../components/ui';
import type { Job } from '../../../domain/job/types';
import {
  formatIsoDate,
  getWallClockSeconds,
  parseWallClockTime,
} from '../../../domain/time/wallClock';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatter } from '../../../i18n/FormatterContext';

interface LeaveNowBannerProps {
  job: Job;
  onLeaveNow: () => void;
}

/** Renders nothing when the planned departure is the current minute. */
export function LeaveNowBanner({
  job: { date, departureTime },
  onLeaveNow,
}: LeaveNowBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const now = useCurrentMinute();
  if (getWallClockSeconds(now, date) === parseWallClockTime(departureTime)) {
    return null;
  }
  const isToday = date === formatIsoDate(now);
  const time = joinDetails(
    [!isToday && formatDate(date), formatTime(departureTime)],
    ' ',
  );
  return (
    <Banner
      tone="primary"
      icon={faClock}
      title={t('route.departure.planned', { time })}
      message={isToday ? undefined : t('route.departure.movesToToday')}
      action={{ label: t('route.departure.leaveNow'), onPress: onLeaveNow }}
    />
  );
}
