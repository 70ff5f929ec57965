import type { AudioDevice } from '../../src/platform/audio';
import type { FileStore } from '../../src/platform/files';
import { watchCommand } from '../controls/commandChannel';
import { switchStore } from '../controls/stores';
import { openComputerMicrophone, openSampleMicrophone } from './microphones';
import { writeTemporaryFile } from './temporaryFiles';

const PROGRESS_INTERVAL_MS = 100;

export function createAudioDevice(files: FileStore): AudioDevice {
  return {
    async startRecording({ onProgress, onInterrupt }) {
      const microphone =
        switchStore.getState().microphoneSource === 'sample'
          ? await openSampleMicrophone()
          : await openComputerMicrophone();
      const startTimeMs = performance.now();
      const progressTimer = setInterval(() => {
        const elapsedMs = performance.now() - startTimeMs;
        onProgress({ elapsedMs, level: microphone.getLevel() });
      }, PROGRESS_INTERVAL_MS);
      const unsubscribe = watchCommand('interruptRecording', onInterrupt);
      return {
        async stop() {
          clearInterval(progressTimer);
          unsubscribe();
          const { clip, durationS } = await microphone.stopRecording();
          return { path: await writeTemporaryFile(files, clip), durationS };
        },
      };
    },

    async startPlayback(path, { onProgress, onEnd }) {
      const player = new Audio(files.getUri(path));
      player.ontimeupdate = () => onProgress(player.currentTime * 1000);
      player.onended = () => onEnd();
      await player.play();
      return {
        pause: async () => player.pause(),
        resume: () => player.play(),
        async stop() {
          player.ontimeupdate = null;
          player.pause();
        },
      };
    },
  };
}
