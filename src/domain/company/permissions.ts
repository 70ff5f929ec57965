import type { Company, Session } from './types';

export type ReadOnlyReason = 'unlinked' | 'expired' | 'suspended';

export interface Permissions {
  /** Null when the member can edit. */
  readOnlyReason: ReadOnlyReason | null;
  canEdit: boolean;
  canImport: boolean;
  canExport: boolean;
  canShare: boolean;
  canAddMedia: boolean;
  maxStopsPerJob: number;
}

function createReadOnlyPermissions(reason: ReadOnlyReason): Permissions {
  return {
    readOnlyReason: reason,
    canEdit: false,
    canImport: false,
    canExport: false,
    canShare: false,
    canAddMedia: false,
    maxStopsPerJob: 0,
  };
}

export function computePermissions(
  session: Pick<Session, 'role'> | null,
  company: Pick<Company, 'contractState' | 'scope'> | null,
): Permissions {
  if (!session || !company) {
    return createReadOnlyPermissions('unlinked');
  }
  const { contractState, scope } = company;
  if (contractState === 'expired' || contractState === 'suspended') {
    return createReadOnlyPermissions(contractState);
  }
  return {
    readOnlyReason: null,
    canEdit: true,
    canImport: scope.import,
    canExport: scope.export,
    canShare: scope.share && session.role === 'admin',
    canAddMedia: scope.media,
    maxStopsPerJob: scope.maxStopsPerJob,
  };
}
