import { noop } from 'es-toolkit';

import { IdleTimer } from './IdleTimer';

jest.useFakeTimers();

it('reports idleness when the timeout has passed since the last work ended', async () => {
  const onIdle = jest.fn();

  await new IdleTimer(3000, onIdle).trackWork(Promise.resolve());
  jest.advanceTimersByTime(3000);

  expect(onIdle).toHaveBeenCalledTimes(1);
});

it('reports no idleness while other work is running', async () => {
  const onIdle = jest.fn();
  const timer = new IdleTimer(3000, onIdle);

  void timer.trackWork(new Promise(noop));
  await timer.trackWork(Promise.resolve());
  jest.advanceTimersByTime(60_000);

  expect(onIdle).not.toHaveBeenCalled();
});
