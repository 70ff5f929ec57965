import { Linking } from 'react-native';
import type { Unsubscribe } from '../subscription';

type UrlWatcher = (listener: (url: string) => void) => Unsubscribe;

/**
 * Watches the URLs that open the app and match `pattern`. The system repeats
 * the launch URL on every query, so only the first subscriber receives it.
 */
export function createUrlWatcher(pattern: RegExp): UrlWatcher {
  let isLaunchUrlDelivered = false;

  return listener => {
    let isSubscribed = true;
    void Linking.getInitialURL().then(url => {
      if (url && pattern.test(url) && isSubscribed && !isLaunchUrlDelivered) {
        isLaunchUrlDelivered = true;
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (pattern.test(url)) {
        listener(url);
      }
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
