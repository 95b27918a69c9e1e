import { router, useFocusEffect } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import type { Document } from '../../core/entities/Document';
import { useDocument } from '../../hooks/useDocuments';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { useDocumentMessages } from './useDocumentMessages';

interface DocumentGateProps {
  documentId: string;
  children: (document: Document) => ReactNode;
}

/** Renders a document's screen once the document exists and is unlocked. */
export function DocumentGate({ documentId, children }: DocumentGateProps): ReactNode {
  const t = useDocumentMessages();
  const { passwords } = useRuntime();
  const document = useDocument(documentId);
  useObservable(passwords.passwordsByDocumentId);

  if (!document) {
    return (
      <Screen>
        <EmptyState icon={FileX} title={t('notFound')} message={t('notFoundMessage')}>
          <Button label={t('toLibrary')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }
  if (passwords.isLocked(document)) {
    return <LockedScreen documentId={documentId} title={document.title} />;
  }
  return children(document);
}

function LockedScreen({ documentId, title }: { documentId: string; title: string }): ReactElement {
  const t = useDocumentMessages();
  const { passwords, storage } = useRuntime();
  const requestPassword = useCallback(() => {
    void passwords.requestPassword(storage.documents.getDocument(documentId), 'user');
  }, [passwords, storage, documentId]);
  useFocusEffect(requestPassword);

  return (
    <Screen>
      <Header title={title} />
      <EmptyState icon={Lock} title={t('lockedTitle')} message={t('lockedMessage')}>
        <Button label={t('passwordTitle')} onPress={requestPassword} />
      </EmptyState>
    </Screen>
  );
}
