import { MutationCache, QueryClient } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['session'];

/** Every mutation refetches the active queries before it settles. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Without a connection a request fails visibly, instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSettled: () => queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
