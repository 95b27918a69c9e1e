import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useIsPro(): boolean {
  return useObservable(useRuntime().storage.entitlement.value)?.proUnlocked ?? false;
}
