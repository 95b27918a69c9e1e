import { expoFileSharer } from './expoFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  [299_000, 0],
  [300_000, 1],
])('%i ms after the sheet has closed, has released the file %i times', async (delayMs, count) => {
  const onRelease = jest.fn();
  await expoFileSharer.shareFile('file:///cache/Lease.txt', 'text/plain', onRelease);

  jest.advanceTimersByTime(delayMs);

  expect(onRelease).toHaveBeenCalledTimes(count);
});
