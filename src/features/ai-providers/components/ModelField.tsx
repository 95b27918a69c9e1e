import { useQuery } from '@tanstack/react-query';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useId, type ReactElement } from 'react';

import { SearchableOptionList } from '../../../components/form/SearchableOptionList';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { ProviderDraft } from '../../../core/ai/providerDraft';
import { useRuntime } from '../../../hooks/useRuntime';
import { listProviderModels } from '../../../use-cases/ai/providers';
import type { ProviderForm } from '../data/useProviderForm';
import { useProviderMessages } from '../useProviderMessages';

/** The model's name: typed, or chosen from the provider's list. */
export function ModelField({ form }: { form: ProviderForm }): ReactElement {
  const t = useProviderMessages();
  const dialogs = useDialogs();

  async function chooseModel(): Promise<void> {
    if (!form.validateFields(['address', 'key'])) {
      return;
    }
    const model = await dialogs.openSheet<string>({
      title: t('chooseModel'),
      isTall: true,
      render: (close) => <ModelList draft={form.draft} onSelect={close} />,
    });
    if (model !== undefined) {
      form.updateDraft({ model });
    }
  }

  return (
    <TextField
      ref={form.inputRefs.model}
      label={t('model')}
      value={form.draft.model}
      placeholder={t('modelPlaceholder')}
      error={form.getFieldError('model')}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(model) => form.updateDraft({ model })}
      trailing={
        <IconButton
          variant="plain"
          color="accent"
          icon={ChevronsUpDown}
          label={t('chooseModel')}
          onPress={() => void chooseModel()}
        />
      }
    />
  );
}

interface ModelListProps {
  draft: ProviderDraft;
  onSelect: (model: string) => void;
}

function ModelList({ draft, onSelect }: ModelListProps): ReactElement {
  const t = useProviderMessages();
  const runtime = useRuntime();
  // The draft holds the typed API key, so it stays out of the query key.
  const query = useQuery({
    queryKey: ['providerModels', useId()],
    queryFn: ({ signal }) => listProviderModels(runtime, draft, signal),
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {(models) =>
        models.length === 0 ? (
          <Notice message={t('noModels')} />
        ) : (
          <SearchableOptionList
            options={models.map((model) => ({ value: model, label: model }))}
            value={draft.model}
            onChange={onSelect}
          />
        )
      }
    </QueryView>
  );
}
