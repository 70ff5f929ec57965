import type { NavigationAppId } from '../../src/domain/navigationApps/navigationApps';
import type { Links } from '../../src/platform/links';
import { watchCommand } from '../controls/commandChannel';
import { recordActivity, switchStore } from '../controls/stores';

const SYSTEM_SCHEMES = ['http', 'https', 'mailto', 'tel'];

const SCHEMES_BY_APP: Record<NavigationAppId, string[]> = {
  apple: ['maps'],
  google: ['google.navigation', 'comgooglemaps'],
  waze: ['waze'],
  naver: ['nmap'],
  kakao: ['kakaomap'],
  tmap: ['tmap'],
};

function canOpenUrl(url: string): boolean {
  const appSchemes = switchStore
    .getState()
    .installedNavigationApps.flatMap(appId => SCHEMES_BY_APP[appId]);
  return [...SYSTEM_SCHEMES, ...appSchemes].some(scheme =>
    url.startsWith(`${scheme}:`),
  );
}

export const links: Links = {
  canOpenUrl: async url => canOpenUrl(url),

  async openUrl(url) {
    if (!canOpenUrl(url)) {
      throw new Error('no installed app handles the scheme of url');
    }
    recordActivity('openedUrl', url);
  },

  watchIncomingUrls(listener) {
    const launchUrl = new URLSearchParams(window.location.search).get(
      'launchUrl',
    );
    if (launchUrl) {
      listener(launchUrl);
    }
    return watchCommand('openUrl', ({ url }) => listener(url));
  },
};
