import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_REASONS, type StatusReason } from '../../domain/job/types';
import { spacing } from '../../theme/tokens';
import { Button, Chip, type IconDefinition, Sheet } from '../ui';

const ICON_BY_REASON: Record<StatusReason, IconDefinition> = {
  nobody_there: faUserSlash,
  no_access: faLock,
  wrong_address: faLocationDot,
  out_of_time: faClock,
  cancelled: faBan,
  other: faEllipsis,
};

interface StatusReasonSheetProps {
  isOpen: boolean;
  status: 'skipped' | 'failed';
  stopLabel: string;
  onSelect: (reason: StatusReason | null) => void;
  onClose: () => void;
}

export function StatusReasonSheet({
  status,
  stopLabel,
  onSelect,
  ...sheetProps
}: StatusReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`route.reason.${status}`)}
      subtitle={stopLabel}
      {...sheetProps}
    >
      <View style={styles.chips}>
        {STATUS_REASONS.map(reason => (
          <Chip
            key={reason}
            icon={ICON_BY_REASON[reason]}
            label={t(`common.statusReason.${reason}`)}
            onPress={() => onSelect(reason)}
            style={styles.chip}
          />
        ))}
      </View>
      <Button
        variant="text"
        label={t('route.reason.none')}
        onPress={() => onSelect(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  chip: { minWidth: '48.5%' },
});
