import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OptimizeResult } from '../../domain/optimizer/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { Badge, Touchable } from '../ui';

interface OptimizeSavingBadgeProps {
  result: OptimizeResult | null;
  onPress: () => void;
}

/** Renders nothing unless the last Optimize changed the order. */
export function OptimizeSavingBadge({
  result,
  onPress,
}: OptimizeSavingBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (result?.outcome !== 'reordered') {
    return null;
  }
  const label =
    result.savedDurationS >= 60
      ? t('optimize.savedBadge', {
          amount: formatDuration(result.savedDurationS),
        })
      : t('optimize.optimizedBadge');
  return (
    <Touchable aria-label={label} style={styles.target} onPress={onPress}>
      <Badge label={label} tone="success" icon={faBolt} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center' },
});
