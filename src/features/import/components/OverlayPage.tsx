import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppBar, Screen, useBackButton } from '../../../components/ui';
import { transitionDurationMs } from '../../../theme/tokens';

interface OverlayPageProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the preview, which keeps its state and scroll position meanwhile. */
export function OverlayPage({
  title,
  onClose,
  children,
}: OverlayPageProps): ReactElement {
  useBackButton(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={FadeIn.duration(transitionDurationMs)}
      style={StyleSheet.absoluteFill}
    >
      <Screen>
        <AppBar title={title} onBack={onClose} />
        {children}
      </Screen>
    </Animated.View>
  );
}
