import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, transitionDurationMs } from '../../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({
  label,
  value,
  disabled,
  onChange,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => {
    const translateX = withTiming(value ? THUMB_TRAVEL : 0, {
      duration: transitionDurationMs,
    });
    return { transform: [{ translateX }] };
  });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignItems: 'flex-end', justifyContent: 'center' },
  track: {
    width: 44,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}));
