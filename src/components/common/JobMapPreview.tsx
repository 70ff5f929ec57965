import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/job/types';
import type { Schedule } from '../../domain/schedule/types';
import { MapView } from './MapView';
import { useMapRoutes } from './useMapRoutes';

interface JobMapPreviewProps {
  job: Job;
  schedule: Schedule;
}

/** A decorative picture of the route. It fills its parent and ignores touches. */
export function JobMapPreview({
  job,
  schedule,
}: JobMapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const routes = useMapRoutes(job, schedule);
  return (
    <View aria-hidden style={styles.preview}>
      <MapView
        mode="preview"
        accessibilityLabel={t('map.routeMap')}
        routes={routes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, pointerEvents: 'none' },
});
