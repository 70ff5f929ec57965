import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../src/api/client';
import { type Mutation, useAdminMutation, usePolledQuery } from './requests';

export type LinkCode = Schemas['LinkCodeSummary'];
export type IssuedLinkCode = Schemas['IssuedLinkCode'];
export type LinkCodeCreation = Mutation<
  Schemas['LinkCodeInput'],
  IssuedLinkCode
>;

export function useLinkCodes(): UseQueryResult<LinkCode[]> {
  return usePolledQuery('/link-codes');
}

export function useCreateLinkCode(): LinkCodeCreation {
  return useAdminMutation((client, input) => client.post('/link-codes', input));
}

export function useRevokeLinkCode(linkCodeId: string): Mutation<void> {
  return useAdminMutation(client => client.delete(`/link-codes/${linkCodeId}`));
}
