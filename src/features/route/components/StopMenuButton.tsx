import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui';
import type { Stop } from '../../../domain/job/types';
import { sizes, spacing } from '../../../theme/tokens';

/** The width that the button takes from its row. The rest is in the margin. */
export const STOP_MENU_BUTTON_WIDTH = sizes.touchTarget - spacing.lg;

interface StopMenuButtonProps {
  stop: Stop;
  onPress: (stop: Stop) => void;
}

function StopMenuButtonContent({
  stop,
  onPress,
}: StopMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={faEllipsisVertical}
      iconSize={16}
      color="onSurfaceVariant"
      label={t('route.timeline.stopActions', { stop: stop.place.label })}
      onPress={() => onPress(stop)}
      style={styles.button}
    />
  );
}

export const StopMenuButton = memo(StopMenuButtonContent);

const styles = StyleSheet.create({
  button: { marginRight: -spacing.lg },
});
