import { updateJobDetails } from '../src/domain/job/jobEdits';
import type { JobEdit, StopStatus } from '../src/domain/job/types';
import { saveEntry, setStopStatus } from '../src/domain/job/visitEdits';
import type { JobDocument } from '../src/domain/sync/types';
import { buildEntry } from './builders';

type JobWithStops = Pick<JobDocument, 'stops'>;

export function buildStatusEdit(
  stopIndex: number,
  status: StopStatus,
  now = new Date(),
): JobEdit {
  return job => setStopStatus(job, job.stops[stopIndex].id, { status, now });
}

export function buildNoteEdit(stopIndex: number, note: string): JobEdit {
  return job =>
    saveEntry(job, buildEntry({ stopId: job.stops[stopIndex].id, note }));
}

export function buildRenameEdit(name: string): JobEdit {
  return job => updateJobDetails(job, { name });
}

export function getStatuses({ stops }: JobWithStops): StopStatus[] {
  return stops.map(stop => stop.status);
}

export function getLabels({ stops }: JobWithStops): string[] {
  return stops.map(stop => stop.place.label);
}

export function getNotes({ stops }: JobWithStops): string[] {
  return stops.flatMap(stop => stop.entries.map(entry => entry.note));
}
