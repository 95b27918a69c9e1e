import { RecyclingRunner } from './RecyclingRunner';

jest.useFakeTimers();

function createRunner() {
  const startRunner = jest.fn(() => ({ runRequest: jest.fn(), terminate: jest.fn() }));
  const runner = new RecyclingRunner(startRunner);
  const runOnFile = (uri, sizeBytes) => runner.runRequest({ inputFiles: [{ uri, sizeBytes }] });
  return { startRunner, runOnFile };
}

it.each([
  ['keeps the Worker for the same large file', 'a.pdf', 100_000_000, 1],
  ['keeps the Worker between small files', 'b.pdf', 1_000_000, 1],
  ['replaces the Worker between large files', 'b.pdf', 100_000_000, 2],
])('%s', async (_title, secondUri, sizeBytes, expectedStartCount) => {
  const { startRunner, runOnFile } = createRunner();

  await runOnFile('a.pdf', sizeBytes);
  await runOnFile(secondUri, sizeBytes);

  expect(startRunner).toHaveBeenCalledTimes(expectedStartCount);
});

it('starts a new Worker after two idle minutes', async () => {
  const { startRunner, runOnFile } = createRunner();

  await runOnFile('a.pdf', 1000);
  jest.advanceTimersByTime(120_000);
  await runOnFile('a.pdf', 1000);

  expect(startRunner).toHaveBeenCalledTimes(2);
});
