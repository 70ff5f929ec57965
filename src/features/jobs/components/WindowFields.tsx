import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '../../../components/common/DateTimeFields';
import { FieldError, Text } from '../../../components/ui';
import { isValidWindow } from '../../../domain/job/validation';
import { spacing } from '../../../theme/tokens';
import type { StopFormValues } from '../formSchemas';
import { FieldPair } from './FieldPair';

const SIDES = ['windowStart', 'windowEnd'] as const;

interface WindowFieldsProps {
  value: StopFormValues['window'];
  onChange: (value: StopFormValues['window']) => void;
}

export function WindowFields({
  value,
  onChange,
}: WindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { windowStart, windowEnd } = value;
  return (
    <View style={styles.group}>
      <Text role="heading" variant="title">
        {t('common.timeWindow')}
      </Text>
      <FieldPair>
        {SIDES.map(side => (
          <TimeField
            key={side}
            label={t(`jobEditor.stop.${side}`)}
            placeholder={t('common.anyTime')}
            initialTime={windowStart ?? windowEnd ?? undefined}
            value={value[side]}
            onChange={time => onChange({ ...value, [side]: time })}
            onClear={() => onChange({ ...value, [side]: null })}
          />
        ))}
      </FieldPair>
      {!isValidWindow(windowStart, windowEnd) && (
        <FieldError message={t('jobEditor.stop.windowError')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
