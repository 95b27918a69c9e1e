import { sortBy } from 'es-toolkit';

import { selectProvider, type AIProvider } from '../core/entities/AIProvider';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useAiProviders(): AIProvider[] {
  const providers = useObservable(useRuntime().storage.aiProviders.records);
  return sortBy(providers, [({ label }) => label.toLowerCase(), 'id']);
}

/** Returns the preferred provider, else the default one, or undefined when none is set up. */
export function useAiProvider(preferredId?: string): AIProvider | undefined {
  return selectProvider(useAiProviders(), preferredId);
}
