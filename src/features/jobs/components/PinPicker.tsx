import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinPickerMap } from '../../../components/common/PinPickerMap';
import {
  AppBar,
  BottomBar,
  Button,
  Screen,
  Text,
} from '../../../components/ui';
import type { Coordinates } from '../../../domain/geo/types';

interface PinPickerProps {
  initialCenter: Coordinates | null;
  isSaving?: boolean;
  onPick: (position: Coordinates) => void;
  onBack: () => void;
}

export function PinPicker({
  initialCenter,
  isSaving,
  onPick,
  onBack,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const [center, setCenter] = useState<Coordinates | null>(null);
  return (
    <Screen>
      <AppBar title={t('places.pin.title')} onBack={onBack} />
      <View style={styles.map}>
        <PinPickerMap
          initialCenter={initialCenter}
          onCenterChange={setCenter}
        />
      </View>
      <BottomBar>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('places.pin.hint')}
        </Text>
        <Button
          icon={faLocationDot}
          label={t('places.pin.confirm')}
          disabled={center === null}
          isLoading={isSaving}
          onPress={() => center && onPick(center)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
