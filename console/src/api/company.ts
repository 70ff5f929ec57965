import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../src/api/client';
import { type Mutation, useAdminMutation, usePolledQuery } from './requests';

export type Company = Schemas['CompanyDetails'];
export type CompanySettings = Schemas['CompanySettings'];

export function useCompany(): UseQueryResult<Company> {
  return usePolledQuery('/company');
}

export function useSaveCompanySettings(): Mutation<CompanySettings, Company> {
  return useAdminMutation((client, settings) =>
    client.put('/company/settings', settings),
  );
}
