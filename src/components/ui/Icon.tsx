import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon,
  size = 16,
  color = 'onSurface',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}
