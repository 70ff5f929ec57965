import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { SegmentedControl, Text } from '../../../components/ui';
import { isStopFinished } from '../../../domain/job/stopQueries';
import {
  type Stop,
  STOP_STATUSES,
  type StopStatus,
} from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { InlineAction } from './InlineAction';

/** Below this width, five segments need the card's padding to fit on one line. */
const NARROW_WINDOW_WIDTH = 350;

interface StatusPickerProps {
  stop: Stop;
  canEdit: boolean;
  onChange: (status: StopStatus) => void;
}

export function StatusPicker({
  stop,
  canEdit,
  onChange,
}: StatusPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { status, statusAt, statusReason } = stop;
  const acceptsReason = status === 'skipped' || status === 'failed';
  return (
    <>
      <View style={isNarrow && styles.widePicker}>
        <SegmentedControl
          label={t('stop.status.label')}
          options={STOP_STATUSES.map(value => ({
            value,
            label: t(`common.stopStatus.${value}`),
          }))}
          value={status}
          disabled={!canEdit}
          onChange={onChange}
        />
      </View>
      {isStopFinished(stop) && (
        <View style={styles.outcome}>
          <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
            {joinDetails([
              statusAt &&
                t('stop.status.changedAt', {
                  status: t(`common.stopStatus.${status}`),
                  time: formatInstant(statusAt),
                }),
              statusReason && t(`common.statusReason.${statusReason}`),
            ])}
          </Text>
          {canEdit && acceptsReason && (
            <InlineAction
              label={t(
                `stop.status.${statusReason ? 'changeReason' : 'addReason'}`,
              )}
              onPress={() => onChange(status)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  widePicker: { marginHorizontal: -10 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    // The row's own padding replaces part of the card's.
    marginVertical: -spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
});
