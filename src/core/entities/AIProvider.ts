import * as z from 'zod';

export const PROVIDER_KINDS = [
  'gateway',
  'gemini',
  'ollama',
  'lmstudio',
  'openaiCompatible',
] as const;

/** The key itself is in the `SecretStore`, under `id`. */
export const aiProviderSchema = z.object({
  id: z.string(),
  kind: z.enum(PROVIDER_KINDS),
  label: z.string(),
  baseUrl: z.url(),
  model: z.string(),
  hasKey: z.boolean(),
  isDefault: z.boolean(),
  /** Lets OpenRouter use endpoints that store or train on prompts. */
  allowsDataCollection: z.boolean().default(false),
  /** Whether the user agreed to send document content to the host of `baseUrl`. */
  hasConsent: z.boolean().default(false),
});

export type AIProvider = z.infer<typeof aiProviderSchema>;
export type ProviderKind = AIProvider['kind'];

/** Returns the provider with `preferredId` if it exists, and otherwise the default one. */
export function selectProvider(
  providers: readonly AIProvider[],
  preferredId?: string,
): AIProvider | undefined {
  return (
    providers.find(({ id }) => id === preferredId) ??
    providers.find(({ isDefault }) => isDefault) ??
    providers.at(0)
  );
}
