import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Maps Escape to Android's back button, which react-native-web lacks. */
export function emulateBackButton(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  window.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key === 'Escape') {
      const event = { type: 'hardwareBackPress', timeStamp };
      // As on Android, the newest listener runs first and can consume the event.
      [...listeners].reverse().some(listener => listener(event));
    }
  });
}
