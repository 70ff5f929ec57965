import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Media } from '../domain/job/types';
import { useAppStore, useServices } from '../services/ServicesContext';

/** `data` is the URI of the file, once it is on the phone. */
export function useMediaFile(item: Media): UseQueryResult<string> {
  const { media, platform } = useServices();
  const isOnline = useAppStore(state => state.isOnline);
  const query = useQuery({
    queryKey: ['mediaFile', item.id],
    async queryFn() {
      await media.ensureLocalFile(item);
      return platform.files.getUri(item.localUri);
    },
  });

  const retryFailedDownload = useEffectEvent(() => {
    if (query.isError) {
      void query.refetch();
    }
  });
  useEffect(() => {
    if (isOnline && item.remoteKey !== null) {
      retryFailedDownload();
    }
  }, [isOnline, item.remoteKey]);

  return query;
}
