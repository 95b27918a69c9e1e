import { router } from 'expo-router';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Plug from 'lucide-react-native/icons/plug';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { useAiMessages } from '../../components/ai/useAiMessages';
import { SelectRow } from '../../components/form/SelectRow';
import { GroupedCard } from '../../components/GroupedCard';
import type { IconComponent } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { getHost } from '../../core/ai/hostnames';
import { PROVIDER_KINDS, type ProviderKind } from '../../core/entities/AIProvider';
import { useAction } from '../../hooks/useAction';
import { useAiProvider, useAiProviders } from '../../hooks/useAiProviders';
import { setDefaultProvider } from '../../use-cases/ai/providers';
import { useProviderMessages } from './useProviderMessages';

const ICONS_BY_KIND: Record<ProviderKind, IconComponent> = {
  gateway: Waypoints,
  gemini: Sparkle,
  ollama: Laptop,
  lmstudio: Monitor,
  openaiCompatible: Plug,
};

interface ProvidersScreenProps {
  /** Set when an AI feature opened this screen, to which the form then returns. */
  from: 'feature' | undefined;
}

export function ProvidersScreen({ from }: ProvidersScreenProps): ReactElement {
  const t = useProviderMessages();
  const ai = useAiMessages();
  const providers = useAiProviders();
  const defaultProvider = useAiProvider();
  const setDefault = useAction(setDefaultProvider);

  function openForm(params: { providerId: string } | { kind: ProviderKind }): void {
    router.navigate({ pathname: '/ai-providers/edit', params: { ...params, from } });
  }

  return (
    <ScrollScreen title={ai('providers')}>
      {providers.length > 0 && (
        <GroupedCard caption={t('connectedProviders')}>
          {providers.map(({ id, kind, label, model, baseUrl }) => (
            <Row
              key={id}
              icon={ICONS_BY_KIND[kind]}
              label={label}
              description={`${model} · ${getHost(baseUrl)}`}
              onPress={() => openForm({ providerId: id })}
            />
          ))}
        </GroupedCard>
      )}
      {defaultProvider && providers.length > 1 && (
        <GroupedCard>
          <SelectRow
            label={t('defaultProvider')}
            options={providers.map(({ id, label, model }) => ({
              value: id,
              label,
              description: model,
            }))}
            value={defaultProvider.id}
            onChange={setDefault.mutate}
          />
        </GroupedCard>
      )}
      <GroupedCard caption={t('addProvider')} footnote={t('addProviderFootnote')}>
        {PROVIDER_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={ICONS_BY_KIND[kind]}
            label={t(kind)}
            description={t(`${kind}Description`)}
            onPress={() => openForm({ kind })}
          />
        ))}
      </GroupedCard>
    </ScrollScreen>
  );
}
