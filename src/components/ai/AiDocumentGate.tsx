import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';

import type { Document } from '../../core/entities/Document';
import { useAiProvider } from '../../hooks/useAiProviders';
import { usePagesWithoutText } from '../../hooks/usePagesWithoutText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { ConnectProviderScreen } from './ConnectProviderState';
import type { ProviderSelection } from './ProviderPicker';
import { useAiMessages } from './useAiMessages';
import { useOcrAction } from './useOcrAction';

interface AiDocumentGateProps {
  document: Document;
  title: string;
  /** Used instead of the default provider until the user selects one. */
  initialProviderId?: string;
  /** The feature's whole screen. */
  children: (selection: ProviderSelection) => ReactNode;
}

/** Renders an AI feature once a provider is set up and the document has text. */
export function AiDocumentGate({
  document,
  title,
  initialProviderId,
  children,
}: AiDocumentGateProps): ReactNode {
  const t = useAiMessages();
  const [providerId, setProviderId] = useState(initialProviderId);
  const provider = useAiProvider(providerId);
  const pagesWithoutText = usePagesWithoutText(document);
  const ocrAction = useOcrAction(document);

  if (!provider) {
    return <ConnectProviderScreen title={title} />;
  }
  return (
    <QueryView query={pagesWithoutText} screenTitle={title}>
      {(emptyPageIndexes) =>
        emptyPageIndexes.length < document.pageCount ? (
          children({ provider, onSelectProvider: setProviderId })
        ) : (
          <Screen>
            <Header title={title} />
            <EmptyState icon={ScanText} title={t('noTextTitle')} message={t('noTextMessage')}>
              <Button {...ocrAction} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryView>
  );
}
