import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { doubleTapIntervalMs, sizes } from '../../theme/tokens';

const OFFSCREEN_POSITION = { x: -sizes.touchTarget, y: -sizes.touchTarget };

type BlockSecondTap = (event: GestureResponderEvent) => void;

const DoubleTapContext = createContext<BlockSecondTap | null>(null);

/** Returns null on the crash screen, which renders outside the providers. */
export function useBlockSecondTap(): BlockSecondTap | null {
  return useContext(DoubleTapContext);
}

/**
 * Covers the position of a press with a transparent view for
 * `doubleTapIntervalMs`. Without it, the second tap of a double tap repeats the
 * action, or presses the control that has replaced the first one.
 */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const position = useSharedValue(OFFSCREEN_POSITION);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const blockSecondTap = useCallback<BlockSecondTap>(
    ({ nativeEvent: { pageX, pageY } }) => {
      // A press from a keyboard or a screen reader has no position.
      if (!pageX && !pageY) {
        return;
      }
      position.set({ x: pageX, y: pageY });
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(
        () => position.set(OFFSCREEN_POSITION),
        doubleTapIntervalMs,
      );
    },
    [position],
  );
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <DoubleTapContext value={blockSecondTap}>
      {children}
      <Animated.View aria-hidden style={[styles.overlay, positionStyle]} />
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
