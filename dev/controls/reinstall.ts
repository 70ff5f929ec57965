import { clear } from 'idb-keyval';
import { sendCommand } from './commandChannel';

const STORAGE_KEY = 'dev.isReinstallPending';

/** The wipe runs at the next launch, when no write of the app is in flight. */
export function requestReinstall(): void {
  localStorage.setItem(STORAGE_KEY, 'true');
  sendCommand({ type: 'restart' });
}

export async function applyPendingReinstall(): Promise<void> {
  if (localStorage.getItem(STORAGE_KEY)) {
    await clear();
    localStorage.removeItem(STORAGE_KEY);
  }
}
