import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../src/api/client';
import { type Mutation, useAdminMutation, usePolledQuery } from './requests';

export type Member = Schemas['MemberSummary'];
type MemberInput = Schemas['MemberInput'];

export function useMembers(): UseQueryResult<Member[]> {
  return usePolledQuery('/members');
}

/** Creates a member when `memberId` is undefined. */
export function useSaveMember(
  memberId: string | undefined,
): Mutation<MemberInput, Schemas['Colleague']> {
  return useAdminMutation((client, input) =>
    memberId
      ? client.put(`/members/${memberId}`, input)
      : client.post('/members', input),
  );
}

export function useRemoveMember(memberId: string): Mutation<void> {
  return useAdminMutation(client => client.delete(`/members/${memberId}`));
}

export function useResendInvitation(memberId: string): Mutation<void> {
  return useAdminMutation(client =>
    client.post(`/members/${memberId}/invitation`),
  );
}
