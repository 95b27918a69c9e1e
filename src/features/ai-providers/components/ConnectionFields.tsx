import type { ReactElement } from 'react';

import { PasswordField } from '../../../components/form/PasswordField';
import { TextField } from '../../../components/form/TextField';
import { isLoopbackHostname } from '../../../core/ai/hostnames';
import { RULES_BY_PROVIDER_KIND } from '../../../core/ai/providerKinds';
import type { ProviderForm } from '../data/useProviderForm';
import { useProviderMessages } from '../useProviderMessages';

/** The address and the key. A stored key is never loaded into the form. */
export function ConnectionFields({ form }: { form: ProviderForm }): ReactElement {
  const t = useProviderMessages();
  const { draft, baseUrl, savedProvider, inputRefs, updateDraft, getFieldError } = form;

  function getAddressHint(): string | undefined {
    if (baseUrl === undefined) {
      return undefined;
    }
    const { hostname } = new URL(baseUrl);
    if (isLoopbackHostname(hostname)) {
      return t('loopbackHint', { hostname });
    }
    return baseUrl === draft.address ? undefined : t('connectsTo', { baseUrl });
  }

  function getKeyHint(): string | undefined {
    if (savedProvider?.hasKey) {
      return t(form.isSameOrigin ? 'keySaved' : 'keyForNewHost');
    }
    return RULES_BY_PROVIDER_KIND[draft.kind].requiresKey ? undefined : t('keyOptional');
  }

  return (
    <>
      <TextField
        ref={inputRefs.address}
        selectTextOnFocus={!savedProvider}
        label={t('baseUrl')}
        value={draft.address}
        hint={getAddressHint()}
        error={getFieldError('address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(address) => updateDraft({ address })}
      />
      <PasswordField
        ref={inputRefs.key}
        label={t('key')}
        value={draft.typedKey}
        hint={getKeyHint()}
        error={getFieldError('key')}
        onChangeText={(typedKey) => updateDraft({ typedKey })}
      />
    </>
  );
}
