import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationAppSheet } from '../components/common/NavigationAppSheet';
import { showToast } from '../components/ui';
import type { Place } from '../domain/geo/types';
import {
  buildNavigationUrl,
  getNavigationAppIds,
  type NavigationAppId,
} from '../domain/navigationApps/navigationApps';
import { useServices } from '../services/ServicesContext';
import { useCopyAddress } from './useCopyAddress';
import { filterInstalledApps } from './useInstalledNavigationApps';

interface HandoffRequest {
  destination: Place;
  /** The installed apps that can route to `destination`. */
  appIds: NavigationAppId[];
}

interface NavigationHandoff {
  /** Opens the default app if it can route there, or else the chooser. */
  startNavigation(destination: Place): Promise<void>;
  chooseNavigationApp(destination: Place): Promise<void>;
  /** The caller renders this element. */
  navigationSheet: ReactElement | null;
}

export function useNavigationHandoff(): NavigationHandoff {
  const { t } = useTranslation();
  const { platform, settings } = useServices();
  const copyAddress = useCopyAddress();
  const [sheetRequest, setSheetRequest] = useState<HandoffRequest | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function createRequest(destination: Place): Promise<HandoffRequest> {
    const appIds = getNavigationAppIds(destination);
    return { destination, appIds: await filterInstalledApps(platform, appIds) };
  }

  function openSheet(request: HandoffRequest): void {
    setSheetRequest(request);
    setIsSheetOpen(true);
  }

  /** Resolves with false, after reopening the chooser, when the app fails. */
  async function openApp(
    appId: NavigationAppId,
    request: HandoffRequest,
  ): Promise<boolean> {
    const url = buildNavigationUrl(appId, request.destination, platform.device);
    try {
      await platform.links.openUrl(url);
      return true;
    } catch {
      const app = t(`navigationApps.names.${appId}`);
      const message = t('navigationApps.openFailed', { app });
      showToast({ tone: 'error', message });
      openSheet(request);
      return false;
    }
  }

  const navigationSheet = sheetRequest && (
    <NavigationAppSheet
      {...sheetRequest}
      isOpen={isSheetOpen}
      onSelect={async (appId, isDefault) => {
        setIsSheetOpen(false);
        const hasOpened = await openApp(appId, sheetRequest);
        if (hasOpened && isDefault) {
          settings.setState({ navigationAppId: appId });
        }
      }}
      onCopyAddress={() => {
        setIsSheetOpen(false);
        copyAddress(sheetRequest.destination);
      }}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return {
    navigationSheet,
    async startNavigation(destination) {
      const request = await createRequest(destination);
      const { navigationAppId } = settings.getState();
      const defaultAppId = request.appIds.find(id => id === navigationAppId);
      if (defaultAppId) {
        await openApp(defaultAppId, request);
      } else {
        openSheet(request);
      }
    },
    async chooseNavigationApp(destination) {
      openSheet(await createRequest(destination));
    },
  };
}
