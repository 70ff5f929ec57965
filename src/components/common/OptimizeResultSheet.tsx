import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/job/types';
import type { OptimizeResult } from '../../domain/optimizer/types';
import type { Schedule } from '../../domain/schedule/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { spacing } from '../../theme/tokens';
import { Button, ButtonRow, Card, Sheet, Text } from '../ui';
import { OptimizeLateStops } from './OptimizeLateStops';

interface OptimizeResultSheetProps {
  isOpen: boolean;
  job: Job;
  schedule: Schedule;
  result: OptimizeResult | null;
  onUndo: () => void;
  onClose: () => void;
}

function SavingCards({ result }: { result: OptimizeResult }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatDistance } = useFormatter();
  const savings = [
    { kind: 'time', amount: result.savedDurationS, format: formatDuration },
    { kind: 'distance', amount: result.savedDistanceM, format: formatDistance },
  ] as const;
  return (
    <View style={styles.cards}>
      {savings.map(({ kind, amount, format }) => (
        <Card key={kind} accessible style={styles.card}>
          <Text
            variant="headline"
            color={amount > 0 ? 'success' : 'onSurface'}
            tabular
          >
            {format(Math.abs(amount))}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`optimize.${kind}${amount < 0 ? 'Added' : 'Saved'}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

export function OptimizeResultSheet({
  isOpen,
  job,
  schedule,
  result,
  onUndo,
  onClose,
}: OptimizeResultSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!result) {
    return null;
  }
  const isReordered = result.outcome === 'reordered';
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`optimize.outcome.${result.outcome}`)}
      subtitle={t(`optimize.travelSource.${schedule.travelSource}`)}
      onClose={onClose}
    >
      <View style={styles.content}>
        {isReordered && <SavingCards result={result} />}
        <OptimizeLateStops
          job={job}
          schedule={schedule}
          avoidedLateCount={result.avoidedLateCount}
        />
        <ButtonRow>
          {isReordered && (
            <Button
              variant="tonal"
              icon={faRotateLeft}
              label={t('common.undo')}
              onPress={() => {
                onClose();
                onUndo();
              }}
            />
          )}
          <Button label={t('common.confirm')} onPress={onClose} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '45%', paddingVertical: spacing.md },
});
