import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBar,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  SectionHeader,
  Switch,
} from '../../../components/ui';
import type { NavigationAppId } from '../../../domain/navigationApps/navigationApps';
import type { Settings } from '../../../store/settingsStore';
import { AboutCard } from '../components/AboutCard';
import { DisplayCard } from '../components/DisplayCard';
import { describeDefaultApp } from '../describeDefaultApp';

interface SettingsScreenViewProps {
  settings: Settings;
  defaultAppId: NavigationAppId | null;
  appVersion: string;
  actions: {
    updateSettings: (changes: Partial<Settings>) => void;
    chooseDefaultApp: () => void;
    openUrl: (url: string) => void;
    goBack: () => void;
  };
}

export function SettingsScreenView({
  settings,
  defaultAppId,
  appVersion,
  actions,
}: SettingsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t('settings.title')} onBack={actions.goBack} />
      <ScreenContent>
        <SectionHeader title={t('settings.sections.field')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={faLocationArrow} />}
            title={t('settings.navigationApp.label')}
            subtitle={describeDefaultApp(t, defaultAppId)}
            onPress={() => actions.chooseDefaultApp()}
          />
          <ListRow
            leading={<IconTile icon={faWifi} />}
            title={t('settings.uploadOnWifiOnly.label')}
            subtitle={t('settings.uploadOnWifiOnly.hint')}
            trailing={
              <Switch
                label={t('settings.uploadOnWifiOnly.label')}
                value={settings.uploadOnWifiOnly}
                onChange={uploadOnWifiOnly =>
                  actions.updateSettings({ uploadOnWifiOnly })
                }
              />
            }
          />
        </ListCard>
        <SectionHeader title={t('settings.sections.display')} />
        <DisplayCard settings={settings} onChange={actions.updateSettings} />
        <SectionHeader title={t('settings.sections.about')} />
        <AboutCard appVersion={appVersion} onOpenUrl={actions.openUrl} />
      </ScreenContent>
    </Screen>
  );
}
