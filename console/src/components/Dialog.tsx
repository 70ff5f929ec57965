import { Modal, type ModalProps } from '@mantine/core';
import { useMounted } from '@mantine/hooks';
import { type ReactElement, useEffect } from 'react';

/**
 * A modal that is open while it is mounted, so its state starts afresh each
 * time. A click outside does not close it, because that would discard input.
 */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  const isMounted = useMounted();

  // Modal restores focus when `opened` becomes false, but not on unmount.
  useEffect(() => {
    const trigger = document.activeElement as HTMLElement | null;
    return () => trigger?.focus();
  }, []);

  return <Modal opened={isMounted} closeOnClickOutside={false} {...props} />;
}
