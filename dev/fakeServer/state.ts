import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { Schemas } from '../../src/api/client';
import type { ContractState, Scope } from '../../src/domain/company/types';
import { NO_FAULTS, type ServerFaults } from '../controls/serverFaults';
import { DEMO_COMPANIES } from '../data/demo';
import type { CompanySeed, MemberSeed } from '../data/demoSchema';

/** The fake server is never restored from a backup. */
export const EPOCH = 0;

const DEFAULT_SCOPE: Scope = {
  import: true,
  export: true,
  share: true,
  media: true,
  maxStopsPerJob: 200,
};

export interface CompanyRecord {
  id: string;
  name: string;
  seatsAllowed: number;
  contractState: ContractState;
  scope: Scope;
  members: MemberRecord[];
  devices: DeviceRecord[];
}

export interface MemberRecord extends MemberSeed {
  id: string;
  company: CompanyRecord;
  jobsById: Map<string, JobRecord>;
  filesByMediaId: Map<string, Blob>;
  revisionsByItemId: Map<string, number>;
}

export interface DeviceRecord {
  accessToken: string;
  name: string;
  member: MemberRecord;
  idempotencyKey: string;
  installationIdsBySocket: Map<WebSocket, string>;
}

export interface JobRecord extends Omit<
  Schemas['JobSnapshot'],
  'uploadedMediaIds'
> {
  isDeleted: boolean;
  /** The revision of each writer's last edit. */
  revisionsByInstallationId: Map<string, number>;
}

export interface ServerState {
  companiesById: Map<string, CompanyRecord>;
  faults: ServerFaults;
}

export function createCompany(seed: CompanySeed): CompanyRecord {
  const company: CompanyRecord = {
    ...seed,
    scope: DEFAULT_SCOPE,
    members: [],
    devices: [],
  };
  company.members = seed.members.map(member => ({
    ...member,
    id: randomUUID(),
    company,
    jobsById: new Map(),
    filesByMediaId: new Map(),
    revisionsByItemId: new Map(),
  }));
  return company;
}

export function createDemoState(): ServerState {
  return {
    companiesById: new Map(
      DEMO_COMPANIES.map(seed => [seed.id, createCompany(seed)]),
    ),
    faults: NO_FAULTS,
  };
}

export function listDevices(state: ServerState): DeviceRecord[] {
  return [...state.companiesById.values()].flatMap(({ devices }) => devices);
}

export function findDevice(
  state: ServerState,
  accessToken: string | undefined,
): DeviceRecord | undefined {
  return listDevices(state).find(device => device.accessToken === accessToken);
}
