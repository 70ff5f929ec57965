import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/tokens';
import { useBlockSecondTap } from './DoubleTapGuard';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a 48-point target and press feedback. */
export function Touchable({
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const blockSecondTap = useBlockSecondTap();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => {
        blockSecondTap?.(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
