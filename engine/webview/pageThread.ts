/** A bundle of its own, because most launches never need the Office renderers. */
import { pageHandlers } from '../operations/pageHandlers';
import type { AppChannel } from '../runtime/AppChannel';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import type { PageApi } from './pageApi';

export function createRunner(pageApi: PageApi, channel: AppChannel): OperationRunner {
  return new OperationRunner(pageHandlers, createPlatform(pageApi), channel);
}
