import { useQuery } from '@tanstack/react-query';
import {
  buildNavigationUrl,
  NAVIGATION_APP_IDS,
  type NavigationAppId,
} from '../domain/navigationApps/navigationApps';
import type { Platform } from '../platform/types';
import { usePlatform } from '../services/ServicesContext';
import { useAppStateListener } from './useAppStateListener';

/** Whether a URL can be opened does not depend on its destination. */
const PROBE_DESTINATION = { label: '', address: '', lat: 0, lng: 0 };

export async function filterInstalledApps(
  { links, device }: Platform,
  appIds: NavigationAppId[],
): Promise<NavigationAppId[]> {
  const installedFlags = await Promise.all(
    appIds.map(appId =>
      links.canOpenUrl(buildNavigationUrl(appId, PROBE_DESTINATION, device)),
    ),
  );
  return appIds.filter((_, index) => installedFlags[index]);
}

/** Undefined while loading. It checks again on foreground. */
export function useInstalledNavigationApps(): NavigationAppId[] | undefined {
  const platform = usePlatform();
  const { data, refetch } = useQuery({
    queryKey: ['installedNavigationApps'],
    queryFn: () => filterInstalledApps(platform, NAVIGATION_APP_IDS),
    staleTime: 0,
  });
  useAppStateListener('active', refetch);
  return data;
}
