import type { Platform } from '../src/platform/types';

declare global {
  interface Window {
    /** The running app's stand-ins, for the browser's console and for tests. */
    phonePlatform: Platform;
  }
}
