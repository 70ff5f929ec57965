import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import type { IconDefinition } from '../../../../components/ui';
import { useColors } from '../../../../theme/ThemeContext';
import { type ColorName, fonts } from '../../../../theme/tokens';

interface MapPinProps {
  x: number;
  y: number;
  symbol: IconDefinition | number;
  color?: ColorName;
  radius?: number;
}

function PinIcon({
  icon,
  size,
}: {
  icon: IconDefinition;
  size: number;
}): ReactElement {
  const [width, height, , , path] = icon.icon;
  return (
    <Path
      d={String(path)}
      fill={useColors().onPrimary}
      transform={`scale(${size / height}) translate(${-width / 2} ${-height / 2})`}
    />
  );
}

export function MapPin({
  x,
  y,
  symbol,
  color = 'primary',
  radius = 13,
}: MapPinProps): ReactElement {
  const colors = useColors();
  // The rotation cancels that of StreetMap.
  return (
    <G transform={`translate(${x} ${y}) rotate(4)`}>
      <Circle cy={2} r={radius + 2} fill={colors.scrim} opacity={0.25} />
      <Circle
        r={radius}
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={2}
      />
      {typeof symbol === 'number' ? (
        <Text
          y={4.5}
          fill={colors.onPrimary}
          fontFamily={fonts.bold}
          fontSize={13}
          textAnchor="middle"
        >
          {symbol}
        </Text>
      ) : (
        <PinIcon icon={symbol} size={radius * 0.9} />
      )}
    </G>
  );
}
