import { act } from '@testing-library/react-native';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createFakePlatform } from './createFakePlatform';
import {
  type RenderOptions,
  type RenderResult,
  renderWithServices,
} from './renderWithServices';

/** The options of a phone that has never been linked. */
export const FRESH_INSTALL = { session: null, company: null };

/** Renders every screen of the app. `openUrl` delivers a `siteround://` URL. */
export async function renderRootNavigator(
  options: RenderOptions = {},
): Promise<RenderResult & { openUrl(url: string): Promise<void> }> {
  const platform = options.platform ?? (await createFakePlatform());
  const urlListeners = new Set<(url: string) => void>();
  platform.links.watchIncomingUrls = listener => {
    urlListeners.add(listener);
    return () => urlListeners.delete(listener);
  };
  return {
    ...(await renderWithServices(<RootNavigator />, { ...options, platform })),
    openUrl: url =>
      act(async () => urlListeners.forEach(listener => listener(url))),
  };
}
