import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faVanShuttle } from '@fortawesome/free-solid-svg-icons/faVanShuttle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { Icon, IconTile, Text } from '../../../../components/ui';
import { createThemedStyles, useColors } from '../../../../theme/ThemeContext';
import { floatingShadow, radii, spacing } from '../../../../theme/tokens';
import { MapPin } from './MapPin';
import { Scene, SceneCard } from './Scene';

/** Partly masked, so that nobody mistakes it for a code to enter. */
const CODE_GROUPS = ['K7MD', '••••'];

function CompanyOverlay(): ReactElement {
  return (
    <>
      <Path
        d="M56 48v96h56M224 96h56V48M224 240h78M112 288 56 222"
        fill="none"
        stroke={useColors().primary}
        strokeWidth={4.5}
        strokeDasharray="0.1 9"
        strokeLinecap="round"
      />
      <MapPin x={56} y={44} radius={25} symbol={faBuilding} />
      <MapPin x={290} y={50} radius={18} symbol={faUser} color="shared" />
      <MapPin
        x={298}
        y={250}
        radius={18}
        symbol={faVanShuttle}
        color="success"
      />
      <MapPin x={44} y={250} radius={18} symbol={faUser} color="warning" />
    </>
  );
}

export function LinkCodeScene(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Scene
      mapOverlay={<CompanyOverlay />}
      caption={{
        icon: faCircleCheck,
        title: t('onboarding.pages.linkCode.captionTitle'),
        message: t('onboarding.pages.linkCode.captionMessage'),
      }}
    >
      <View style={styles.phone}>
        <View style={styles.notch} />
        <IconTile icon={faLink} size={48} />
        <View style={styles.textLine} />
        <View style={[styles.textLine, styles.shortLine]} />
        <View style={styles.button}>
          <Icon icon={faCheck} color="onPrimary" />
        </View>
      </View>
      <SceneCard style={styles.code}>
        {CODE_GROUPS.map(group => (
          <View key={group} style={styles.group}>
            {[...group].map((character, index) => (
              <View key={index} style={styles.cell}>
                <Text
                  variant="headline"
                  color="primary"
                  allowFontScaling={false}
                >
                  {character}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </SceneCard>
    </Scene>
  );
}

const useStyles = createThemedStyles(colors => ({
  phone: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    width: 156,
    height: 286,
    marginTop: spacing.xl,
    padding: spacing.sm,
    borderWidth: 5,
    borderRadius: 30,
    borderColor: colors.onSurface,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  notch: {
    width: 44,
    height: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.onSurface,
  },
  textLine: {
    width: 96,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  shortLine: { width: 64 },
  button: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.lg,
    alignItems: 'center',
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
  },
  code: { top: 160, alignSelf: 'center' },
  group: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    alignItems: 'center',
    width: 28,
    paddingVertical: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.primaryContainer,
  },
}));
