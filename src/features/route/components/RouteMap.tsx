import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MapView,
  type MapViewHandle,
} from '../../../components/common/MapView';
import { useMapRoutes } from '../../../components/common/useMapRoutes';
import { Chip, IconButton } from '../../../components/ui';
import { sizes, spacing } from '../../../theme/tokens';
import type { PositionTracker, RouteProps } from '../types';

interface RouteMapProps extends RouteProps {
  positionTracker: PositionTracker;
  /** The route is fitted above this height. */
  sheetHeight: number;
}

export function RouteMap({
  state: { job, schedule, phase },
  actions,
  positionTracker: { position, isDenied, requestPosition, openSettings },
  sheetHeight,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const routes = useMapRoutes(job, schedule, phase === 'driving');
  const top = useSafeAreaInsets().top + sizes.appBar;

  async function showPosition(): Promise<void> {
    const center = await requestPosition();
    if (center) {
      mapRef.current?.setCenter(center);
    }
  }

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('map.routeMap')}
        routes={routes}
        position={position}
        insets={{ top, bottom: sheetHeight }}
        onPinPress={id => actions.openStop({ id })}
      />
      <View style={[styles.controls, { bottom: sheetHeight + spacing.sm }]}>
        {isDenied ? (
          <Chip
            icon={faGear}
            label={t('route.position.openSettings')}
            onPress={openSettings}
          />
        ) : (
          <IconButton
            isFloating
            icon={faLocationCrosshairs}
            color={position ? 'primary' : 'onSurface'}
            label={t('route.position.show')}
            onPress={showPosition}
          />
        )}
        <IconButton
          isFloating
          icon={faExpand}
          label={t('route.fitRoute')}
          onPress={() => mapRef.current?.fitRoutes()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
