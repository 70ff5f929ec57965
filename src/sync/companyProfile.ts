import {
  fetchColleagues,
  fetchCompany,
  renewAccessToken,
} from '../api/account';
import { ApiError, type Schemas, UNREACHABLE } from '../api/client';
import { buildMetadataWrite } from '../db/metadata';
import type { Company, Member } from '../domain/company/types';
import { type AppState, selectPermissions } from '../store/appStore';
import type { SyncContext } from './types';

/** A token lasts 30 days, so it is renewed about every other day. */
const RENEWAL_THRESHOLD_MS = 28 * 24 * 60 * 60 * 1000;

export function decodeProfile(
  { memberName, role, ...profile }: Schemas['CompanyProfile'],
  memberId: string,
  state: AppState,
): { company: Company; member: Member } {
  return {
    company: { ...profile, lastSyncAt: state.company?.lastSyncAt ?? null },
    member: { id: memberId, name: memberName, role },
  };
}

async function refreshCompany(
  { api, storage, store }: SyncContext,
  memberId: string,
  signal: AbortSignal,
): Promise<void> {
  const profile = await fetchCompany(api, signal);
  if (!profile.scope) {
    throw new ApiError(UNREACHABLE, 'response body is not a company profile');
  }
  await storage.runExclusive(async ({ database }) => {
    const { company, member } = decodeProfile(
      profile,
      memberId,
      store.getState(),
    );
    await database.executeBatch([
      buildMetadataWrite('company', company),
      buildMetadataWrite('member', member),
    ]);
    store.setState(({ session }) => ({
      company,
      member,
      session: session && { ...session, role: member.role },
    }));
  }, signal);
}

async function renewToken(
  { api, platform, storage, store }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const { accessToken, expiresAt } = await renewAccessToken(api, signal);
  await storage.runExclusive(async ({ database }) => {
    await platform.secureStorage.writeAccessToken(accessToken);
    await database.executeBatch([
      buildMetadataWrite('tokenExpiresAt', expiresAt),
    ]);
    store.setState(({ session }) => ({
      session: session && { ...session, accessToken, expiresAt },
    }));
  }, signal);
}

async function refreshColleagues(
  { api, storage, store }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const colleagues = await fetchColleagues(api, signal);
  await storage.runExclusive(async ({ database }) => {
    await database.executeBatch([buildMetadataWrite('colleagues', colleagues)]);
    store.setState({ colleagues });
  }, signal);
}

/** Refreshes the profile, the token when it is due, and the colleagues. */
export async function refreshAccount(
  context: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const { session } = context.store.getState();
  if (!session) {
    return;
  }
  await refreshCompany(context, session.memberId, signal);
  if (Date.parse(session.expiresAt) - Date.now() < RENEWAL_THRESHOLD_MS) {
    await renewToken(context, signal);
  }
  if (selectPermissions(context.store.getState()).canShare) {
    await refreshColleagues(context, signal);
  }
}

export function recordSyncTime(
  { storage, store }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  return storage.runExclusive(async ({ database }) => {
    const previous = store.getState().company;
    const lastSyncAt = new Date().toISOString();
    const company = previous && { ...previous, lastSyncAt };
    await database.executeBatch([buildMetadataWrite('company', company)]);
    store.setState({ company });
  }, signal);
}
