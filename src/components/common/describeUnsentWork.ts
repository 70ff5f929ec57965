import type { TFunction } from 'i18next';
import type { UnsentWork } from '../../domain/sync/types';
import { joinDetails } from './joinDetails';

/** Names the work that a wipe would destroy. Returns null when there is none. */
export function describeUnsentWork(
  t: TFunction,
  { changeCount, rejectedCount, uploadCount }: UnsentWork,
): string | null {
  const count = changeCount + rejectedCount;
  const items = joinDetails(
    [
      count > 0 && t('sync.unsent.changes', { count }),
      uploadCount > 0 && t('sync.unsent.uploads', { count: uploadCount }),
    ],
    ', ',
  );
  return items ? t('sync.unsent.summary', { items }) : null;
}
