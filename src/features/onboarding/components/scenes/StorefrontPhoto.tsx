import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../../../theme/tokens';

const AWNING_OFFSETS = [24, 38, 52, 66, 80, 94, 108];

/** A photo looks the same in both themes, so it uses the light palette. */
export function StorefrontPhoto(): ReactElement {
  const colors = lightColors;
  return (
    <Svg width={156} height={124}>
      <Rect width={156} height={124} rx={10} fill={colors.mapWater} />
      <Circle cx={138} cy={18} r={9} fill={colors.warningContainer} />
      <Path d="M28 16h90v94H28z" fill={colors.warningContainer} />
      <Path d="M24 12h98v6H24z" fill={colors.warning} />
      <Path
        d="M38 26h16v18H38zM65 26h16v18H65zM92 26h16v18H92zM36 76h44v24H36z"
        fill={colors.mapWater}
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.5}
      />
      <Path d="M89 76h20v34H89z" fill={colors.primary} />
      <Circle cx={93} cy={94} r={1.5} fill={colors.surface} />
      {AWNING_OFFSETS.map((x, index) => (
        <Path
          key={x}
          d={`M${x} 53h14v12a7 7 0 0 1-14 0z`}
          fill={index % 2 === 0 ? colors.error : colors.surface}
        />
      ))}
      <Path d="M136 90h4v20h-4z" fill={colors.warning} />
      <Circle cx={138} cy={82} r={13} fill={colors.success} />
      <Circle cx={16} cy={106} r={9} fill={colors.success} />
      <Path
        d="M0 110h156v4a10 10 0 0 1-10 10H10a10 10 0 0 1-10-10z"
        fill={colors.outline}
      />
    </Svg>
  );
}
