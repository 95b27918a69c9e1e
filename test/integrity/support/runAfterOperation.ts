import { once } from 'es-toolkit';

import type { TestRuntime } from '../../testRuntime';

/** Holds back the next result of an engine operation until `runAction` has finished. */
export function runAfterOperation(
  { engine }: TestRuntime,
  operationName: string,
  runAction: () => Promise<unknown>,
): void {
  const runOperation = engine.run.bind(engine);
  const runActionOnce = once(runAction);
  engine.run = async (operation, request) => {
    const response = await runOperation(operation, request);
    if (operation.name === operationName) {
      await runActionOnce();
    }
    return response;
  };
}
