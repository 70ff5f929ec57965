import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles } from '../../theme/ThemeContext';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICON_BY_TONE = {
  success: faCircleCheck,
  error: faCircleExclamation,
  primary: faCircleInfo,
};

interface ToastContent {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsReadingTime = content.action || content.tone === 'error';
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: needsReadingTime ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({
  message,
  tone = 'success',
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.card}>
      <Icon icon={ICON_BY_TONE[tone]} size={18} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="tonal"
          size="compact"
          label={action.label}
          disabled={!isVisible}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  card: ({ props, isVisible }) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
  // The library renders this type, hidden, before the first toast.
  success: () => null,
};

/** Shows toasts below the app bar, clear of both Back and the primary action. */
export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + sizes.appBar + spacing.sm;
  // A toast would cover the first field of a form.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      Toast.hide(),
    );
    return () => subscription.remove();
  }, []);
  return <Toast config={toastConfig} topOffset={topOffset} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceElevated,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, padding: spacing.md },
}));
