import { BackHandler } from 'react-native';
import { en } from '../../src/i18n/en';
import { ko } from '../../src/i18n/ko';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const BACK_BUTTON_SELECTOR = [en, ko]
  .map(({ common }) => `button[aria-label="${common.back}"]`)
  .join();

/** React Navigation listens to BackHandler only on a phone. */
function pressAppBarBack(): void {
  const buttons = document.querySelectorAll<HTMLElement>(BACK_BUTTON_SELECTOR);
  Array.from(buttons)
    .find(button => button.checkVisibility())
    ?.click();
}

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
      if (![...listeners].reverse().some(listener => listener(event))) {
        pressAppBarBack();
      }
    }
  });
}
