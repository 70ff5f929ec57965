import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { IconTile, Text } from '../../../../components/ui';
import { createThemedStyles, useColors } from '../../../../theme/ThemeContext';
import { radii } from '../../../../theme/tokens';
import { MapPin } from './MapPin';
import { Scene, SceneCard } from './Scene';
import { StorefrontPhoto } from './StorefrontPhoto';

const WAVEFORM_HEIGHTS = [
  8, 18, 26, 12, 20, 30, 16, 8, 22, 28, 14, 20, 10, 24, 16, 6, 14, 8,
];

function PositionOverlay(): ReactElement {
  const { primary } = useColors();
  return (
    <>
      <Circle cx={72} cy={144} r={60} fill={primary} opacity={0.1} />
      <Circle cx={72} cy={144} r={40} fill={primary} opacity={0.16} />
      <Path
        d="M72 144h96"
        stroke={primary}
        strokeWidth={4.5}
        strokeDasharray="0.1 9"
        strokeLinecap="round"
      />
      <MapPin x={72} y={144} radius={21} symbol={faLocationArrow} />
    </>
  );
}

export function PermissionsScene(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Scene
      mapOverlay={<PositionOverlay />}
      caption={{
        icon: faShieldHalved,
        title: t('onboarding.pages.permissions.captionTitle'),
        message: t('onboarding.pages.permissions.captionMessage'),
      }}
    >
      <SceneCard style={styles.photo}>
        <StorefrontPhoto />
      </SceneCard>
      <SceneCard style={styles.camera}>
        <IconTile icon={faCamera} tone="warning" />
      </SceneCard>
      <SceneCard style={styles.clip}>
        <IconTile icon={faMicrophone} tone="shared" />
        <View style={styles.waveform}>
          {WAVEFORM_HEIGHTS.map((height, index) => (
            <View key={index} style={[styles.bar, { height }]} />
          ))}
        </View>
        <Text variant="captionStrong" allowFontScaling={false}>
          0:24
        </Text>
      </SceneCard>
    </Scene>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { top: 40, right: 24, padding: 7, transform: [{ rotate: '5deg' }] },
  camera: { top: 160, right: 18, padding: 5 },
  clip: { top: 240, left: 36, transform: [{ rotate: '-3deg' }] },
  waveform: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: { width: 3, borderRadius: radii.full, backgroundColor: colors.shared },
}));
