import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError, type Schemas } from '../../../src/api/client';
import { useAdminClient } from './client';
import { SESSION_QUERY_KEY } from './queryClient';
import { type Mutation, useAdminMutation } from './requests';

export type AdminProfile = Schemas['AdminProfile'];

/** The data is null when no admin is signed in. */
export function useSession(): UseQueryResult<AdminProfile | null> {
  const client = useAdminClient();
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: async () => {
      try {
        return (await client.get<AdminProfile>('/session')).data;
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) {
          return null;
        }
        throw error;
      }
    },
  });
}

/** Returns a function that discards the data cached for the previous admin. */
function useStartSession(): (admin: AdminProfile) => void {
  const queryClient = useQueryClient();
  return admin => {
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.setQueryData(SESSION_QUERY_KEY, admin);
  };
}

export function useSignIn(): Mutation<Schemas['SignInRequest'], AdminProfile> {
  return useAdminMutation(
    (client, credentials) => client.post('/session', credentials),
    useStartSession(),
  );
}

export function useSignOut(): Mutation<void> {
  return useAdminMutation(client => client.delete('/session'));
}

export function useRequestPasswordReset(): Mutation<
  Schemas['PasswordResetRequest']
> {
  return useAdminMutation((client, request) =>
    client.post('/password-reset', request),
  );
}

export function usePasswordTokenOwner(
  token: string,
): UseQueryResult<AdminProfile> {
  const client = useAdminClient();
  return useQuery({
    queryKey: ['password-token', token],
    queryFn: async () =>
      (await client.post<AdminProfile>('/password-token', { token })).data,
    // Setting the password consumes the token, so a refetch would fail.
    staleTime: 'static',
  });
}

export function useSetPassword(): Mutation<
  Schemas['SetPasswordRequest'],
  AdminProfile
> {
  return useAdminMutation(
    (client, request) => client.post('/password', request),
    useStartSession(),
  );
}
