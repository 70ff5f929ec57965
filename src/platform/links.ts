import type { Unsubscribe } from './subscription';

export interface Links {
  /** Never rejects: an unknown scheme gives false. */
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  /** Reports `siteround://` URLs, including the one that launched the app. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
}
