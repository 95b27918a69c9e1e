import { isEqual } from 'es-toolkit';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import {
  createProviderDraft,
  parseProviderDraft,
  toProviderDraft,
  type ParsedProviderDraft,
  type ProviderDraft,
} from '../../../core/ai/providerDraft';
import { aiProviderSchema, type AIProvider } from '../../../core/entities/AIProvider';
import { useAiProviders } from '../../../hooks/useAiProviders';
import { useRuntime } from '../../../hooks/useRuntime';
import { useProviderMessages } from '../useProviderMessages';

type FieldName = keyof ParsedProviderDraft['problems'];

export interface ProviderForm extends Pick<ParsedProviderDraft, 'baseUrl' | 'isSameOrigin'> {
  draft: ProviderDraft;
  savedProvider: AIProvider | undefined;
  hasChanges: boolean;
  inputRefs: Record<FieldName, RefObject<TextInput | null>>;
  updateDraft: (changes: Partial<ProviderDraft>) => void;
  /**
   * Shows the errors of `fieldNames`, by default of all fields, and returns whether none has one.
   * The first invalid field gets the focus, which scrolls it into view.
   */
  validateFields: (fieldNames?: FieldName[]) => boolean;
  getFieldError: (fieldName: FieldName) => string | undefined;
}

/** Edits the provider with `providerId`, or a new one of the kind that `kindName` names. */
export function useProviderForm(providerId?: string, kindName?: string): ProviderForm {
  const t = useProviderMessages();
  const { services } = useRuntime();
  const providers = useAiProviders();
  const [initialDraft] = useState(() => {
    const provider = providers.find(({ id }) => id === providerId);
    const kind = aiProviderSchema.shape.kind.catch('openaiCompatible').parse(kindName);
    const label = kind === 'openaiCompatible' ? '' : t(kind);
    return provider
      ? toProviderDraft(provider)
      : createProviderDraft(services.createId(), kind, label);
  });
  const [draft, setDraft] = useState(initialDraft);
  const [validatedFieldNames, setValidatedFieldNames] = useState<FieldName[]>([]);

  const inputRefs = {
    address: useRef<TextInput>(null),
    key: useRef<TextInput>(null),
    model: useRef<TextInput>(null),
  };
  const savedProvider = providers.find(({ id }) => id === draft.id);
  const { baseUrl, isSameOrigin, problems } = parseProviderDraft(draft, savedProvider);
  return {
    draft,
    savedProvider,
    baseUrl,
    isSameOrigin,
    inputRefs,
    hasChanges: !isEqual(draft, initialDraft),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    validateFields(fieldNames = ['address', 'key', 'model']) {
      setValidatedFieldNames(fieldNames);
      const invalidName = fieldNames.find((fieldName) => problems[fieldName] !== undefined);
      if (invalidName) {
        inputRefs[invalidName].current?.focus();
      }
      return invalidName === undefined;
    },
    getFieldError(fieldName) {
      const problem = problems[fieldName];
      return problem && validatedFieldNames.includes(fieldName) ? t(problem) : undefined;
    },
  };
}
