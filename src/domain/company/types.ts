import type { IsoInstant } from '../time/types';

export type Role = 'member' | 'admin';
export type ContractState = 'active' | 'grace' | 'expired' | 'suspended';

export interface Scope {
  import: boolean;
  export: boolean;
  share: boolean;
  media: boolean;
  maxStopsPerJob: number;
}

export interface Company {
  id: string;
  name: string;
  contractState: ContractState;
  scope: Scope;
  seatsUsed: number;
  seatsAllowed: number;
  lastSyncAt: IsoInstant | null;
}

export interface Session {
  companyId: string;
  memberId: string;
  role: Role;
  accessToken: string;
  expiresAt: IsoInstant;
}

export interface Member {
  id: string;
  name: string;
  role: Role;
}
