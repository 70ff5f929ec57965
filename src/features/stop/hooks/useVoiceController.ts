import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { MAX_CLIP_DURATION_S } from '../../../domain/job/limits';
import type { Stop } from '../../../domain/job/types';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { StorageFullError } from '../../../platform/files';
import { useServices } from '../../../services/ServicesContext';
import { saveCaptures } from '../stopMedia';
import {
  createVoiceController,
  type VoiceController,
  type VoiceOperation,
} from '../voiceController';

const ERROR_KEYS = {
  record: 'media.recording.startFailed',
  save: 'media.recording.saveFailed',
  play: 'media.clips.playbackFailed',
} as const satisfies Record<VoiceOperation, string>;

/** Leaving the screen or the app ends playback and saves a partial clip. */
export function useVoiceController(stop: Stop): VoiceController {
  const { t } = useTranslation();
  const services = useServices();
  const [controller] = useState(() =>
    createVoiceController(services.platform.audio, {
      async onClip(clip, cause) {
        await saveCaptures(services, stop, [{ kind: 'voice', ...clip }]);
        services.platform.haptics.playFeedback('success');
        const minutes = MAX_CLIP_DURATION_S / 60;
        showToast({
          message: t(`media.recording.saved.${cause}`, { minutes }),
        });
      },
      onError(operation, error) {
        const key =
          error instanceof StorageFullError
            ? 'common.errors.storageFull'
            : ERROR_KEYS[operation];
        showToast({ tone: 'error', message: t(key) });
      },
    }),
  );

  const stopAudio = useCallback(() => {
    void controller.stopRecording('interrupted');
    void controller.stopPlayback();
  }, [controller]);
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));
  useAppStateListener('background', stopAudio);

  return controller;
}
