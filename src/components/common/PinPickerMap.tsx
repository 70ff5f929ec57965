import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapViewProps } from './MapView';

/** A map that moves under a fixed pin, and reports the pin's coordinates. */
export function PinPickerMap(
  props: Pick<MapViewProps, 'ref' | 'initialCenter' | 'onCenterChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <MapView mode="picker" accessibilityLabel={t('map.pickerMap')} {...props} />
  );
}
