import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ActionIcon, Box, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Member } from '../../api/members';
import { DeletionBanner } from '../../components/job/DeletionBanner';
import { JobBadge } from '../../components/job/JobBadge';
import { Photos } from '../../components/job/Photos';
import { RouteAvatar } from '../../components/job/RouteAvatar';
import type { ScheduledJob } from '../../hooks/useScheduledJobs';
import classes from './JobCard.module.css';
import { JobProgress } from './JobProgress';
import { LastContact } from './LastContact';
import { LateStops, ReturnedStops } from './NotableStops';

interface JobCardProps {
  scheduledJob: ScheduledJob;
  /** Undefined for a member who has been removed. */
  member: Member | undefined;
  color: string;
  /** Whether the map shows only this job. */
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onReassign: () => void;
}

export function JobCard({
  scheduledJob,
  member,
  color,
  isFocused,
  onFocusChange,
  onReassign,
}: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { job, path, memberId, memberName } = scheduledJob;
  const focusLabel = t('board.map.focus', { name: memberName });
  return (
    <Stack
      component="article"
      aria-label={`${memberName}: ${job.name}`}
      gap={10}
      className={classes.card}
    >
      <Group wrap="nowrap" gap="xs">
        <RouteAvatar name={memberName} color={color} />
        <Box flex={1} miw={0} ml="sm">
          <Text fw={700} lh="xs" truncate>
            {memberName}
          </Text>
          {member && <LastContact member={member} />}
        </Box>
        <JobBadge job={job} />
        <ActionIcon
          variant={isFocused ? 'filled' : 'subtle'}
          color={isFocused ? 'primary' : 'neutral'}
          size="input-sm"
          mr={-8}
          aria-label={focusLabel}
          title={focusLabel}
          aria-pressed={isFocused}
          onClick={() => onFocusChange(!isFocused)}
        >
          <FontAwesomeIcon icon={faLocationCrosshairs} />
        </ActionIcon>
      </Group>
      <JobProgress scheduledJob={scheduledJob} color={color}>
        <Link to={`/board${path}`} className={classes.link}>
          {job.name}
        </Link>
      </JobProgress>
      {job.returnedAt === null ? (
        <LateStops scheduledJob={scheduledJob} />
      ) : (
        <ReturnedStops job={job} onReassign={onReassign} />
      )}
      <Photos
        memberId={memberId}
        stops={job.stops}
        size={44}
        maxThumbnailCount={6}
      />
      <DeletionBanner companyJob={scheduledJob} />
    </Stack>
  );
}
