import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** While mounted, asks for confirmation before a navigation or an unload. */
export function UnsavedChangesGuard(): ReactElement | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(event => event.preventDefault());

  return blocker.state === 'blocked' ? (
    <DiscardDialog onDiscard={blocker.proceed} onCancel={blocker.reset} />
  ) : null;
}
