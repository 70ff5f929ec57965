import type { Permissions } from '../company/permissions';
import type { Job } from '../job/types';
import { diffStops } from './diffJob';

const REASONS_BY_PERMISSION = {
  canEdit: 'read_only',
  canImport: 'import',
  canShare: 'share',
  canAddMedia: 'media',
} as const;

export type WritePermission = keyof typeof REASONS_BY_PERMISSION;

export class PermissionDeniedError extends Error {
  name = 'PermissionDeniedError';

  constructor(
    readonly reason:
      (typeof REASONS_BY_PERMISSION)[WritePermission] | 'stop_limit',
    message: string,
  ) {
    super(message);
  }
}

export function assertPermission(
  permissions: Permissions,
  permission: WritePermission,
): void {
  for (const required of ['canEdit', permission] as const) {
    if (!permissions[required]) {
      const reason = REASONS_BY_PERMISSION[required];
      throw new PermissionDeniedError(reason, `the write requires ${required}`);
    }
  }
}

/** A lowered limit or scope refuses additions only. `before` is null if new. */
export function assertAdditionsAllowed(
  permissions: Permissions,
  before: Job | null,
  after: Job,
): void {
  const { maxStopsPerJob, canAddMedia } = permissions;
  const stopCount = after.stops.length;
  if (stopCount > Math.max(maxStopsPerJob, before?.stops.length ?? 0)) {
    throw new PermissionDeniedError(
      'stop_limit',
      `stop count must be at most ${maxStopsPerJob}, got ${stopCount}`,
    );
  }
  // The media of a new job comes from a job file, and stays readable.
  if (!canAddMedia && before && diffStops(before, after).media.added.length) {
    assertPermission(permissions, 'canAddMedia');
  }
}
