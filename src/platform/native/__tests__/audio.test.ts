import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { audio } from '../audio';
import { contentByPath, readStoredText, seedFile } from './fakeFileSystem';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async (path: string) => seedFile(path, 'clip')),
  stopRecorder: jest.fn(async () => ''),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

const listeners = {
  onProgress: jest.fn(),
  onInterrupt: jest.fn(),
  onEnd: jest.fn(),
};

function emitRecorderEvent(event: object) {
  mockSound.addRecordBackListener.mock.lastCall[0](event);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (currentMetering, level) => {
  await audio.startRecording(listeners);

  emitRecorderEvent({ currentPosition: 500, currentMetering });

  expect(listeners.onProgress).toHaveBeenCalledWith({ elapsedMs: 500, level });
});

it('keeps the screen awake while recording', async () => {
  await audio.startRecording(listeners);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen lock after recording', async () => {
  const recording = await audio.startRecording(listeners);

  await recording.stop();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('keeps the partial clip when a call interrupts the recording', async () => {
  const recording = await audio.startRecording(listeners);
  emitRecorderEvent({ isRecording: true, currentPosition: 7200 });

  emitRecorderEvent({ isRecording: false, currentPosition: 0 });
  const clip = await recording.stop();

  expect(listeners.onInterrupt).toHaveBeenCalledTimes(1);
  expect(clip.durationS).toBe(7);
  expect(readStoredText(clip.path)).toBe('clip');
});

it('reports an interruption when the app enters the background', async () => {
  await audio.startRecording(listeners);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState('background');

  expect(listeners.onInterrupt).toHaveBeenCalledTimes(1);
});

it('gives a very short clip a duration of one second', async () => {
  const recording = await audio.startRecording(listeners);

  expect((await recording.stop()).durationS).toBe(1);
});

it('stops the recorder once when stop is called twice', async () => {
  const recording = await audio.startRecording(listeners);

  await Promise.all([recording.stop(), recording.stop()]);

  expect(mockSound.stopRecorder).toHaveBeenCalledTimes(1);
});

it('rejects when the microphone is denied', async () => {
  mockSound.startRecorder.mockRejectedValueOnce(new Error('permission denied'));

  await expect(audio.startRecording(listeners)).rejects.toThrow(
    'permission denied',
  );
});

it('deletes a clip that cannot be finalized', async () => {
  const recording = await audio.startRecording(listeners);
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recording.stop()).rejects.toThrow('stop failed');
  expect(contentByPath.size).toBe(0);
});

it('releases the player at the end of a clip', async () => {
  await audio.startPlayback('media/a.m4a', listeners);

  mockSound.addPlaybackEndListener.mock.lastCall[0]();

  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});

it('rejects when a clip cannot be played', async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error('Playback error'));

  await expect(audio.startPlayback('media/a.m4a', listeners)).rejects.toThrow(
    'Playback error',
  );
});
