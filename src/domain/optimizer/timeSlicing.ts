import type { Task } from './types';

/** Leaves room within a 16 ms frame for the step that crosses the limit. */
const SLICE_DURATION_MS = 8;

/** Advances `task` for one slice. The clock never affects the task's result. */
export function runSlice<Result>(
  task: Task<Result>,
): IteratorResult<number, Result> {
  const deadline = Date.now() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done && Date.now() < deadline) {
    step = task.next();
  }
  return step;
}

/**
 * Runs `task`, returning to the event loop between slices. Resolves with null
 * once `signal` is aborted.
 */
export async function runInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Result | null> {
  while (!signal.aborted) {
    const step = runSlice(task);
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return null;
}
