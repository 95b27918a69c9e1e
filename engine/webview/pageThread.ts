/** A bundle of its own, because most launches never need the Office renderers. */
import type { EngineMessage } from '../../src/core/engine/protocol';
import { pageHandlers } from '../operations/pageHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import { pageApi } from './pageApi';

export function createRunner(postToApp: (message: EngineMessage) => void): OperationRunner {
  return new OperationRunner(pageHandlers, createPlatform(pageApi), postToApp);
}
