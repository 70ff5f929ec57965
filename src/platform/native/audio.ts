import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { type AudioSet, createSound } from 'react-native-nitro-sound';
import type {
  AudioDevice,
  Playback,
  PlaybackListeners,
  RecordedClip,
  Recording,
  RecordingListeners,
} from '../audio';
import { files, writeTemporaryFile } from './files';
import { getAbsolutePath } from './paths';
import { rethrowWriteError } from './storageErrors';

const PROGRESS_INTERVAL_S = 0.1;
const SILENCE_DB = -60;

/** Both platforms default to AAC in an MPEG-4 container. */
const VOICE_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

/** Maps SILENCE_DB..0 dBFS onto 0..1. */
function normalizeLevel(levelDb = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
}

async function startRecording({
  onProgress,
  onInterrupt,
}: RecordingListeners): Promise<Recording> {
  const recorder = createSound();
  recorder.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  const path = await writeTemporaryFile('.m4a', absolutePath =>
    recorder.startRecorder(absolutePath, VOICE_SETTINGS, true),
  );

  // Auto-lock would send the app to the background, which ends the recording.
  activateKeepAwake();

  let elapsedMs = 0;
  recorder.addRecordBackListener(event => {
    if (event.isRecording === false) {
      reportInterruption();
    } else {
      elapsedMs = event.currentPosition;
      onProgress({ elapsedMs, level: normalizeLevel(event.currentMetering) });
    }
  });
  // Neither platform lets the app use the microphone in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      reportInterruption();
    }
  });

  function releaseResources(): void {
    recorder.removeRecordBackListener();
    appStateSubscription.remove();
    deactivateKeepAwake();
  }

  function reportInterruption(): void {
    releaseResources();
    onInterrupt();
  }

  async function finalizeClip(): Promise<RecordedClip> {
    releaseResources();
    try {
      await recorder.stopRecorder().catch(rethrowWriteError);
    } catch (error) {
      // An MPEG-4 file that was not finalized cannot be played.
      await files.deletePath(path);
      throw error;
    }
    return { path, durationS: Math.max(1, Math.round(elapsedMs / 1000)) };
  }

  let clip: Promise<RecordedClip> | undefined;
  return { stop: () => (clip ??= finalizeClip()) };
}

async function startPlayback(
  path: string,
  { onProgress, onEnd }: PlaybackListeners,
): Promise<Playback> {
  const player = createSound();

  async function releasePlayer(): Promise<void> {
    player.removePlayBackListener();
    player.removePlaybackEndListener();
    await player.stopPlayer();
  }

  player.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  player.addPlayBackListener(event => onProgress(event.currentPosition));
  player.addPlaybackEndListener(() => {
    void releasePlayer();
    onEnd();
  });
  try {
    await player.startPlayer(getAbsolutePath(path));
  } catch (error) {
    await releasePlayer();
    throw error;
  }

  return {
    async pause() {
      await player.pausePlayer();
    },
    async resume() {
      await player.resumePlayer();
    },
    stop: releasePlayer,
  };
}

export const audio: AudioDevice = { startRecording, startPlayback };
