import { MessageChannel, Worker } from 'node:worker_threads';

import { ENGINE_THREAD_BUNDLE_PATH } from '../../scripts/paths';
import type { EngineHostProps } from '../../src/core/ports/EngineHost';

let engineThread: Worker | undefined;

afterAll(() => engineThread?.terminate());

/** Serves one host mount in a Jest test. The mounts of a test file share one thread. */
export function connectEngineInNode({
  onConnect,
  onMessage,
}: Omit<EngineHostProps, 'onTerminate'>): void {
  engineThread ??= new Worker(ENGINE_THREAD_BUNDLE_PATH);
  const { port1: appPort, port2: enginePort } = new MessageChannel();
  engineThread.postMessage(enginePort, [enginePort]);
  appPort.on('message', onMessage);
  onConnect((message) => appPort.postMessage(message));
}
