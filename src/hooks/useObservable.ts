import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import type { Observable } from '../core/async/Observable';

const skipSubscription = (): (() => void) => noop;

/** Without `isSubscribed`, each render still reads the current value, but a change causes none. */
export function useObservable<Value>(
  { subscribe, getValue }: Observable<Value>,
  isSubscribed = true,
): Value {
  return useSyncExternalStore(isSubscribed ? subscribe : skipSubscription, getValue);
}
