import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/ui';
import { findCurrentStop } from '../../../domain/job/stopQueries';
import { spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';
import { CompletionSummary } from './CompletionSummary';
import { CurrentStopSummary } from './CurrentStopSummary';
import { PlanningSummary } from './PlanningSummary';

function EmptySummary({ state: { canEdit } }: RouteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <IconTile icon={faRoute} size={56} />
      <Text role="heading" variant="headline" align="center">
        {t('common.noStops')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {canEdit ? t('route.empty.message') : t('route.empty.readOnlyMessage')}
      </Text>
    </View>
  );
}

/** The top of the sheet, which stays visible when the sheet is collapsed. */
export function RouteSummary(props: RouteProps): ReactElement {
  const { job, phase } = props.state;
  if (phase === 'empty') {
    return <EmptySummary {...props} />;
  }
  if (phase === 'planning') {
    return <PlanningSummary {...props} />;
  }
  const currentStop = findCurrentStop(job);
  return currentStop ? (
    <CurrentStopSummary {...props} stop={currentStop} />
  ) : (
    <CompletionSummary {...props} />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
