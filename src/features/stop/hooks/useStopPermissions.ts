import type { Permissions } from '../../../domain/company/permissions';
import type { Job } from '../../../domain/job/types';
import { usePermissions } from '../../../hooks/usePermissions';

/** The stops of an archived job are read-only, whatever the contract allows. */
export function useStopPermissions(
  job: Job,
): Pick<Permissions, 'canEdit' | 'canAddMedia'> {
  const { canEdit, canAddMedia } = usePermissions();
  const isActive = job.state !== 'archived';
  return { canEdit: canEdit && isActive, canAddMedia: canAddMedia && isActive };
}
