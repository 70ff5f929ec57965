import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../src/domain/createId';
import { type Activity, ACTIVITY_STORAGE_KEY } from './activity';
import { DEFAULT_SWITCHES, SWITCHES_STORAGE_KEY } from './switches';

const MAX_ACTIVITY_COUNT = 100;

/** Returns a store whose state every tab and frame of this origin shares. */
function createSharedStore<State>(
  name: string,
  initialState: State,
): StoreApi<State> {
  const store = createStore(persist(() => initialState, { name }));
  window.addEventListener('storage', event => {
    if (event.key === name) {
      void store.persist.rehydrate();
    }
  });
  return store;
}

export const switchStore = createSharedStore(
  SWITCHES_STORAGE_KEY,
  DEFAULT_SWITCHES,
);

export const activityStore = createSharedStore<{ activities: Activity[] }>(
  ACTIVITY_STORAGE_KEY,
  { activities: [] },
);

export function recordActivity(kind: Activity['kind'], detail = ''): void {
  activityStore.setState(({ activities }) => ({
    activities: [...activities, { id: createId(), kind, detail }].slice(
      -MAX_ACTIVITY_COUNT,
    ),
  }));
}
