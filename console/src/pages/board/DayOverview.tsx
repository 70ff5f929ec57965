import { Stack } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { buildMapRoute } from '../../../../src/domain/map/buildMapRoute';
import type { MapRoute } from '../../../../src/domain/map/protocol';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import type { CompanyJob } from '../../api/jobs';
import { useMembers } from '../../api/members';
import { MapLayout } from '../../components/job/MapLayout';
import { hideMinorEtas } from '../../components/job/mapRoutes';
import { ReassignDialog } from '../../components/job/ReassignDialog';
import {
  type ScheduledJob,
  useScheduledJobs,
} from '../../hooks/useScheduledJobs';
import { useRouteColor } from '../../theme/routeColors';
import { DayFigures } from './DayFigures';
import { IdleMembers } from './IdleMembers';
import { JobCard } from './JobCard';

function compareJobs(first: CompanyJob, second: CompanyJob): number {
  return (
    first.memberName.localeCompare(second.memberName) ||
    first.job.departureTime.localeCompare(second.job.departureTime) ||
    first.path.localeCompare(second.path)
  );
}

export function DayOverview({
  companyJobs,
}: {
  companyJobs: CompanyJob[];
}): ReactElement {
  const { t } = useTranslation();
  const formatEta = useFormatter().formatScheduleTime;
  const navigate = useNavigate();
  const getRouteColor = useRouteColor();
  const members = useMembers().data ?? [];
  const jobs = useScheduledJobs(companyJobs).sort(compareJobs);
  const [focusedPath, setFocusedPath] = useState<string | null>(null);
  const [jobToReassign, setJobToReassign] = useState<CompanyJob | null>(null);
  const focusedJob = jobs.find(({ path }) => path === focusedPath);
  const ownerIds = [...new Set(jobs.map(({ memberId }) => memberId))];

  function getMemberColor(memberId: string): string {
    return getRouteColor(ownerIds.indexOf(memberId));
  }

  function buildRoute({
    job,
    schedule,
    memberId,
    path,
  }: ScheduledJob): MapRoute {
    const color = getMemberColor(memberId);
    return { ...buildMapRoute(job, schedule, { formatEta, color }), id: path };
  }

  return (
    <Stack gap="lg">
      <DayFigures jobs={jobs} />
      <MapLayout
        listLabel={t('board.figures.jobs')}
        listWidth="400px"
        reservedHeight={250}
        routes={
          focusedJob
            ? [buildRoute(focusedJob)]
            : jobs.map(buildRoute).map(hideMinorEtas)
        }
        onPinPress={(path, stopId) => navigate(`/board${path}?stop=${stopId}`)}
      >
        {jobs.map(scheduledJob => (
          <JobCard
            key={scheduledJob.path}
            scheduledJob={scheduledJob}
            member={members.find(({ id }) => id === scheduledJob.memberId)}
            color={getMemberColor(scheduledJob.memberId)}
            isFocused={scheduledJob === focusedJob}
            onFocusChange={isFocused =>
              setFocusedPath(isFocused ? scheduledJob.path : null)
            }
            onReassign={() => setJobToReassign(scheduledJob)}
          />
        ))}
        <IdleMembers
          members={members.filter(
            ({ id, deviceCount }) => deviceCount > 0 && !ownerIds.includes(id),
          )}
        />
      </MapLayout>
      {jobToReassign && (
        <ReassignDialog
          companyJob={jobToReassign}
          onClose={() => setJobToReassign(null)}
        />
      )}
    </Stack>
  );
}
