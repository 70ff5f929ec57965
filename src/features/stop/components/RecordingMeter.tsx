import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { MAX_CLIP_DURATION_S } from '../../../domain/job/limits';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { formatClipTime } from '../stopMedia';
import type { RecordingProgress } from '../voiceController';

export function RecordingMeter({
  elapsedMs,
  levels,
}: RecordingProgress): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <Icon icon={faCircle} size={10} color="error" />
        <Text variant="bodyStrong" style={styles.title}>
          {t('media.recording.label')}
        </Text>
        <Text role="timer" variant="bodyStrong" tabular>
          {[elapsedMs / 1000, MAX_CLIP_DURATION_S]
            .map(formatClipTime)
            .join(' / ')}
        </Text>
      </View>
      <View
        accessible
        role="meter"
        aria-label={t('media.recording.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(levels[levels.length - 1] * 100)}
        style={styles.meter}
      >
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: `${level * 100}%` }]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 36,
  },
  bar: {
    width: 4,
    minHeight: 4,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
}));
