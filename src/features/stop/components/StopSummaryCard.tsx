import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import type { StopDetailProps } from '../types';
import { StatusPicker } from './StatusPicker';
import { StopTimes } from './StopTimes';

export function StopSummaryCard({
  state: { stop, schedule, canEdit },
  actions,
}: StopDetailProps): ReactElement {
  const { t } = useTranslation();
  const { label, lat, lng } = stop.place;
  const address = stop.place.address || `${lat}, ${lng}`;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Touchable
        aria-label={t('stop.copyAddress', { address })}
        onPress={actions.copyAddress}
        style={styles.address}
      >
        <Text color="onSurfaceVariant" style={styles.addressText}>
          {address}
        </Text>
        <Icon icon={faCopy} size={13} color="onSurfaceVariant" />
      </Touchable>
      <StopTimes stop={stop} schedule={schedule} />
      <StatusPicker
        stop={stop}
        canEdit={canEdit}
        onChange={actions.changeStatus}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    // The touch target overlaps the texts above and below it.
    marginTop: -(spacing.md + spacing.sm),
    marginBottom: -spacing.md,
  },
  addressText: { flexShrink: 1 },
});
