import type { Place } from '../../domain/geo/types';
import { getEndPlace } from '../../domain/job/legs';
import {
  findCurrentStop,
  isStopFinished,
  isStopWithdrawn,
} from '../../domain/job/stopQueries';
import type { Job, Stop } from '../../domain/job/types';
import type { RoutePhase } from './types';

export type TimelineItem =
  | { kind: 'stop'; stop: Stop; isFirst: boolean; isLast: boolean }
  | { kind: 'end'; place: Place; isFirst: boolean }
  | { kind: 'editActions' }
  | { kind: 'finishedHeading'; stopCount: number };

export function getTimelineItemKey(item: TimelineItem): string {
  return item.kind === 'stop' ? item.stop.id : item.kind;
}

function buildSection(stops: Stop[], endPlace: Place | null): TimelineItem[] {
  const items = stops.map<TimelineItem>((stop, index) => ({
    kind: 'stop',
    stop,
    isFirst: index === 0,
    isLast: index === stops.length - 1 && endPlace === null,
  }));
  if (endPlace) {
    items.push({ kind: 'end', place: endPlace, isFirst: stops.length === 0 });
  }
  return items;
}

function isStopClosed(stop: Stop): boolean {
  return isStopFinished(stop) || isStopWithdrawn(stop);
}

/** Lists the stops after the current one first, and the finished ones last. */
function buildDrivingItems(job: Job): TimelineItem[] {
  const currentStop = findCurrentStop(job);
  const closedStops = job.stops.filter(isStopClosed);
  const laterStops = job.stops.filter(
    stop => stop !== currentStop && !isStopClosed(stop),
  );
  const items = buildSection(laterStops, getEndPlace(job));
  items.push({ kind: 'editActions' });
  if (closedStops.length > 0) {
    items.push({ kind: 'finishedHeading', stopCount: closedStops.length });
  }
  return [...items, ...buildSection(closedStops, null)];
}

export function buildTimelineItems(
  job: Job,
  phase: RoutePhase,
): TimelineItem[] {
  switch (phase) {
    case 'empty':
      return buildSection(job.stops, null);
    case 'driving':
      return buildDrivingItems(job);
    default:
      return [
        ...buildSection(job.stops, getEndPlace(job)),
        { kind: 'editActions' },
      ];
  }
}
