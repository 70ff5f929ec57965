import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../../components/ui';
import { useInstalledNavigationApps } from '../../../hooks/useInstalledNavigationApps';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { DefaultAppSheet } from '../components/DefaultAppSheet';
import { SettingsScreenView } from './SettingsScreen.view';

export function SettingsScreen({
  navigation,
}: MainScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { platform, settings: settingsStore } = useServices();
  const settings = useStore(settingsStore);
  const installedAppIds = useInstalledNavigationApps() ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Navigate shows the chooser when the remembered app has been uninstalled.
  const defaultAppId =
    installedAppIds.find(appId => appId === settings.navigationAppId) ?? null;

  function openUrl(url: string): void {
    platform.links.openUrl(url).catch(() => {
      showToast({ tone: 'error', message: t('settings.credits.openFailed') });
    });
  }

  return (
    <>
      <SettingsScreenView
        settings={settings}
        defaultAppId={defaultAppId}
        appVersion={platform.device.appVersion}
        actions={{
          openUrl,
          updateSettings: changes => settingsStore.setState(changes),
          chooseDefaultApp: () => setIsSheetOpen(true),
          goBack: navigation.goBack,
        }}
      />
      <DefaultAppSheet
        isOpen={isSheetOpen}
        installedAppIds={installedAppIds}
        defaultAppId={defaultAppId}
        onSelect={navigationAppId =>
          settingsStore.setState({ navigationAppId })
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
