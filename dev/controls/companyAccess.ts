import type { ContractState, Scope } from '../../src/domain/company/types';

/** The body of the panel API's `/companies/{id}/access`. */
export interface CompanyAccess extends Scope {
  contractState: ContractState;
}
