import type { ReactElement } from 'react';

import { sortDocuments } from '../../core/library/libraryFilter';
import { useDocuments } from '../../hooks/useDocuments';
import { DocumentRow } from '../documents/DocumentRow';
import { GroupedCard } from '../GroupedCard';
import { useToolMessages } from './useToolMessages';
import type { ToolSource } from './useToolSource';

const RECENT_DOCUMENT_COUNT = 3;

/** Offers the documents that changed last. A tap adds one to `source`. */
export function RecentDocuments({ source }: { source: ToolSource }): ReactElement | null {
  const t = useToolMessages();
  const sourceIds = source.documents.map(({ id }) => id);
  const recentDocuments = sortDocuments(useDocuments(), 'updatedAt')
    .filter(({ id }) => !sourceIds.includes(id))
    .slice(0, RECENT_DOCUMENT_COUNT);

  if (recentDocuments.length === 0) {
    return null;
  }
  return (
    <GroupedCard caption={t('recent')}>
      {recentDocuments.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          onPress={() => source.setDocumentIds([...sourceIds, document.id])}
        />
      ))}
    </GroupedCard>
  );
}
