import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import isEqual from 'fast-deep-equal';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StopRow } from '../../../components/common/StopRow';
import { IconButton } from '../../../components/ui';
import type { Stop } from '../../../domain/job/types';
import { usePlatform } from '../../../services/ServicesContext';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const DRAG_DELAY_MS = 180;

interface EditorStopRowProps extends ComponentProps<typeof StopRow> {
  /** Without it, the row has no drag handle. */
  onOpenMenu?: (stop: Stop) => void;
}

function EditorStopRowContent({
  onOpenMenu,
  ...rowProps
}: EditorStopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();
  const startDrag = useReorderableDrag();
  const { stop, isFirst, isLast } = rowProps;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        !onOpenMenu && styles.readOnlyRow,
      ]}
    >
      <StopRow {...rowProps} onLongPress={onOpenMenu} />
      {onOpenMenu && (
        <IconButton
          icon={faGripLines}
          iconSize={15}
          color="onSurfaceVariant"
          label={t('jobEditor.reorder.handle', { name: stop.place.label })}
          delayLongPress={DRAG_DELAY_MS}
          onPress={() => onOpenMenu(stop)}
          onLongPress={() => {
            haptics.playFeedback('impact');
            startDrag();
          }}
        />
      )}
    </View>
  );
}

/** One slice of the card that holds the virtualized stop list. */
export const EditorStopRow = memo(EditorStopRowContent, isEqual);

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  readOnlyRow: { paddingRight: spacing.lg },
}));
