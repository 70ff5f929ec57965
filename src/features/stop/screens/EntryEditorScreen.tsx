import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { createEntry } from '../../../domain/job/factories';
import type { StopEntry } from '../../../domain/job/types';
import { removeEntry, saveEntry } from '../../../domain/job/visitEdits';
import { useEditJob } from '../../../hooks/useEditJob';
import { useUndoableEdit } from '../../../hooks/useUndoableEdit';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { StopLoader } from '../components/StopLoader';
import {
  type EntryDraft,
  findEntry,
  getInitialDraft,
  isDraftEdited,
  parseDraft,
} from '../entryDrafts';
import { useDraftWriter } from '../hooks/useEntryDrafts';
import { useStopPermissions } from '../hooks/useStopPermissions';
import type { LoadedStop } from '../types';
import { EntryEditorScreenView } from './EntryEditorScreen.view';

function EntryEditor({
  job,
  stop,
  drafts,
  requestedEntryId,
}: LoadedStop & { requestedEntryId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const { canEdit } = useStopPermissions(job);
  const editJob = useEditJob(job.id);
  const applyUndoableEdit = useUndoableEdit(job.id);
  const { writeDraft, hasWriteFailed } = useDraftWriter({
    jobId: job.id,
    stopId: stop.id,
  });
  const [draft, setDraft] = useState(() =>
    getInitialDraft(stop, drafts, requestedEntryId, job.defaultDwellMin),
  );
  const { entryId } = draft;

  // Every change is stored at once, because the app can be killed at any time.
  function changeDraft(newDraft: EntryDraft): void {
    setDraft(newDraft);
    const isEdited = isDraftEdited(stop, newDraft, job.defaultDwellMin);
    void writeDraft(entryId, isEdited ? newDraft : null);
  }

  function deleteDraftAndClose(): void {
    void writeDraft(entryId, null);
    // A second press, or Back during the write, has already closed the screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveDraft(): Promise<void> {
    const fields = parseDraft(draft);
    if (!fields) {
      return;
    }
    const baseEntry =
      findEntry(stop, entryId) ??
      createEntry({ stopId: stop.id, ...fields }, new Date());
    const entry = { ...baseEntry, ...fields, id: entryId };
    if (await editJob(storedJob => saveEntry(storedJob, entry))) {
      deleteDraftAndClose();
    }
  }

  function discardDraft(): void {
    deleteDraftAndClose();
    showToast({
      tone: 'primary',
      message: t('stop.draft.discarded'),
      action: {
        label: t('common.undo'),
        onPress: () => writeDraft(entryId, draft),
      },
    });
  }

  async function deleteEntry(entry: StopEntry): Promise<void> {
    const isDeleted = await applyUndoableEdit({
      applyEdit: storedJob => removeEntry(storedJob, entry),
      revertEdit: storedJob => saveEntry(storedJob, entry),
      message: t('stop.entries.deleted'),
    });
    if (isDeleted) {
      deleteDraftAndClose();
    }
  }

  return (
    <EntryEditorScreenView
      stop={stop}
      draft={draft}
      canEdit={canEdit}
      isEdited={isDraftEdited(stop, draft, job.defaultDwellMin)}
      isDraftStored={!hasWriteFailed}
      actions={{
        changeDraft,
        saveDraft,
        discardDraft,
        deleteEntry,
        goBack: navigation.goBack,
      }}
    />
  );
}

export function EntryEditorScreen({
  route: { params },
}: MainScreenProps<'EntryEditor'>): ReactElement {
  return (
    <StopLoader
      params={params}
      renderStop={loadedStop => (
        <EntryEditor {...loadedStop} requestedEntryId={params.entryId} />
      )}
    />
  );
}
