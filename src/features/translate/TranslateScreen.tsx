import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AiDocumentGate } from '../../components/ai/AiDocumentGate';
import { QueryView } from '../../components/QueryView';
import type { Document } from '../../core/entities/Document';
import { useStoredData } from '../../hooks/useStoredData';
import { loadTranslation } from '../../use-cases/ai/translateDocument';
import { TranslationView, type TranslationViewProps } from './components/TranslationView';
import { useTranslateMessages } from './useTranslateMessages';

/** Opens at the language of the document's last translation, so that it can be resumed. */
export function TranslateScreen({ document }: { document: Document }): ReactElement {
  const t = useTranslateMessages();
  const appLanguageCode = useTranslation().i18n.language;
  const [chosenLanguageCode, setChosenLanguageCode] = useState<string>();
  const lastLanguageQuery = useStoredData(document, ['translationLanguage'], ({ storage }) =>
    storage.aiResults.findTranslationLanguage(document.id),
  );
  const languageCode = chosenLanguageCode ?? lastLanguageQuery.data ?? appLanguageCode;

  return (
    <QueryView query={lastLanguageQuery} screenTitle={t('title')}>
      {() => (
        <AiDocumentGate document={document} title={t('title')}>
          {(selection) => (
            <TranslationLoader
              key={languageCode}
              document={document}
              languageCode={languageCode}
              onSelectLanguage={setChosenLanguageCode}
              {...selection}
            />
          )}
        </AiDocumentGate>
      )}
    </QueryView>
  );
}

function TranslationLoader({
  languageCode,
  ...viewProps
}: Omit<TranslationViewProps, 'translation'> & { languageCode: string }): ReactElement {
  const t = useTranslateMessages();
  const key = { documentId: viewProps.document.id, languageCode };
  const pagesQuery = useStoredData(viewProps.document, ['translation', languageCode], (runtime) =>
    loadTranslation(runtime, key),
  );
  return (
    <QueryView query={pagesQuery} screenTitle={t('title')}>
      {(pages) => (
        <TranslationView
          {...viewProps}
          translation={{ ...key, pages, reloadPages: pagesQuery.refetch }}
        />
      )}
    </QueryView>
  );
}
