import { range } from 'es-toolkit';
import fc from 'fast-check';

import { runTasks } from './runTasks';

const echoTask = { name: 'echo', run: async (input) => input };

function createContext(runTask, sizeBytes = 1000) {
  return { inputFiles: [{ sizeBytes }], taskWorkers: { maxCount: 7, runTask } };
}

async function collectResults(inputs, context, maxThreadCount) {
  const results = [];
  for await (const result of runTasks(echoTask, inputs, context, maxThreadCount)) {
    results.push(result);
  }
  return results;
}

const nameWorker = async (workerIndex) => ({ result: `worker ${workerIndex}` });

it('yields results in the order of the inputs, whenever the Workers answer', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.nat(30), async (scheduler, inputCount) => {
      const runTask = scheduler.scheduleFunction(async (_index, { input }) => ({ result: input }));

      const results = collectResults(range(inputCount), createContext(runTask), 3);

      expect(await scheduler.waitFor(results)).toEqual(range(inputCount));
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('uses at most two Workers beside this thread', async () => {
  const results = await collectResults(Array(4).fill('here'), createContext(nameWorker), 8);

  expect(results).toEqual(['worker 0', 'worker 1', 'here', 'worker 0']);
});

it('copies no large file to a Worker', async () => {
  const context = createContext(nameWorker, 40_000_000);

  expect(await collectResults(['here', 'here'], context, 3)).toEqual(['here', 'here']);
});

it("throws a Worker's error with its code and details", async () => {
  const error = { code: 'damagedPage', message: 'no page', details: { pageNumber: 1 } };

  const results = collectResults(
    [0, 1],
    createContext(async () => ({ error })),
    2,
  );

  await expect(results).rejects.toMatchObject(error);
});
