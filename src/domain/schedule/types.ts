// Every `...TimeS` is a wall-clock time, in seconds since the midnight that
// starts the job's date. It exceeds 86,400 on the following days.

export interface StopSchedule {
  /** Null for a stop that the route bypasses. */
  arrivalTimeS: number | null;
  /** False when `arrivalTimeS` is the recorded arrival. */
  isEstimate: boolean;
  waitMin: number;
  late: boolean;
  lateMin: number;
}

/** Whether the legs use road data, the straight-line estimate, or both. */
export type TravelSource = 'road' | 'estimate' | 'mixed';

export interface Schedule {
  /** One element for each element of `Job.stops`, in the same order. */
  stops: StopSchedule[];
  /** The departure towards the first stop that has no recorded arrival. */
  nextDepartureTimeS: number;
  finishTimeS: number;
  totalDistanceM: number;
  totalDurationS: number;
  travelSource: TravelSource;
}
