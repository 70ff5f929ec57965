import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing, type Tone, tones } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The action wraps below the text rather than making it narrower. */
const MIN_CONTENT_WIDTH = 200;

interface BannerProps {
  tone: Tone;
  icon: IconDefinition;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const backgroundColor = colors[tone === 'neutral' ? 'surface' : background];
  const borderColor = colors.outlineVariant;
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(tone === 'error' ? title : undefined);
  return (
    <View style={[styles.banner, { backgroundColor, borderColor }]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.content, { flexBasis }]}
      >
        <Icon icon={icon} color={foreground} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="onSurfaceVariant">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Button
          variant="text"
          size="compact"
          tone={tone === 'neutral' ? 'primary' : tone}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
