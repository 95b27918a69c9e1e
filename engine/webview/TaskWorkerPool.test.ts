import { TaskWorkerPool } from './TaskWorkerPool';

jest.useFakeTimers();

function createPool(runTask) {
  const terminate = jest.fn();
  return { pool: new TaskWorkerPool(() => ({ api: { runTask }, terminate })), terminate };
}

it('ends a Worker three seconds after its last task', async () => {
  const { pool, terminate } = createPool(async () => ({ result: 1 }));

  await pool.runTask(0, {});
  jest.advanceTimersByTime(3000);

  expect(terminate).toHaveBeenCalledTimes(1);
});

it('keeps a Worker whose task outlasts the idle timeout', async () => {
  const { pool, terminate } = createPool(({ input }) => input);

  await pool.runTask(0, { input: Promise.resolve() });
  void pool.runTask(0, { input: new Promise(jest.fn()) });
  jest.advanceTimersByTime(60_000);

  expect(terminate).not.toHaveBeenCalled();
});
