import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { SegmentedControl, Text } from '../../../components/ui';
import { isStopFinished } from '../../../domain/job/stopQueries';
import {
  type Stop,
  STOP_STATUSES,
  type StopStatus,
} from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { InlineAction } from './InlineAction';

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
  const { status, statusAt, statusReason } = stop;
  const acceptsReason = status === 'skipped' || status === 'failed';
  return (
    <>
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
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { maxWidth: '100%' },
});
