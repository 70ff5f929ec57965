import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails } from '../../../components/common/joinDetails';
import { Icon, IconButton, Text } from '../../../components/ui';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { floatingShadow, radii, spacing } from '../../../theme/tokens';
import type { RouteProps } from '../types';

export function RouteTopBar({
  state: { canEdit, isOnline },
  actions,
}: RouteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const statusText = joinDetails([
    !isOnline && t('sync.status.offline'),
    !canEdit && t('route.readOnly'),
  ]);
  return (
    <View style={[styles.bar, { top }]}>
      <IconButton
        isFloating
        icon={faChevronLeft}
        label={t('common.back')}
        onPress={actions.goBack}
      />
      {statusText !== '' && (
        <View accessible role="status" style={styles.status}>
          <Icon icon={canEdit ? faPlane : faLock} size={12} color="warning" />
          <Text variant="captionStrong" style={styles.statusText}>
            {statusText}
          </Text>
        </View>
      )}
      <IconButton
        isFloating
        icon={faEllipsis}
        label={t('common.moreActions')}
        onPress={actions.openJobMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
    boxShadow: floatingShadow,
  },
  statusText: { flexShrink: 1 },
}));
