import isEqual from 'fast-deep-equal';
import { parseDwellText } from '../../components/common/DwellField';
import { createId } from '../../domain/createId';
import type { Stop, StopEntry } from '../../domain/job/types';
import { noteSchema } from '../../domain/job/validation';

/** The fields of the entry editor as typed, which may be invalid. */
export interface EntryDraft {
  /** When the stop has no entry with this id, saving the draft adds one. */
  entryId: string;
  dwellText: string;
  note: string;
}

export function findEntry(stop: Stop, entryId: string): StopEntry | undefined {
  return stop.entries.find(({ id }) => id === entryId);
}

/** Only a first entry gets the default dwell, so adding a note moves no ETA. */
function createUneditedDraft(
  stop: Stop,
  entryId: string,
  defaultDwellMin: number,
): EntryDraft {
  const { dwellMin, note } = findEntry(stop, entryId) ?? {
    dwellMin: stop.entries.length === 0 ? defaultDwellMin : 0,
    note: '',
  };
  return { entryId, dwellText: String(dwellMin), note };
}

/** Without `entryId`, resumes the draft of a new entry if there is one. */
export function getInitialDraft(
  stop: Stop,
  drafts: EntryDraft[],
  entryId: string | undefined,
  defaultDwellMin: number,
): EntryDraft {
  return (
    drafts.find(draft =>
      entryId ? draft.entryId === entryId : !findEntry(stop, draft.entryId),
    ) ?? createUneditedDraft(stop, entryId ?? createId(), defaultDwellMin)
  );
}

export function isDraftEdited(
  stop: Stop,
  draft: EntryDraft,
  defaultDwellMin: number,
): boolean {
  return !isEqual(
    draft,
    createUneditedDraft(stop, draft.entryId, defaultDwellMin),
  );
}

/** Returns null when a field is invalid. */
export function parseDraft(
  draft: EntryDraft,
): Pick<StopEntry, 'dwellMin' | 'note'> | null {
  const dwellMin = parseDwellText(draft.dwellText);
  return dwellMin !== null && noteSchema.safeParse(draft.note).success
    ? { dwellMin, note: draft.note.trim() }
    : null;
}
