import { act } from '@testing-library/react-native';

const STEP_MS = 50;

/** Advances fake timers in steps, so that timers set by a render also fire. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}
