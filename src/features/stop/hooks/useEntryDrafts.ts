import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { StopParams } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import type { EntryDraft } from '../entryDrafts';

function getDraftKey({ jobId, stopId }: StopParams): string {
  return `${jobId}/entries/${stopId}`;
}

export function useEntryDrafts(
  params: StopParams,
): UseQueryResult<EntryDraft[]> {
  const { drafts } = useServices();
  const key = getDraftKey(params);
  return useQuery<EntryDraft[]>({
    queryKey: [key],
    queryFn: async () => JSON.parse((await drafts.getDraft(key)) ?? '[]'),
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

/** Requires that `useEntryDrafts(params)` has loaded. */
export function useDraftWriter(params: StopParams): DraftWriter {
  const { drafts, queryClient } = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const key = getDraftKey(params);

  return {
    hasWriteFailed,
    async writeDraft(entryId, draft) {
      const stopDrafts = (queryClient.getQueryData<EntryDraft[]>([key]) ?? [])
        .filter(storedDraft => storedDraft.entryId !== entryId)
        .concat(draft ?? []);
      queryClient.setQueryData([key], stopDrafts);
      try {
        await (stopDrafts.length > 0
          ? drafts.saveDraft(key, JSON.stringify(stopDrafts))
          : drafts.deleteDraft(key));
        setHasWriteFailed(false);
      } catch {
        setHasWriteFailed(true);
      }
    },
  };
}
