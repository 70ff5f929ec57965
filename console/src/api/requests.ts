import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import type { ApiClient } from '../../../src/api/client';
import { useAdminClient } from './client';

/** Devices change last contact, seats and link codes without the console. */
export const POLL_INTERVAL_MS = 15_000;

export type Mutation<Input, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

export function usePolledQuery<Result>(path: string): UseQueryResult<Result> {
  const client = useAdminClient();
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await client.get<Result>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useAdminMutation<Input, Result>(
  sendRequest: (
    client: ApiClient,
    input: Input,
  ) => Promise<AxiosResponse<Result>>,
  onSuccess?: (result: Result) => void,
): Mutation<Input, Result> {
  const client = useAdminClient();
  return useMutation({
    mutationFn: async input => (await sendRequest(client, input)).data,
    onSuccess,
  });
}
