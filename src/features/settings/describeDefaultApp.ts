import type { TFunction } from 'i18next';
import type { NavigationAppId } from '../../domain/navigationApps/navigationApps';

export function describeDefaultApp(
  t: TFunction,
  appId: NavigationAppId | null,
): string {
  return appId
    ? t(`navigationApps.names.${appId}`)
    : t('settings.navigationApp.ask');
}
