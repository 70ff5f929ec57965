import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCopyAddress } from '../../../hooks/useCopyAddress';
import { useEarlierNotes } from '../../../hooks/useJobLookups';
import { useNavigationHandoff } from '../../../hooks/useNavigationHandoff';
import { useSchedule } from '../../../hooks/useSchedule';
import { useStopStatus } from '../../../hooks/useStopStatus';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { StopLoader } from '../components/StopLoader';
import { useStopMedia } from '../hooks/useStopMedia';
import { useStopPermissions } from '../hooks/useStopPermissions';
import type { LoadedStop, StopDetailActions, StopDetailState } from '../types';
import { StopDetailScreenView } from './StopDetailScreen.view';

function StopDetail({ job, stop, drafts }: LoadedStop): ReactElement {
  const jobId = job.id;
  const params = { jobId, stopId: stop.id };
  const navigation = useNavigation<MainNavigation>();
  const schedule = useSchedule(job).stops[stop.seq];
  const permissions = useStopPermissions(job);
  const { data: earlierNotes = [] } = useEarlierNotes(job, stop);
  const { changeStopStatus, reasonSheet } = useStopStatus(jobId);
  const handoff = useNavigationHandoff();
  const copyAddress = useCopyAddress();
  const media = useStopMedia(stop);

  function returnToRoute(): void {
    navigation.popTo('Route', { jobId });
  }

  const state: StopDetailState = {
    job,
    stop,
    drafts,
    schedule,
    earlierNotes,
    ...permissions,
    ...media.state,
  };
  const actions: StopDetailActions = {
    ...media.actions,
    returnToRoute,
    goBack: navigation.goBack,
    editStop: () => navigation.navigate('StopEditor', params),
    openConflict: () => navigation.navigate('Conflict', { jobId }),
    openEntry: entryId =>
      navigation.navigate('EntryEditor', { ...params, entryId }),
    copyAddress: () => copyAddress(stop.place),
    startNavigation: () => handoff.startNavigation(stop.place),
    chooseNavigationApp: () => handoff.chooseNavigationApp(stop.place),
    changeStatus: status => changeStopStatus(stop, status),
    markDone() {
      changeStopStatus(stop, 'done');
      returnToRoute();
    },
  };
  return (
    <>
      <StopDetailScreenView state={state} actions={actions} />
      {reasonSheet}
      {handoff.navigationSheet}
    </>
  );
}

export function StopDetailScreen({
  route,
}: MainScreenProps<'StopDetail'>): ReactElement {
  return (
    <StopLoader
      params={route.params}
      renderStop={loadedStop => <StopDetail {...loadedStop} />}
    />
  );
}
