import type { Ref } from 'react';

export interface MapWebViewHandle {
  /** Delivers `message` to the page as a `message` event on its window. */
  postMessage(message: string): void;
}

/**
 * Shows the bundled map page and fills its parent. The page is reloaded after
 * its process is terminated, and then sends its `ready` message again.
 */
export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
}
