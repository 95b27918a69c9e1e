import { useState, type ReactElement } from 'react';

import { ConnectProviderScreen } from '../../components/ai/ConnectProviderState';
import { ChooseSourceScreen } from '../../components/tools/ChooseSourceScreen';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { getToolRules } from '../../core/tools/tools';
import { useAiProvider } from '../../hooks/useAiProviders';
import { AutoTagForm } from './components/AutoTagForm';

export function AutoTagScreen(): ReactElement {
  const toolNames = useToolNames();
  const source = useToolSource();
  const document = source.documents.at(0);
  const [providerId, setProviderId] = useState<string>();
  const provider = useAiProvider(providerId);

  if (!provider) {
    return <ConnectProviderScreen title={toolNames('autoTag')} />;
  }
  if (!document) {
    return <ChooseSourceScreen toolId="autoTag" source={source} />;
  }
  return (
    <AutoTagForm
      key={document.id}
      document={document}
      provider={provider}
      onSelectProvider={setProviderId}
    >
      <ToolSourceCard source={source} rules={getToolRules('autoTag')} />
    </AutoTagForm>
  );
}
