import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { type ColorName, floatingShadow, radii } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconDefinition;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  /** Draws a raised circle, for use over the map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 18,
  isFloating = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: {
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: floatingShadow,
  },
}));
