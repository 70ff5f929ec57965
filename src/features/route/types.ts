import type { Coordinates, Place } from '../../domain/geo/types';
import type { Job, Stop, StopStatus } from '../../domain/job/types';
import type { OptimizeResult } from '../../domain/optimizer/types';
import type { Schedule } from '../../domain/schedule/types';

export type RoutePhase = 'empty' | 'planning' | 'driving' | 'completed';

export interface RouteState {
  job: Job;
  schedule: Schedule;
  phase: RoutePhase;
  canEdit: boolean;
  isScreenActive: boolean;
  isOnline: boolean;
  isLoadingRoadLegs: boolean;
  optimizeResult: OptimizeResult | null;
}

export interface RouteActions {
  goBack: () => void;
  openJobs: () => void;
  openJobMenu: () => void;
  openEditor: () => void;
  /** Rows are memoized, so these two must have stable identities. */
  openStop: (stop: Pick<Stop, 'id'>) => void;
  openStopMenu: (stop: Stop) => void;
  addStops: () => void;
  optimizeRoute: () => void;
  showOptimizeResult: () => void;
  startRoute: () => void;
  leaveNow: () => void;
  startNavigation: (destination: Place) => void;
  chooseNavigationApp: (destination: Place) => void;
  changeStopStatus: (stop: Stop, status: StopStatus) => void;
  copyUnfinishedStops: () => void;
}

export interface RouteProps {
  state: RouteState;
  actions: RouteActions;
}

export interface PositionTracker {
  position: Coordinates | null;
  isDenied: boolean;
  /** Asks for the permission. Resolves with null after explaining a failure. */
  requestPosition: () => Promise<Coordinates | null>;
  openSettings: () => void;
}
