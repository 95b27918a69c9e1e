import type { ReactElement } from 'react';

import { DocumentGate } from '../../components/documents/DocumentGate';
import { ChooseSourceScreen } from '../../components/tools/ChooseSourceScreen';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { useToolSource } from '../../components/tools/useToolSource';
import { getToolRules } from '../../core/tools/tools';
import { ResourceBrowser } from './components/ResourceBrowser';
import { ResourceLoader } from './components/ResourceLoader';

export function ExtractScreen(): ReactElement {
  const source = useToolSource();
  const documentId = source.documents.at(0)?.id;
  if (documentId === undefined) {
    return <ChooseSourceScreen toolId="extract" source={source} />;
  }

  const sourceCard = <ToolSourceCard source={source} rules={getToolRules('extract')} />;
  return (
    <DocumentGate key={documentId} documentId={documentId}>
      {(document) => (
        <ResourceLoader document={document}>
          {(resources) => (
            <ResourceBrowser document={document} resources={resources} sourceCard={sourceCard} />
          )}
        </ResourceLoader>
      )}
    </DocumentGate>
  );
}
