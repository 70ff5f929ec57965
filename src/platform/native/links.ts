import { Linking } from 'react-native';
import type { Links } from '../links';
import { createUrlWatcher } from './urlWatcher';

export function createLinks(): Links {
  return {
    canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
    openUrl: url => Linking.openURL(url),
    watchIncomingUrls: createUrlWatcher(/^siteround:\/\//i),
  };
}
