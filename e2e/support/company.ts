import { randomInt, randomUUID } from 'node:crypto';
import axios from 'axios';
import type { CompanyAccess } from '../../dev/controls/companyAccess';
import type {
  ContractState,
  Role,
  Scope,
} from '../../src/domain/company/types';

const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export interface TestMember {
  id: string;
  name: string;
  role: Role;
  email: string;
  /** Reusable. */
  linkCode: string;
}

export interface TestCompany {
  id: string;
  name: string;
  seatsAllowed: number;
  member: TestMember;
  colleague: TestMember;
  admin: TestMember & { password: string };
  extraLinkCodes: string[];
  setContractState(contractState: ContractState): Promise<void>;
  setScope(scope: Partial<Scope>): Promise<void>;
}

export interface CompanyOptions {
  name?: string;
  seatsAllowed?: number;
  /** Members besides the three named ones. Each has one of `extraLinkCodes`. */
  extraMemberCount?: number;
}

function generateLinkCode(): string {
  return Array.from(
    { length: 8 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function buildMember(name: string, role: Role): Omit<TestMember, 'id'> {
  const email = `${role}.${randomUUID().slice(0, 8)}@nordic.example`;
  return { name, role, email, linkCode: generateLinkCode() };
}

export async function createTestCompany(
  panelUrl: string,
  {
    name = 'Nordic Facilities',
    extraMemberCount = 0,
    seatsAllowed = 5 + extraMemberCount,
  }: CompanyOptions = {},
): Promise<TestCompany> {
  const id = randomUUID();
  const member = buildMember('Mikko Laine', 'member');
  const colleague = buildMember('Sara Niemi', 'member');
  const admin = {
    ...buildMember('Anna Virtanen', 'admin'),
    password: 'end-to-end-password',
  };
  const extraMembers = Array.from({ length: extraMemberCount }, (_, index) =>
    buildMember(`Member ${index + 1}`, 'member'),
  );

  const panelApi = axios.create({ baseURL: panelUrl, proxy: false });
  const { data: memberIds } = await panelApi.post<string[]>('/companies', {
    id,
    name,
    seatsAllowed,
    contractState: 'active',
    members: [member, colleague, admin, ...extraMembers].map(seed => ({
      ...seed,
      linkCode: { code: seed.linkCode },
    })),
  });

  async function updateAccess(changes: Partial<CompanyAccess>): Promise<void> {
    await panelApi.patch(`/companies/${id}/access`, changes);
  }

  return {
    id,
    name,
    seatsAllowed,
    member: { ...member, id: memberIds[0] },
    colleague: { ...colleague, id: memberIds[1] },
    admin: { ...admin, id: memberIds[2] },
    extraLinkCodes: extraMembers.map(({ linkCode }) => linkCode),
    setContractState: contractState => updateAccess({ contractState }),
    setScope: updateAccess,
  };
}
