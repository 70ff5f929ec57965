import type { Permissions } from '../domain/company/permissions';
import {
  assertPermission,
  type WritePermission,
} from '../domain/sync/editPermissions';
import type { JobStorage, StorageWriter } from './jobStorage';

/** Every write that the member asks for runs through this function. */
export type RunMemberWrite = <Result>(
  permission: WritePermission,
  write: (writer: StorageWriter, permissions: Permissions) => Promise<Result>,
) => Promise<Result>;

export function createMemberWriteRunner(
  storage: JobStorage,
  getPermissions: () => Permissions,
  onWrite: () => void,
): RunMemberWrite {
  return async (permission, write) => {
    // The check is inside the lock, so no queued write can follow an unlink.
    const result = await storage.runExclusive(writer => {
      const permissions = getPermissions();
      assertPermission(permissions, permission);
      return write(writer, permissions);
    });
    onWrite();
    return result;
  };
}
