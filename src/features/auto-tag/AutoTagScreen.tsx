import { useState, type ReactElement } from 'react';

import { ConnectProviderState } from '../../components/ai/ConnectProviderState';
import { Header } from '../../components/Header';
import { ProGate } from '../../components/pro/ProGate';
import { Screen } from '../../components/Screen';
import { useToolNames } from '../../components/tools/useToolNames';
import { useAiProvider } from '../../hooks/useAiProviders';
import { AutoTagForm } from './components/AutoTagForm';

export function AutoTagScreen(): ReactElement {
  const title = useToolNames()('autoTag');
  const [providerId, setProviderId] = useState<string>();
  const provider = useAiProvider(providerId);
  return (
    <ProGate toolId="autoTag">
      {provider ? (
        <AutoTagForm title={title} provider={provider} onSelectProvider={setProviderId} />
      ) : (
        <Screen>
          <Header title={title} />
          <ConnectProviderState />
        </Screen>
      )}
    </ProGate>
  );
}
