import { runInSlices } from '../timeSlicing';

/** Each of its ten steps takes 3 ms of fake time. */
function* createTask() {
  for (let step = 1; step <= 10; step++) {
    jest.setSystemTime(Date.now() + 3);
    yield step / 10;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress once a slice has lasted 8 ms', async () => {
  const onProgress = jest.fn();

  void runInSlices(createTask(), new AbortController().signal, onProgress);
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.3], [0.6], [0.9]]);
});

it('resolves with the result of the task', async () => {
  const result = runInSlices(
    createTask(),
    new AbortController().signal,
    jest.fn(),
  );

  await jest.runAllTimersAsync();

  expect(await result).toBe('result');
});

it('resolves with null when aborted between slices', async () => {
  const controller = new AbortController();
  const result = runInSlices(createTask(), controller.signal, jest.fn());

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});
