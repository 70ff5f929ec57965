import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/geo/types';
import type { NavigationAppId } from '../../domain/navigationApps/navigationApps';
import { spacing } from '../../theme/tokens';
import { Button, Divider, IconTile, ListRow, Sheet, Switch, Text } from '../ui';

interface AppChoicesProps {
  appIds: NavigationAppId[];
  onSelect: (appId: NavigationAppId, isDefault: boolean) => void;
  onCopyAddress: () => void;
}

interface NavigationAppSheetProps extends AppChoicesProps {
  isOpen: boolean;
  destination: Place;
  onClose: () => void;
}

function AppChoices({
  appIds,
  onSelect,
  onCopyAddress,
}: AppChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [isDefault, setIsDefault] = useState(false);
  return (
    <>
      <ListRow
        title={t('navigationApps.remember')}
        subtitle={t('navigationApps.rememberHint')}
        isTitleStrong={false}
        trailing={
          <Switch
            label={t('navigationApps.remember')}
            value={isDefault}
            onChange={setIsDefault}
          />
        }
      />
      <Divider />
      {appIds.map(appId => (
        <ListRow
          key={appId}
          title={t(`navigationApps.names.${appId}`)}
          isTitleStrong
          leading={<IconTile icon={faDiamondTurnRight} />}
          onPress={() => onSelect(appId, isDefault)}
        />
      ))}
      <ListRow
        title={t('navigationApps.copyAddress')}
        isTitleStrong
        leading={<IconTile icon={faCopy} tone="neutral" />}
        trailing={null}
        onPress={onCopyAddress}
      />
    </>
  );
}

/** Offers the installed navigation apps, or only Copy address without any. */
export function NavigationAppSheet({
  isOpen,
  destination,
  onClose,
  ...choiceProps
}: NavigationAppSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasApps = choiceProps.appIds.length > 0;
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`navigationApps.${hasApps ? 'chooserTitle' : 'noAppTitle'}`)}
      subtitle={destination.address}
      onClose={onClose}
    >
      {hasApps ? (
        <AppChoices {...choiceProps} />
      ) : (
        <View style={styles.noApp}>
          <Text>{t('navigationApps.noAppMessage')}</Text>
          <Button
            icon={faCopy}
            label={t('navigationApps.copyAddress')}
            onPress={choiceProps.onCopyAddress}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noApp: { gap: spacing.lg, paddingTop: spacing.xs },
});
