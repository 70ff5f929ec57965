import type { AppState, AppStore } from '../src/store/appStore';

function isIdle({ isSyncing, isUploading }: AppState): boolean {
  return !isSyncing && !isUploading;
}

/** Resolves when the sync engine has no attempt in progress. */
export function waitUntilIdle(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (isIdle(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}
