import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import Svg from 'react-native-svg';
import { type IconDefinition, IconTile, Text } from '../../../../components/ui';
import { createThemedStyles } from '../../../../theme/ThemeContext';
import { floatingShadow, radii, spacing } from '../../../../theme/tokens';
import { StreetMap } from './StreetMap';

const CANVAS_WIDTH = 342;
const CANVAS_HEIGHT = 400;

interface SceneProps {
  caption: { icon: IconDefinition; title: string; message: string };
  /** SVG elements in the coordinates of the street grid. */
  mapOverlay: ReactNode;
  /** Views that are positioned on the canvas. */
  children?: ReactNode;
}

export function SceneCard({ style, children }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

/** A decorative fixed-size canvas over a street map, scaled to fit its frame. */
export function Scene({
  caption,
  mapOverlay,
  children,
}: SceneProps): ReactElement {
  const styles = useStyles();
  const [scale, setScale] = useState(1);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT),
    );
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <StreetMap>{mapOverlay}</StreetMap>
      </Svg>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {children}
        <SceneCard style={styles.caption}>
          <IconTile icon={caption.icon} tone="success" />
          <View>
            <Text variant="bodyStrong" allowFontScaling={false}>
              {caption.title}
            </Text>
            <Text variant="caption" allowFontScaling={false}>
              {caption.message}
            </Text>
          </View>
        </SceneCard>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: 240,
    maxHeight: 420,
    borderRadius: 28,
    overflow: 'hidden',
  },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceElevated,
    boxShadow: floatingShadow,
  },
  caption: { left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
}));
