import type { ReactElement } from 'react';

import { AiDocumentGate } from '../../components/ai/AiDocumentGate';
import { QueryView } from '../../components/QueryView';
import type { Document } from '../../core/entities/Document';
import { useStoredData } from '../../hooks/useStoredData';
import { SummaryForm } from './components/SummaryForm';
import { useSummaryMessages } from './useSummaryMessages';

export function SummaryScreen({ document }: { document: Document }): ReactElement {
  const t = useSummaryMessages();
  const summaryQuery = useStoredData(document, ['summary'], ({ storage }) =>
    storage.aiResults.findSummary(document.id),
  );
  return (
    <QueryView query={summaryQuery} screenTitle={t('title')}>
      {(summary) => (
        <AiDocumentGate document={document} title={t('title')}>
          {(selection) => (
            <SummaryForm
              document={document}
              summary={summary}
              reloadSummary={summaryQuery.refetch}
              {...selection}
            />
          )}
        </AiDocumentGate>
      )}
    </QueryView>
  );
}
