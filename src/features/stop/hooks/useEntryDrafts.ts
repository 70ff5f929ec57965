import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { StopParams } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import type { EntryDraft } from '../entryDrafts';

function getDraftsQueryKey(stopId: string): string[] {
  return ['entryDrafts', stopId];
}

export function useEntryDrafts({
  stopId,
}: StopParams): UseQueryResult<EntryDraft[]> {
  const { drafts } = useServices();
  return useQuery<EntryDraft[]>({
    queryKey: getDraftsQueryKey(stopId),
    queryFn: async () => JSON.parse((await drafts.getDraft(stopId)) ?? '[]'),
    // The cache holds the only copy of a draft that could not be stored.
    gcTime: Infinity,
    // A covered screen does not render on each keystroke in the editor.
    subscribed: useIsFocused(),
  });
}

interface DraftWriter {
  /** A null `draft` deletes the stored one. */
  writeDraft(entryId: string, draft: EntryDraft | null): Promise<void>;
  hasWriteFailed: boolean;
}

/** Requires that `useEntryDrafts` has loaded the stop's drafts. */
export function useDraftWriter({ stopId }: StopParams): DraftWriter {
  const { drafts, queryClient } = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const queryKey = getDraftsQueryKey(stopId);

  return {
    hasWriteFailed,
    async writeDraft(entryId, draft) {
      const stopDrafts = (
        queryClient.getQueryData<EntryDraft[]>(queryKey) ?? []
      )
        .filter(storedDraft => storedDraft.entryId !== entryId)
        .concat(draft ?? []);
      queryClient.setQueryData(queryKey, stopDrafts);
      try {
        await (stopDrafts.length > 0
          ? drafts.saveDraft(stopId, JSON.stringify(stopDrafts))
          : drafts.deleteDraft(stopId));
        setHasWriteFailed(false);
      } catch {
        setHasWriteFailed(true);
      }
    },
  };
}
