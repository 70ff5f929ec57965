import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/job/types';
import type { MapPin } from '../../domain/map/protocol';
import type { Schedule } from '../../domain/schedule/types';
import { MapView } from './MapView';
import { useMapRoutes } from './useMapRoutes';

/** More pins would cover the streets of a map this small. */
const MAX_PIN_COUNT = 4;

interface JobMapPreviewProps {
  job: Job;
  schedule: Schedule;
}

/** Returns the next pins, or the last ones of a finished route. */
function selectPreviewPins(pins: MapPin[]): MapPin[] {
  const remainingPins = pins.filter(
    ({ status }) => status === 'current' || status === 'pending',
  );
  return remainingPins.length > 0
    ? remainingPins.slice(0, MAX_PIN_COUNT)
    : pins.slice(-MAX_PIN_COUNT);
}

/** A decorative picture of the route. It fills its parent and ignores touches. */
export function JobMapPreview({
  job,
  schedule,
}: JobMapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const routes = useMapRoutes(job, schedule);
  const previewRoutes = useMemo(
    () =>
      routes.map(route => ({ ...route, pins: selectPreviewPins(route.pins) })),
    [routes],
  );
  return (
    <View aria-hidden style={styles.preview}>
      <MapView
        mode="preview"
        accessibilityLabel={t('map.routeMap')}
        routes={previewRoutes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, pointerEvents: 'none' },
});
