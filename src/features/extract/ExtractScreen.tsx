import type { ReactElement } from 'react';

import { DocumentGate } from '../../components/documents/DocumentGate';
import { ScrollScreen } from '../../components/Screen';
import { ToolIntroduction } from '../../components/tools/ToolIntroduction';
import { ToolSourceCard } from '../../components/tools/ToolSourceCard';
import { useToolNames } from '../../components/tools/useToolNames';
import { useToolSource } from '../../components/tools/useToolSource';
import { getToolRules } from '../../core/tools/tools';
import { ResourceBrowser } from './components/ResourceBrowser';
import { ResourceLoader } from './components/ResourceLoader';
import { useExtractMessages } from './useExtractMessages';

export function ExtractScreen(): ReactElement {
  const t = useExtractMessages();
  const toolNames = useToolNames();
  const source = useToolSource();
  const documentId = source.documents.at(0)?.id;
  const sourceCard = <ToolSourceCard source={source} rules={getToolRules('extract')} />;
  if (documentId === undefined) {
    return (
      <ScrollScreen title={toolNames('extract')}>
        {sourceCard}
        <ToolIntroduction toolId="extract" message={t('introduction')} />
      </ScrollScreen>
    );
  }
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
