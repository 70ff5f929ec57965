import assert from 'node:assert/strict';
import { MAX_ENTRIES_PER_STOP } from '../../../../src/domain/job/limits';
import type { Job, Stop } from '../../../../src/domain/job/types';
import type { JobConflict } from '../../../../src/domain/sync/types';
import { getLabels, getNotes } from '../../../../testing/jobEdits';

/** Each status change has its own `statusAt`. A pending stop has no key. */
function getStatusKey(stop: Stop | null | undefined): string | null {
  return stop?.statusAt ? `${stop.id} ${stop.status} ${stop.statusAt}` : null;
}

/** Returns a key for each status, note and media item. Notes are unique. */
function getWorkKeys(job: Job): string[] {
  return [
    ...job.stops.flatMap(stop => getStatusKey(stop) ?? []),
    ...getNotes(job),
    ...job.stops.flatMap(stop => stop.media.map(item => item.id)),
  ];
}

/**
 * Tracks the field work that must survive: all of it, except what a member saw
 * and then replaced or removed, and the loser of a disputed status.
 */
export class FieldWorkOracle {
  private readonly expectedKeys = new Set<string>();
  /** By status key, the statuses that it replaced directly. */
  private readonly predecessors = new Map<string, string[]>();
  private readonly notesByLabel = new Map<string, Set<string>>();

  recordEdit(before: Job, after: Job) {
    const beforeKeys = getWorkKeys(before);
    const afterKeys = getWorkKeys(after);
    beforeKeys
      .filter(key => !afterKeys.includes(key))
      .forEach(key => this.expectedKeys.delete(key));
    afterKeys
      .filter(key => !beforeKeys.includes(key))
      .forEach(key => this.expectedKeys.add(key));

    for (const stop of after.stops) {
      this.recordSuccession(
        before.stops.find(({ id }) => id === stop.id),
        stop,
      );
      const notes = this.notesByLabel.get(stop.place.label) ?? new Set();
      stop.entries.forEach(entry => notes.add(entry.note));
      this.notesByLabel.set(stop.place.label, notes);
    }
  }

  /** A status may lose to a concurrent one, but not to pending or an older one. */
  recordResolution({ phoneJob, companyJob }: JobConflict, resolved: Job) {
    for (const loser of [...phoneJob.stops, ...companyJob.stops]) {
      const winner = resolved.stops.find(({ id }) => id === loser.id);
      const loserKey = getStatusKey(loser);
      const winnerKey = getStatusKey(winner);
      if (loserKey && winnerKey && !this.getHistory(loserKey).has(winnerKey)) {
        this.expectedKeys.delete(loserKey);
        this.recordSuccession(loser, winner);
      }
    }
  }

  assertNothingLostOrDuplicated(job: Job) {
    const keys = getWorkKeys(job);
    const lost = [...this.expectedKeys].filter(key => !keys.includes(key));
    // A merge splits a stop only when it has too many entries.
    const unsplitLabels = getLabels(job).filter(
      label =>
        (this.notesByLabel.get(label)?.size ?? 0) <= MAX_ENTRIES_PER_STOP,
    );
    const duplicated = [...keys, ...unsplitLabels].filter(
      (key, index, all) => all.indexOf(key) < index,
    );
    assert.deepEqual({ lost, duplicated }, { lost: [], duplicated: [] });
  }

  private recordSuccession(before: Stop | undefined, after: Stop | undefined) {
    const beforeKey = getStatusKey(before);
    const afterKey = getStatusKey(after);
    if (beforeKey && afterKey && beforeKey !== afterKey) {
      const keys = this.predecessors.get(afterKey) ?? [];
      this.predecessors.set(afterKey, [...keys, beforeKey]);
    }
  }

  /** Returns `statusKey` and every status that it replaced. */
  private getHistory(statusKey: string): Set<string> {
    const history = new Set([statusKey]);
    for (const key of history) {
      this.predecessors
        .get(key)
        ?.forEach(predecessor => history.add(predecessor));
    }
    return history;
  }
}
