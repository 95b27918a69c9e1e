import { toAppError, type AppError } from '../../../src/core/AppError';
import type { TestRuntime } from '../../testRuntime';
import type { StorageCall } from './interceptStorageCalls';
import type { TestDevice } from './TestDevice';

export interface Interruption {
  call: StorageCall;
  device: TestDevice;
  runtime: TestRuntime;
}

/**
 * Runs an action once per storage call that it makes, each time on a new clone of `initialDevice`,
 * and calls `interrupt` just before that call. Yields each run when the action and the promise of
 * `interrupt` have settled. `error` is the action's.
 */
export async function* interruptEachCall(
  initialDevice: TestDevice,
  runAction: (runtime: TestRuntime) => Promise<unknown>,
  interrupt: (interruption: Interruption) => unknown,
): AsyncGenerator<Interruption & { error: AppError | null }> {
  for (let targetIndex = 0; ; targetIndex += 1) {
    const device = initialDevice.cloneStorage();
    const runtime = await device.launchApp();
    const calls: StorageCall[] = [];
    let concurrentTask: unknown;
    device.onStorageCall = (call) => {
      calls.push(call);
      if (calls.length > targetIndex) {
        device.onStorageCall = undefined;
        concurrentTask = interrupt({ call, device, runtime });
      }
    };

    const error = await runAction(runtime).then(() => null, toAppError);
    await concurrentTask;
    if (calls.length === 0) {
      throw error ?? new Error('runAction made no storage call');
    }
    if (calls.length <= targetIndex) {
      return;
    }
    yield { call: calls[targetIndex], device, runtime, error };
  }
}
