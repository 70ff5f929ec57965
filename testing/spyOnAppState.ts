import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that moves the app to a state. Call it before rendering. */
export function spyOnAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return state => act(() => listeners.forEach(listener => listener(state)));
}
