import { redeemLinkCode, revokeAccessToken } from '../api/account';
import type { Schemas } from '../api/client';
import {
  buildMetadataWrite,
  getOrCreateId,
  selectMetadata,
} from '../db/metadata';
import type { Company, Member, Session } from '../domain/company/types';
import { MEDIA_DIRECTORY } from '../domain/job/factories';
import { TEMPORARY_DIRECTORY } from '../platform/files';
import { decodeProfile } from './companyProfile';
import type { SyncContext } from './types';

export interface LinkRequest {
  code: string;
  deviceName: string;
  /** Confirms the wipe after an `other_member` result. */
  wipeOtherMember?: boolean;
}

export interface AccountService {
  /**
   * `other_member` means that the phone holds another member's data. Nothing has
   * changed, and the same code works again on this phone.
   */
  linkDevice(request: LinkRequest): Promise<'linked' | 'other_member'>;
  /** Wipes the phone, and revokes its token if the server is reachable. */
  unlinkDevice(): Promise<void>;
}

function buildSession(
  { company, member }: { company: Company; member: Member },
  { accessToken, expiresAt }: Schemas['AccessToken'],
): Session {
  return {
    companyId: company.id,
    memberId: member.id,
    role: member.role,
    accessToken,
    expiresAt,
  };
}

async function wipeFiles({ platform, storage }: SyncContext): Promise<void> {
  await platform.files.deletePath(MEDIA_DIRECTORY);
  await platform.files.deletePath(TEMPORARY_DIRECTORY);
  await storage.database.executeBatch([
    buildMetadataWrite('isFileWipePending', null),
  ]);
}

function wipeDevice(context: SyncContext): Promise<void> {
  const { platform, storage, store } = context;
  // Ending the session aborts sync, and makes every later write fail.
  store.setState({ session: null });
  return storage.runExclusive(async writer => {
    await writer.removeAllJobs([
      { sql: 'DELETE FROM outbox' },
      { sql: 'DELETE FROM orphanFiles' },
      {
        sql: "DELETE FROM metadata WHERE key NOT IN ('installationId', 'linkIdempotencyKey')",
      },
      buildMetadataWrite('isFileWipePending', true),
    ]);
    store.setState({ company: null, member: null, colleagues: [] });
    await platform.secureStorage.clearAccessToken();
    await wipeFiles(context);
  });
}

/** Loads the stored account at launch, and completes an interrupted wipe. */
export async function restoreAccount(context: SyncContext): Promise<void> {
  const { platform, storage, store } = context;
  const { database } = storage;
  const [member, company, colleagues, expiresAt, isFileWipePending] =
    await Promise.all([
      selectMetadata(database, 'member'),
      selectMetadata(database, 'company'),
      selectMetadata(database, 'colleagues'),
      selectMetadata(database, 'tokenExpiresAt'),
      selectMetadata(database, 'isFileWipePending'),
    ]);
  if (isFileWipePending) {
    await wipeFiles(context);
  }
  if (!member || !company || !expiresAt) {
    // The iOS Keychain keeps the token of an earlier installation.
    await platform.secureStorage.clearAccessToken();
    return;
  }
  // An unreadable Keystore leads to Link, and leaves the jobs readable.
  const accessToken = await platform.secureStorage
    .readAccessToken()
    .catch(() => null);
  const session = accessToken
    ? buildSession({ company, member }, { accessToken, expiresAt })
    : null;
  store.setState({ session, company, member, colleagues: colleagues ?? [] });
}

function saveAccount(
  { platform, storage, store }: SyncContext,
  response: Schemas['LinkResponse'],
): Promise<void> {
  return storage.runExclusive(async ({ database }) => {
    const { company, memberId, accessToken, expiresAt } = response;
    const account = decodeProfile(company, memberId, store.getState());
    await platform.secureStorage.writeAccessToken(accessToken);
    await database.executeBatch([
      buildMetadataWrite('company', account.company),
      buildMetadataWrite('member', account.member),
      buildMetadataWrite('tokenExpiresAt', expiresAt),
      buildMetadataWrite('linkIdempotencyKey', null),
      // A failed wipe must not delete this member's files at the next launch.
      buildMetadataWrite('isFileWipePending', null),
    ]);
    store.setState({ ...account, session: buildSession(account, response) });
  });
}

export function createAccountService(context: SyncContext): AccountService {
  const { api, storage, store } = context;
  return {
    async linkDevice({ code, deviceName, wipeOtherMember = false }) {
      // The key lasts until a link completes, so a repeat gets the same device.
      const idempotencyKey = await storage.runExclusive(({ database }) =>
        getOrCreateId(database, 'linkIdempotencyKey'),
      );
      const response = await redeemLinkCode(
        api,
        { code, deviceName },
        idempotencyKey,
      );
      const { member } = store.getState();
      if (member && member.id !== response.memberId) {
        if (!wipeOtherMember) {
          return 'other_member';
        }
        await wipeDevice(context);
      }
      await saveAccount(context, response);
      return 'linked';
    },

    async unlinkDevice() {
      const { session, isOnline } = store.getState();
      await wipeDevice(context);
      if (session && isOnline) {
        // If this fails, the token expires, or an admin revokes the device.
        await revokeAccessToken(api, session.accessToken).catch(() => null);
      }
    },
  };
}
