import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../../src/api/client';
import { useAdminClient } from './client';

export type AuditEvent = Schemas['AuditEventSummary'];

export function useAuditEvents(): UseInfiniteQueryResult<AuditEvent[]> {
  const client = useAdminClient();
  return useInfiniteQuery({
    queryKey: ['audit-events'],
    queryFn: async ({ pageParam }) => {
      const response = await client.get<Schemas['AuditEventPage']>(
        '/audit-events',
        { params: { cursor: pageParam } },
      );
      return response.data;
    },
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.events),
  });
}
