import type { Settings } from '../core/entities/Settings';
import { useAction } from './useAction';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useSettings(): Settings {
  return useObservable(useRuntime().storage.settings.value);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useAction(({ storage }, changes: Partial<Settings>) =>
    storage.settings.updateValue((settings) => ({ ...settings, ...changes })),
  ).mutate;
}
