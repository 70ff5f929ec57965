import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import type { Stop } from '../../../domain/job/types';
import { doubleTapIntervalMs, spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';

/** True just after `stopId` changes, when a double tap would finish two stops. */
function useIsAdvancing(stopId: string): boolean {
  const [debouncedStopId, setDebouncedStopId] = useState(stopId);
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedStopId(stopId),
      doubleTapIntervalMs,
    );
    return () => clearTimeout(timer);
  }, [stopId]);
  return debouncedStopId !== stopId;
}

export function VisitButtons({
  state: { canEdit },
  actions,
  stop,
}: RouteProps & { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const isAdvancing = useIsAdvancing(stop.id);
  const isOnSite = stop.status === 'arrived';
  const secondaryStatus = isOnSite ? 'failed' : 'arrived';
  return (
    <View style={[styles.row, isAdvancing && styles.inert]}>
      {isOnSite ? (
        <Button
          size="driving"
          variant="tonal"
          icon={faPen}
          label={t('route.current.notes')}
          onPress={() => actions.openStop(stop)}
          style={styles.button}
        />
      ) : (
        <Button
          size="driving"
          icon={faLocationArrow}
          label={t('navigationApps.navigate')}
          onPress={() => actions.startNavigation(stop.place)}
          onLongPress={() => actions.chooseNavigationApp(stop.place)}
          style={styles.button}
        />
      )}
      {canEdit && (
        <>
          <Button
            size="driving"
            variant="tonal"
            tone={isOnSite ? 'error' : 'primary'}
            label={t(`common.stopStatus.${secondaryStatus}`)}
            onPress={() => actions.changeStopStatus(stop, secondaryStatus)}
            style={styles.button}
          />
          <Button
            size="driving"
            variant={isOnSite ? 'filled' : 'tonal'}
            tone="success"
            icon={faCheck}
            label={t('common.stopStatus.done')}
            onPress={() => actions.changeStopStatus(stop, 'done')}
            style={[styles.button, isOnSite && styles.primaryButton]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  inert: { pointerEvents: 'none' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primaryButton: { flexGrow: 3 },
});
