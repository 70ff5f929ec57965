import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_CLIP_DURATION_S } from '../../domain/job/limits';
import type { Media } from '../../domain/job/types';
import type {
  AudioDevice,
  Playback,
  RecordedClip,
  Recording,
} from '../../platform/audio';

export const LEVEL_SAMPLE_COUNT = 40;

export interface RecordingProgress {
  elapsedMs: number;
  /** The latest input levels in 0..1, oldest first. */
  levels: number[];
}

export interface VoiceState {
  recording: RecordingProgress | null;
  playback: { clipId: string; positionMs: number; isPaused: boolean } | null;
}

type StopCause = 'requested' | 'interrupted' | 'limit';
export type VoiceOperation = 'record' | 'save' | 'play';

interface VoiceListeners {
  onClip(clip: RecordedClip, cause: StopCause): Promise<void>;
  onError(operation: VoiceOperation, error: unknown): void;
}

/** No method rejects: failures go to `onError`. */
export interface VoiceController {
  store: StoreApi<VoiceState>;
  startRecording(): Promise<void>;
  stopRecording(cause: StopCause): Promise<void>;
  togglePlayback(clip: Media): Promise<void>;
  stopPlayback(): Promise<void>;
}

/** Serializes use of `audio`, which runs one recording or playback at a time. */
export function createVoiceController(
  audio: AudioDevice,
  { onClip, onError }: VoiceListeners,
): VoiceController {
  const store = createStore<VoiceState>(() => ({
    recording: null,
    playback: null,
  }));
  const mutex = new Mutex();
  let recorder: Recording | null = null;
  let player: Playback | null = null;

  function runOperation(
    operation: VoiceOperation,
    task: () => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(task).catch(error => onError(operation, error));
  }

  function updatePlayback(changes: Partial<VoiceState['playback']>): void {
    store.setState(({ playback }) => ({
      playback: playback && { ...playback, ...changes },
    }));
  }

  function clearPlayer(): void {
    player = null;
    store.setState({ playback: null });
  }

  async function releasePlayer(): Promise<void> {
    await player?.stop().finally(clearPlayer);
  }

  async function togglePlayer(clip: Media): Promise<void> {
    const { playback } = store.getState();
    if (player && playback?.clipId === clip.id) {
      await (playback.isPaused ? player.resume() : player.pause());
      updatePlayback({ isPaused: !playback.isPaused });
    } else if (!recorder) {
      await releasePlayer();
      player = await audio.startPlayback(clip.localUri, {
        onProgress: positionMs => updatePlayback({ positionMs }),
        onEnd: clearPlayer,
      });
      store.setState({
        playback: { clipId: clip.id, positionMs: 0, isPaused: false },
      });
    }
  }

  function updateRecording(elapsedMs: number, level: number): void {
    store.setState(({ recording }) => ({
      recording: recording && {
        elapsedMs,
        levels: [...recording.levels.slice(1), level],
      },
    }));
    if (elapsedMs >= MAX_CLIP_DURATION_S * 1000) {
      void stopRecording('limit');
    }
  }

  async function startRecorder(): Promise<void> {
    if (recorder) {
      return;
    }
    await releasePlayer();
    recorder = await audio.startRecording({
      onProgress: ({ elapsedMs, level }) => updateRecording(elapsedMs, level),
      onInterrupt: () => stopRecording('interrupted'),
    });
    const levels = new Array<number>(LEVEL_SAMPLE_COUNT).fill(0);
    store.setState({ recording: { elapsedMs: 0, levels } });
  }

  function stopRecording(cause: StopCause): Promise<void> {
    return runOperation('save', async () => {
      const clip = await recorder?.stop().finally(() => {
        recorder = null;
        store.setState({ recording: null });
      });
      if (clip) {
        // The recorder stops slightly after the limit.
        const durationS = Math.min(clip.durationS, MAX_CLIP_DURATION_S);
        await onClip({ ...clip, durationS }, cause);
      }
    });
  }

  return {
    store,
    stopRecording,
    startRecording: () => runOperation('record', startRecorder),
    togglePlayback: clip => runOperation('play', () => togglePlayer(clip)),
    stopPlayback: () => runOperation('play', releasePlayer),
  };
}
