import type { AIProvider } from '../entities/AIProvider';
import { isLocalServer } from './providerKinds';

// Ollama's default context is 4,096 tokens, and it truncates a longer prompt without an error.
// `maxContextLength` keeps a request short enough to finish within the timeout.
const LOCAL_LIMITS = { assumedContextLength: 4096, maxContextLength: 12_288 };
const HOSTED_LIMITS = { assumedContextLength: 32_768, maxContextLength: 65_536 };
/** The rest of the context is for the reply. */
const PROMPT_SHARE = 0.75;

export function getMaxPromptTokens(
  provider: Pick<AIProvider, 'kind' | 'baseUrl'>,
  reportedContextLength: number | undefined,
): number {
  const limits = isLocalServer(provider) ? LOCAL_LIMITS : HOSTED_LIMITS;
  const contextLength = reportedContextLength ?? limits.assumedContextLength;
  return Math.floor(Math.min(contextLength, limits.maxContextLength) * PROMPT_SHARE);
}
