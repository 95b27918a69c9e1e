import type { AIProvider, ProviderKind } from '../entities/AIProvider';
import { isLocalHostname } from './hostnames';

interface ProviderKindRules {
  defaultBaseUrl: string;
  requiresKey: boolean;
  /** Undefined when the address decides. */
  isLocal?: boolean;
}

export const RULES_BY_PROVIDER_KIND: Record<ProviderKind, ProviderKindRules> = {
  gateway: { defaultBaseUrl: 'https://openrouter.ai/api/v1', requiresKey: true, isLocal: false },
  gemini: {
    defaultBaseUrl: 'https://generativelanguage.googleapis.com/v1beta/openai',
    requiresKey: true,
    isLocal: false,
  },
  ollama: { defaultBaseUrl: 'http://localhost:11434/v1', requiresKey: false, isLocal: true },
  lmstudio: { defaultBaseUrl: 'http://localhost:1234/v1', requiresKey: false, isLocal: true },
  openaiCompatible: { defaultBaseUrl: 'https://api.openai.com/v1', requiresKey: false },
};

type ProviderAddress = Pick<AIProvider, 'kind' | 'baseUrl'>;

/** Whether the model runs on the user's own computer, as opposed to a hosted service. */
export function isLocalServer({ kind, baseUrl }: ProviderAddress): boolean {
  return RULES_BY_PROVIDER_KIND[kind].isLocal ?? isLocalHostname(new URL(baseUrl).hostname);
}

export function isOpenRouter({ kind, baseUrl }: ProviderAddress): boolean {
  return kind === 'gateway' || baseUrl === RULES_BY_PROVIDER_KIND.gateway.defaultBaseUrl;
}
