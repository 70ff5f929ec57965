import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow, Sheet } from '../../../components/ui';
import type { NavigationAppId } from '../../../domain/navigationApps/navigationApps';
import { describeDefaultApp } from '../describeDefaultApp';

interface DefaultAppSheetProps {
  isOpen: boolean;
  installedAppIds: NavigationAppId[];
  defaultAppId: NavigationAppId | null;
  onSelect: (appId: NavigationAppId | null) => void;
  onClose: () => void;
}

export function DefaultAppSheet({
  isOpen,
  installedAppIds,
  defaultAppId,
  onSelect,
  onClose,
}: DefaultAppSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('settings.navigationApp.label')}
      subtitle={
        installedAppIds.length === 0
          ? t('settings.navigationApp.noneInstalled')
          : undefined
      }
      onClose={onClose}
    >
      {[null, ...installedAppIds].map(appId => (
        <RadioRow
          key={String(appId)}
          title={describeDefaultApp(t, appId)}
          isSelected={appId === defaultAppId}
          onPress={() => {
            onSelect(appId);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
