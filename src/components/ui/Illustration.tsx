import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/ThemeContext';
import { floatingShadow, radii, type Tone, tones } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';

const WIDTH = 216;
const HEIGHT = 144;

interface IllustrationProps {
  icon: IconDefinition;
  tone?: Tone;
}

/** A small street map with a route, behind the icon of the subject. */
export function Illustration({
  icon,
  tone = 'primary',
}: IllustrationProps): ReactElement {
  const colors = useColors();
  const accentColor = colors[tones[tone].foreground];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.mapBuilding} />
        <Rect width={68} height={36} fill={colors.mapPark} />
        <Path d="M150 144c10-34 40-26 66-66v66z" fill={colors.mapWater} />
        <Path
          d="M0 36h216M0 108h148V0M68 0v144M0 72h68M148 72h38V36"
          fill="none"
          stroke={colors.mapRoad}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Path
          d="M30 108h38V72h80V36h38"
          fill="none"
          stroke={accentColor}
          strokeWidth={4}
          strokeDasharray="0.1 8"
          strokeLinecap="round"
        />
        <Circle cx={30} cy={108} r={9} fill={colors.onSurface} />
        <Circle cx={30} cy={108} r={3.5} fill={colors.surface} />
        <Circle cx={186} cy={36} r={9} fill={accentColor} />
        <Circle cx={186} cy={36} r={3.5} fill={colors.surface} />
      </Svg>
      <View style={[styles.emblem, { backgroundColor: accentColor }]}>
        <Icon icon={icon} size={24} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  emblem: { padding: 16, borderRadius: radii.card, boxShadow: floatingShadow },
});
