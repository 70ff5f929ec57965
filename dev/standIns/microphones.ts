import sampleClipUrl from '../data/voice-note.m4a?url';

const SAMPLE_DURATION_S = 4;

export interface Microphone {
  /** Returns the input level in 0..1. */
  getLevel(): number;
  stopRecording(): Promise<{ clip: Blob; durationS: number }>;
}

/** Yields the sample clip, however long the recording lasts. */
export async function openSampleMicrophone(): Promise<Microphone> {
  const clip = await (await fetch(sampleClipUrl)).blob();
  return {
    getLevel: () => 0.2 + 0.6 * Math.random(),
    stopRecording: async () => ({ clip, durationS: SAMPLE_DURATION_S }),
  };
}

export async function openComputerMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
  const recordedClip = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  const startTimeMs = performance.now();

  return {
    getLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples.map(Math.abs)));
    },
    async stopRecording() {
      const elapsedS = (performance.now() - startTimeMs) / 1000;
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await audioContext.close();
      return {
        clip: await recordedClip,
        durationS: Math.max(1, Math.round(elapsedS)),
      };
    },
  };
}
