import { trim } from 'es-toolkit';

import type { AIProvider, ProviderKind } from '../entities/AIProvider';
import { parseBaseUrl, type AddressProblem } from './parseBaseUrl';
import { RULES_BY_PROVIDER_KIND } from './providerKinds';

export const MAX_PROVIDER_LABEL_LENGTH = 60;

// An HTTP header holds printable ASCII, and the secure store may reject more than 2 KB.
const KEY_PATTERN = /^[!-~]{1,2048}$/;
const KEY_PREFIX_PATTERN = /^.*\bBearer\s|^.*API_KEY\s*=/i;

/** The provider form's fields, as typed. */
export interface ProviderDraft extends Pick<
  AIProvider,
  'id' | 'kind' | 'label' | 'model' | 'allowsDataCollection'
> {
  address: string;
  /** Empty to keep the stored key. */
  typedKey: string;
}

export interface ParsedProviderDraft {
  /** Undefined when the address has a problem. */
  baseUrl: string | undefined;
  model: string;
  newKey: string | undefined;
  /** The stored key and the user's consent hold only while the origin stays the same. */
  isSameOrigin: boolean;
  problems: {
    address?: AddressProblem;
    key?: 'missingKey' | 'invalidKey';
    model?: 'missingModel';
  };
}

export function createProviderDraft(id: string, kind: ProviderKind, label: string): ProviderDraft {
  const address = RULES_BY_PROVIDER_KIND[kind].defaultBaseUrl;
  return { id, kind, label, address, model: '', typedKey: '', allowsDataCollection: false };
}

export function toProviderDraft(provider: AIProvider): ProviderDraft {
  const { id, kind, label, baseUrl, model, allowsDataCollection } = provider;
  return { id, kind, label, address: baseUrl, model, typedKey: '', allowsDataCollection };
}

export function parseProviderDraft(
  draft: ProviderDraft,
  savedProvider: AIProvider | undefined,
): ParsedProviderDraft {
  const { baseUrl, problem } =
    draft.address === savedProvider?.baseUrl
      ? { baseUrl: savedProvider.baseUrl, problem: undefined }
      : parseBaseUrl(draft.address, draft.kind);
  const isSameOrigin =
    baseUrl !== undefined &&
    savedProvider !== undefined &&
    new URL(baseUrl).origin === new URL(savedProvider.baseUrl).origin;
  const keepsStoredKey = isSameOrigin && savedProvider.hasKey;
  const newKey = parseKey(draft.typedKey) || undefined;
  const model = draft.model.trim();

  const problems: ParsedProviderDraft['problems'] = { address: problem };
  if (newKey && !KEY_PATTERN.test(newKey)) {
    problems.key = 'invalidKey';
  } else if (!newKey && !keepsStoredKey && RULES_BY_PROVIDER_KIND[draft.kind].requiresKey) {
    problems.key = 'missingKey';
  }
  if (model === '') {
    problems.model = 'missingModel';
  }
  return { baseUrl, model, newKey, isSameOrigin, problems };
}

/** Removes what comes along with a key that is copied from a header or an environment file. */
function parseKey(typedKey: string): string {
  return trim(typedKey.replace(KEY_PREFIX_PATTERN, '').replace(/[\s\p{Cf}]/gu, ''), ['"', "'"]);
}
