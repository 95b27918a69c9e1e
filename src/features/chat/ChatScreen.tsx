import type { ReactElement } from 'react';

import { AiDocumentGate } from '../../components/ai/AiDocumentGate';
import { QueryView } from '../../components/QueryView';
import type { Document } from '../../core/entities/Document';
import { useStoredData } from '../../hooks/useStoredData';
import { Conversation } from './components/Conversation';
import { useChatMessages } from './useChatMessages';

export function ChatScreen({ document }: { document: Document }): ReactElement {
  const t = useChatMessages();
  const threadQuery = useStoredData(document, ['chatThread'], ({ storage }) =>
    storage.chats.findThread(document.id),
  );
  return (
    <QueryView query={threadQuery} screenTitle={t('title')}>
      {(thread) => (
        <AiDocumentGate
          document={document}
          title={t('title')}
          initialProviderId={thread?.providerId}
        >
          {(selection) => (
            <Conversation
              document={document}
              messages={thread?.messages ?? []}
              reloadThread={threadQuery.refetch}
              {...selection}
            />
          )}
        </AiDocumentGate>
      )}
    </QueryView>
  );
}
