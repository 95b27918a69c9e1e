import { createContext, use } from 'react';

import type { Runtime } from '../use-cases/Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** Gives access to the storage, the engine and the entry point's `services`. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
