import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../src/components/common/joinDetails';
import { getDisplayStatus } from '../../../../src/domain/job/stopQueries';
import type { Stop } from '../../../../src/domain/job/types';
import type { StopSchedule } from '../../../../src/domain/schedule/types';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import { getMediaUrl } from '../../api/jobs';
import { Photos } from '../../components/job/Photos';
import { StopSummary } from '../../components/job/StopSummary';
import { StatusBadge } from '../../components/StatusBadge';
import classes from './Timeline.module.css';

const TONE_BY_STATUS = {
  arrived: 'primary',
  done: 'success',
  failed: 'error',
  skipped: 'neutral',
  withdrawn: 'neutral',
} as const;

interface StopItemProps {
  memberId: string;
  stop: Stop;
  stopSchedule: StopSchedule;
  isSelected: boolean;
}

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function StopItem({
  memberId,
  stop,
  stopSchedule,
  isSelected,
}: StopItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatInstant } = useFormatter();
  const status = getDisplayStatus(stop);
  const name = stop.place.label;
  const clips = stop.media.filter(({ kind }) => kind === 'voice');

  return (
    <li
      ref={isSelected ? scrollToElement : undefined}
      className={classes.item}
      aria-label={`${t('common.stopNumber', { number: stop.seq + 1 })}, ${name}`}
      aria-current={isSelected}
    >
      <StopSummary stop={stop} stopSchedule={stopSchedule} />
      <Stack gap="sm" className={classes.log}>
        {status !== 'pending' && (
          <Group gap="sm">
            <StatusBadge
              tone={TONE_BY_STATUS[status]}
              label={t(`common.stopStatus.${status}`)}
            />
            <Text size="sm" c="dimmed">
              {joinDetails([
                stop.statusAt && formatInstant(stop.statusAt),
                stop.statusReason &&
                  t(`common.statusReason.${stop.statusReason}`),
                status !== 'withdrawn' &&
                  stop.withdrawnAt &&
                  t('job.alsoReassigned'),
              ])}
            </Text>
          </Group>
        )}
        {stop.entries.map(({ id, note, dwellMin, createdAt }) => (
          <div key={id} className={note ? classes.note : undefined}>
            <Text>{note}</Text>
            <Text size="xs" c="dimmed">
              {joinDetails([
                note && formatInstant(createdAt),
                dwellMin > 0 &&
                  t('job.dwell', { duration: formatDuration(dwellMin * 60) }),
              ])}
            </Text>
          </div>
        ))}
        <Photos memberId={memberId} stops={[stop]} size={72} />
        {clips.map((clip, index) =>
          clip.remoteKey ? (
            <audio
              key={clip.id}
              controls
              preload="metadata"
              src={getMediaUrl(memberId, clip)}
              aria-label={t('job.clip', { number: index + 1, name })}
              className={classes.clip}
            />
          ) : (
            <Text key={clip.id} size="sm" c="dimmed">
              {t('job.clipWaiting')}
            </Text>
          ),
        )}
      </Stack>
    </li>
  );
}
