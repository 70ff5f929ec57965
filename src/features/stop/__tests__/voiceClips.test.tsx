import { act, screen } from '@testing-library/react-native';
import { buildMedia } from '../../../../testing/builders';
import { pressButton } from '../../../../testing/pressButton';
import {
  buildJobWithStop,
  createPlatformWithFiles,
  renderStopDetail,
} from './renderStopDetail';

const PARTIAL_CLIP_MESSAGE = 'Recording stopped. The clip so far is saved.';

beforeEach(() => jest.useFakeTimers());

describe('recording', () => {
  async function startRecording() {
    const result = await renderStopDetail();
    const spy = jest.spyOn(result.platform.audio, 'startRecording');
    await pressButton('Record');
    await screen.findByRole('timer');
    return { ...result, listeners: spy.mock.calls[0][0] };
  }

  it('saves the clip with its duration', async () => {
    const { getStoredStop } = await startRecording();

    await pressButton('Stop and save');

    await screen.findByText('Voice clip saved');
    expect((await getStoredStop()).media).toMatchObject([
      { kind: 'voice', durationS: 3 },
    ]);
  });

  it('shows the elapsed time and the input level', async () => {
    const { listeners } = await startRecording();

    act(() => listeners.onProgress({ elapsedMs: 65_400, level: 0.4 }));

    expect(screen.getByRole('timer')).toHaveTextContent('1:05 / 5:00');
    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('saves one clip at the five-minute limit', async () => {
    const { listeners, getStoredStop } = await startRecording();

    act(() => {
      listeners.onProgress({ elapsedMs: 300_000, level: 0 });
      listeners.onProgress({ elapsedMs: 300_100, level: 0 });
    });

    await screen.findByText('Clip saved at the 5-minute limit');
    expect((await getStoredStop()).media).toHaveLength(1);
  });

  it('keeps the partial clip when a call interrupts', async () => {
    const { listeners, getStoredStop } = await startRecording();

    await act(async () => listeners.onInterrupt());

    await screen.findByText(PARTIAL_CLIP_MESSAGE);
    expect((await getStoredStop()).media).toHaveLength(1);
  });

  it.each(['Back', 'Add entry'])(
    'keeps the partial clip when %s leaves the screen',
    async buttonName => {
      const { getStoredStop } = await startRecording();

      await pressButton(buttonName);

      await screen.findByText(PARTIAL_CLIP_MESSAGE);
      expect((await getStoredStop()).media).toHaveLength(1);
    },
  );

  it('reports a microphone that cannot start', async () => {
    const { platform } = await renderStopDetail();
    jest
      .spyOn(platform.audio, 'startRecording')
      .mockRejectedValue(new Error('microphone is in use'));

    await pressButton('Record');

    expect(
      await screen.findByText(/microphone isn't available/),
    ).toBeOnTheScreen();
  });
});

describe('playback', () => {
  /** Plays the first of two 24-second clips. */
  async function startPlayback() {
    const media = [
      buildMedia({ kind: 'voice' }),
      buildMedia({ kind: 'voice' }),
    ];
    const platform = await createPlatformWithFiles(media);
    const player = {
      pause: jest.fn(async () => {}),
      resume: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    };
    const spy = jest
      .spyOn(platform.audio, 'startPlayback')
      .mockResolvedValue(player);
    const result = await renderStopDetail(buildJobWithStop({ media }), {
      platform,
    });
    await pressButton('Play clip 1');
    await screen.findByRole('button', { name: 'Pause clip 1' });
    return { ...result, player, listeners: spy.mock.calls[0][1] };
  }

  it('shows the position in the clip', async () => {
    const { listeners } = await startPlayback();

    act(() => listeners.onProgress(6000));

    expect(screen.getByText('0:06 / 0:24')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Progress of clip 1'),
    ).toHaveAccessibilityValue({ now: 25 });
  });

  it('resumes a paused clip', async () => {
    const { player } = await startPlayback();

    await pressButton('Pause clip 1');
    await pressButton('Play clip 1');

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(player.resume).toHaveBeenCalledTimes(1);
  });

  it('offers Play again when the clip ends', async () => {
    const { listeners } = await startPlayback();

    act(() => listeners.onEnd());

    expect(screen.getByRole('button', { name: 'Play clip 1' })).toBeEnabled();
  });

  it.each(['Play clip 2', 'Record', 'Back', 'Delete clip 1'])(
    'stops when %s is pressed',
    async buttonName => {
      const { player } = await startPlayback();

      await pressButton(buttonName);

      expect(player.stop).toHaveBeenCalledTimes(1);
    },
  );

  it('deletes a clip after confirmation', async () => {
    const { getStoredStop } = await startPlayback();

    await pressButton('Delete clip 1');
    await pressButton('Delete');

    expect((await getStoredStop()).media).toHaveLength(1);
  });
});
