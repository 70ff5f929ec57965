import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';
import { Badge, IconButton, ProgressBar, Text } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { useDescribeUpload } from '../hooks/useDescribeUpload';
import { formatClipTime } from '../stopMedia';
import type { StopDetailProps } from '../types';
import { DownloadFailure, UploadFailure } from './TransferFailures';

interface ClipRowProps extends StopDetailProps {
  clip: Media;
  number: number;
}

export function ClipRow({
  clip,
  number,
  state: { job, canEdit, voiceStore },
  actions,
}: ClipRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const file = useMediaFile(clip);
  const describeUpload = useDescribeUpload();
  const isRecording = useStore(voiceStore, voice => voice.recording !== null);
  const playback = useStore(voiceStore, voice =>
    voice.playback?.clipId === clip.id ? voice.playback : null,
  );
  const isPlaying = playback !== null && !playback.isPaused;
  const durationS = clip.durationS ?? 0;
  const positionS = Math.min(durationS, (playback?.positionMs ?? 0) / 1000);
  const timesS = playback ? [positionS, durationS] : [durationS];

  return (
    <View role="group" aria-label={t('media.clips.label', { number })}>
      <View style={styles.player}>
        {file.isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon={isPlaying ? faPause : faPlay}
            iconSize={16}
            color="onPrimary"
            label={t(`media.clips.${isPlaying ? 'pause' : 'play'}`, { number })}
            disabled={file.isError || isRecording}
            onPress={() => actions.togglePlayback(clip)}
            style={styles.playButton}
          />
        )}
        <View style={styles.track}>
          <View style={styles.details}>
            <Text variant="captionStrong" tabular>
              {timesS.map(formatClipTime).join(' / ')}
            </Text>
            <Badge {...describeUpload(clip)} />
          </View>
          <ProgressBar
            label={t('media.clips.progress', { number })}
            fraction={durationS > 0 ? positionS / durationS : 0}
          />
        </View>
        {canEdit && (
          <IconButton
            icon={faTrash}
            iconSize={16}
            color="onSurfaceVariant"
            label={t('media.clips.delete', { number })}
            onPress={() => actions.deleteClip(clip)}
            style={styles.deleteButton}
          />
        )}
      </View>
      {file.isError && <DownloadFailure file={file} />}
      {clip.uploadState === 'failed' && (
        <UploadFailure jobId={job.id} items={[clip]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  playButton: { borderRadius: radii.full, backgroundColor: colors.primary },
  track: { flex: 1, gap: 6 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  deleteButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
