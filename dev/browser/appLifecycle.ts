import { watchCommand } from '../controls/commandChannel';

/** react-native-web derives `AppState` from the document's visibility. */
export function leaveAndReturn(): void {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export function handleLifecycleCommands(): void {
  watchCommand('leaveAndReturn', leaveAndReturn);
  watchCommand('restart', () => window.location.replace('/'));
  watchCommand('pressBack', () =>
    window.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' })),
  );
}

/**
 * Resolves once no other tab runs the app, and holds the lock until this page
 * closes. Two instances would overwrite each other's database.
 */
export function acquireInstanceLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request('app', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
