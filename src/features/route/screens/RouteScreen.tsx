import { type ReactElement, useCallback, useState } from 'react';
import { JobBanners } from '../../../components/common/JobBanners';
import type { Job } from '../../../domain/job/types';
import { JobLoader } from '../../../hooks/JobLoader';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useJobActions } from '../../../hooks/useJobActions';
import { useNavigationHandoff } from '../../../hooks/useNavigationHandoff';
import { usePermissions } from '../../../hooks/usePermissions';
import { useRoadLegs } from '../../../hooks/useRoadLegs';
import { useSchedule } from '../../../hooks/useSchedule';
import { useStopStatus } from '../../../hooks/useStopStatus';
import type { MainScreenProps } from '../../../navigation/types';
import { useAppStore } from '../../../services/ServicesContext';
import { LeaveNowBanner } from '../components/LeaveNowBanner';
import { RouteMenu } from '../components/RouteMenu';
import { useDeparture } from '../hooks/useDeparture';
import { usePositionTracker } from '../hooks/usePositionTracker';
import { useRouteOptimization } from '../hooks/useRouteOptimization';
import { useStopMenu } from '../hooks/useStopMenu';
import { getRoutePhase } from '../routePhase';
import type { RouteActions, RouteState } from '../types';
import { RouteScreenView } from './RouteScreen.view';

type RouteScreenProps = MainScreenProps<'Route'>;

function LoadedRouteScreen({
  job,
  navigation,
}: Pick<RouteScreenProps, 'navigation'> & { job: Job }): ReactElement {
  const jobId = job.id;
  const schedule = useSchedule(job);
  const canEdit = usePermissions().canEdit && job.state !== 'archived';
  const isOnline = useAppStore(appState => appState.isOnline);
  const roadLegs = useRoadLegs(job);
  const isScreenActive = useIsScreenActive();
  const positionTracker = usePositionTracker(isScreenActive);
  const { hasStarted, canLeaveNow, ...departureActions } = useDeparture(job);
  const { changeStopStatus, reasonSheet } = useStopStatus(jobId);
  const { openStopMenu, stopMenuSheet } = useStopMenu(job, changeStopStatus);
  const { navigationSheet, ...handoffActions } = useNavigationHandoff();
  const { optimizeResult, optimizeDialogs, ...optimizeActions } =
    useRouteOptimization(job, schedule);
  const jobActions = useJobActions(job);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const state: RouteState = {
    job,
    schedule,
    phase: getRoutePhase(job, hasStarted),
    canEdit,
    isScreenActive,
    isOnline,
    isLoadingRoadLegs: roadLegs.isLoading,
    optimizeResult,
  };
  const actions: RouteActions = {
    ...departureActions,
    ...handoffActions,
    ...optimizeActions,
    changeStopStatus,
    openStopMenu,
    openStop: useCallback(
      ({ id }) => navigation.navigate('StopDetail', { jobId, stopId: id }),
      [navigation, jobId],
    ),
    goBack: () => navigation.goBack(),
    openJobs: () => navigation.popToTop(),
    openJobMenu: () => setIsMenuOpen(true),
    openEditor: () =>
      navigation.navigate('JobEditor', { jobId }, { pop: true }),
    addStops: () => navigation.navigate('AddStops', { jobId }),
    copyUnfinishedStops: () =>
      navigation.navigate('CopyJob', { jobId, stops: 'unfinished' }),
  };

  const banners = (
    <>
      <JobBanners
        job={job}
        onOpenConflict={() => navigation.navigate('Conflict', { jobId })}
      />
      {canEdit && canLeaveNow && (
        <LeaveNowBanner job={job} onLeaveNow={actions.leaveNow} />
      )}
    </>
  );
  return (
    <>
      <RouteScreenView
        state={state}
        actions={actions}
        positionTracker={positionTracker}
        banners={banners}
      />
      <RouteMenu
        state={state}
        actions={actions}
        jobActions={jobActions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      {stopMenuSheet}
      {reasonSheet}
      {navigationSheet}
      {optimizeDialogs}
    </>
  );
}

export function RouteScreen({
  route,
  navigation,
}: RouteScreenProps): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      renderJob={job => (
        <LoadedRouteScreen key={job.id} job={job} navigation={navigation} />
      )}
    />
  );
}
