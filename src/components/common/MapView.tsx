import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/geo/types';
import {
  type MapCommand,
  type MapScene,
  parseMapEvent,
} from '../../domain/map/protocol';
import type { MapWebViewHandle } from '../../platform/mapWebView';
import { usePlatform } from '../../services/ServicesContext';
import { createThemedStyles, useThemeScheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Icon, Text } from '../ui';

const NO_ROUTES: MapScene['routes'] = [];
const NO_INSETS = { top: 0, bottom: 0 };

export interface MapViewHandle {
  fitRoutes(): void;
  setCenter(center: Coordinates): void;
}

export interface MapViewProps extends Partial<
  Pick<MapScene, 'mode' | 'routes' | 'insets' | 'initialCenter'>
> {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  position?: Coordinates | null;
  onPinPress?: (pinId: string) => void;
  onCenterChange?: (center: Coordinates) => void;
}

/** Fills its parent with the map page. Memoize `routes`: each change is sent. */
export function MapView({
  ref,
  accessibilityLabel,
  mode = 'interactive',
  routes = NO_ROUTES,
  insets: { top, bottom } = NO_INSETS,
  initialCenter = null,
  position = null,
  onPinPress,
  onCenterChange,
}: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useThemeScheme();
  const { MapWebView } = usePlatform();
  const webViewRef = useRef<MapWebViewHandle>(null);
  const centerRef = useRef(initialCenter);
  // The page loads again after its process is terminated, and has no state then.
  const [loadCount, setLoadCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const labels = useMemo(() => t('map.labels', { returnObjects: true }), [t]);

  const sendCommand = useCallback(
    (command: MapCommand) => {
      if (loadCount > 0) {
        webViewRef.current?.postMessage(JSON.stringify(command));
      }
    },
    [loadCount],
  );

  useEffect(() => {
    const scene = { mode, scheme, labels, routes, insets: { top, bottom } };
    sendCommand({
      type: 'setScene',
      scene: { ...scene, initialCenter: centerRef.current },
    });
  }, [sendCommand, mode, scheme, labels, routes, top, bottom]);

  useEffect(() => {
    sendCommand({ type: 'setPosition', position });
  }, [sendCommand, position]);

  useImperativeHandle(ref, () => ({
    fitRoutes: () => sendCommand({ type: 'fitRoutes' }),
    setCenter(center) {
      centerRef.current = center;
      sendCommand({ type: 'setCenter', center });
    },
  }));

  function handleMessage(message: string): void {
    const event = parseMapEvent(message);
    switch (event?.type) {
      case 'ready':
        setHasFailed(false);
        setLoadCount(count => count + 1);
        break;
      case 'failed':
        setHasFailed(true);
        break;
      case 'pinPress':
        onPinPress?.(event.pinId);
        break;
      case 'centerChange':
        centerRef.current = event.center;
        onCenterChange?.(event.center);
        break;
    }
  }

  return (
    <View style={styles.map}>
      <MapWebView
        ref={webViewRef}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
      />
      {hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.error, { top, bottom }]}>
          <Icon icon={faMap} size={24} color="onSurfaceVariant" />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('map.unavailable')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: { flex: 1, backgroundColor: colors.mapLand },
  error: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
}));
