import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { Coordinates } from '../../../domain/geo/types';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { usePlatform } from '../../../services/ServicesContext';
import type { PositionTracker } from '../types';

/** Watches the position while the screen is active and access is granted. */
export function usePositionTracker(isScreenActive: boolean): PositionTracker {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { status, requestAccess, openSettings } =
    useDevicePermission('location');
  const isWatching = isScreenActive && status === 'granted';
  const [lastPosition, setLastPosition] = useState<Coordinates | null>(null);
  const position = status === 'granted' ? lastPosition : null;

  useEffect(
    () => (isWatching ? location.watchPosition(setLastPosition) : undefined),
    [isWatching, location],
  );

  async function requestPosition(): Promise<Coordinates | null> {
    if (!(await requestAccess())) {
      showToast({
        tone: 'primary',
        message: t('route.position.denied'),
        action: { label: t('common.openSettings'), onPress: openSettings },
      });
      return null;
    }
    try {
      const currentPosition = position ?? (await location.getCurrentPosition());
      setLastPosition(currentPosition);
      return currentPosition;
    } catch {
      showToast({ tone: 'error', message: t('route.position.unavailable') });
      return null;
    }
  }

  return {
    position,
    isDenied: status === 'denied',
    requestPosition,
    openSettings,
  };
}
