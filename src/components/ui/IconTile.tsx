import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { radii, type Tone, tones } from '../../theme/tokens';
import { Icon, type IconDefinition } from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size * 0.43)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
