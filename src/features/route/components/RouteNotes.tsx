import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import type { PositionTracker, RouteState } from '../types';

interface RouteNotesProps {
  state: RouteState;
  positionTracker: PositionTracker;
}

/** The end of the list: the source of the times, and a denied location. */
export function RouteNotes({
  state: { phase, schedule },
  positionTracker: { isDenied, openSettings },
}: RouteNotesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      {phase !== 'empty' && (
        <Text variant="caption" color="onSurfaceVariant">
          {t(`route.travelNote.${schedule.travelSource}`)}
        </Text>
      )}
      {isDenied && (
        <Banner
          tone="neutral"
          icon={faLocationCrosshairs}
          title={t('route.position.denied')}
          message={t('route.position.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
