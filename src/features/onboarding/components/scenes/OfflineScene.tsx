import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { G, Path } from 'react-native-svg';
import { Icon, Text } from '../../../../components/ui';
import { useColors } from '../../../../theme/ThemeContext';
import { radii, spacing } from '../../../../theme/tokens';
import { MapPin } from './MapPin';
import { Scene, SceneCard } from './Scene';

function RouteOverlay(): ReactElement {
  const colors = useColors();
  return (
    <>
      <G fill="none" strokeWidth={4.5} strokeLinejoin="round">
        <Path
          d="M112 96h56V48h112v72"
          stroke={colors.onSurfaceVariant}
          opacity={0.6}
        />
        <Path d="M280 120v84" stroke={colors.primary} strokeWidth={6} />
        <Path
          d="M280 204v36h-56v48H108l-75-96h23V96h56"
          stroke={colors.primary}
          opacity={0.55}
        />
      </G>
      <MapPin x={112} y={96} symbol={faFlag} color="onSurface" />
      <MapPin x={224} y={48} symbol={faCheck} color="success" />
      <MapPin x={280} y={120} symbol={faCheck} color="success" />
      <MapPin x={280} y={204} symbol={3} />
      <MapPin x={224} y={272} symbol={4} />
      <MapPin x={140} y={288} symbol={5} />
      <MapPin x={58} y={224} symbol={6} />
    </>
  );
}

export function OfflineScene(): ReactElement {
  const { t } = useTranslation();
  return (
    <Scene
      mapOverlay={<RouteOverlay />}
      caption={{
        icon: faCloudArrowUp,
        title: t('onboarding.pages.offline.captionTitle'),
        message: t('onboarding.pages.offline.captionMessage'),
      }}
    >
      <SceneCard style={styles.status}>
        <Icon icon={faPlane} size={13} color="warning" />
        <Text variant="captionStrong" allowFontScaling={false}>
          {t('sync.status.offline')}
        </Text>
      </SceneCard>
    </Scene>
  );
}

const styles = StyleSheet.create({
  status: {
    top: spacing.md,
    left: spacing.lg,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
