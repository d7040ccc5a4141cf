import {waitForDelay} from '../../utils/delay';

beforeEach(() => jest.useFakeTimers());

test('resolves after delayMs', async () => {
  const onResolve = jest.fn();
  waitForDelay(100).then(onResolve);
  await jest.advanceTimersByTimeAsync(99);
  expect(onResolve).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolve).toHaveBeenCalled();
});

test('resolves and clears its timer when the signal aborts', async () => {
  const controller = new AbortController();
  const delay = waitForDelay(100, controller.signal);
  controller.abort();
  await delay;
  expect(jest.getTimerCount()).toBe(0);
});

test('resolves at once for a signal that is already aborted', async () => {
  const delay = waitForDelay(100, AbortSignal.abort());
  expect(jest.getTimerCount()).toBe(0);
  await delay;
});
