export interface RecordedClip {
  /** An MPEG-4 audio file in TEMPORARY_DIRECTORY. */
  path: string;
  /** Whole seconds, at least 1. */
  durationS: number;
}

export interface RecordingListeners {
  /** `level` is the input level in 0..1. */
  onProgress: (progress: { elapsedMs: number; level: number }) => void;
  /** The system took the microphone. `stop` still returns the partial clip. */
  onInterrupt: () => void;
}

export interface Recording {
  stop(): Promise<RecordedClip>;
}

export interface PlaybackListeners {
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
}

export interface Playback {
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

/** Callers stop one recording or playback before they start another. */
export interface AudioDevice {
  startRecording(listeners: RecordingListeners): Promise<Recording>;
  startPlayback(path: string, listeners: PlaybackListeners): Promise<Playback>;
}
