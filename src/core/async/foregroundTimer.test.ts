import { setAppInBackground, startForegroundTimer } from './foregroundTimer';

jest.useFakeTimers();

it('elapses after its duration', () => {
  const onElapsed = jest.fn();
  startForegroundTimer(2_500, onElapsed);

  jest.advanceTimersByTime(2_500);

  expect(onElapsed).toHaveBeenCalledTimes(1);
});

it('does not count time in the background', () => {
  const startMs = Date.now();
  let elapsedMs = 0;
  startForegroundTimer(10_000, () => (elapsedMs = Date.now() - startMs));

  setAppInBackground(true);
  jest.advanceTimersByTime(600_000);
  setAppInBackground(false);
  jest.runAllTimers();

  expect(elapsedMs).toBe(610_000);
});

it('never elapses once it is cancelled', () => {
  const onElapsed = jest.fn();
  const cancelTimer = startForegroundTimer(10_000, onElapsed);
  jest.advanceTimersByTime(5_000);

  cancelTimer();
  jest.runAllTimers();

  expect(onElapsed).not.toHaveBeenCalled();
});
