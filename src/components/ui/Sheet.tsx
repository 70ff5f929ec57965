import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing, transitionDurationMs } from '../../theme/tokens';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * A modal bottom sheet for choices. It renders in a portal, outside the
 * navigator. Text entry belongs on a screen, which avoids the keyboard.
 */
export function Sheet({
  isOpen,
  title,
  subtitle,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setIsMounted(true);
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setIsMounted(false), transitionDurationMs);
    return () => clearTimeout(timer);
  }, [isOpen]);

  useBackButton(isOpen, onClose);

  if (!isMounted) {
    return null;
  }
  const paddingBottom = spacing.md + insets.bottom;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          animationConfigs={{ duration: transitionDurationMs }}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={styles.sheet}
          onClose={isOpen ? onClose : undefined}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom }]}>
              <View style={styles.heading}>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="onSurfaceVariant">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg },
  heading: { paddingVertical: spacing.sm },
}));
