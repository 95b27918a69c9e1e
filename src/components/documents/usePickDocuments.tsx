import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import FileSearch from 'lucide-react-native/icons/file-search';
import Import from 'lucide-react-native/icons/import';
import { useState, type ReactElement } from 'react';

import { sortDocuments } from '../../core/library/libraryFilter';
import { parseSearchTerms } from '../../core/search/parseSearchTerms';
import { rankDocuments } from '../../core/search/rankDocuments';
import { useDocuments } from '../../hooks/useDocuments';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { useOpenSheet } from '../sheets/SheetProvider';
import { DocumentRow } from './DocumentRow';
import { useDocumentMessages } from './useDocumentMessages';
import { useImportFiles } from './useImportFiles';

/** Returns the function that lets the user choose documents, in the order of their taps. */
export function usePickDocuments(): (options: { allowsMultiple: boolean }) => Promise<string[]> {
  const t = useDocumentMessages();
  const openSheet = useOpenSheet();
  return async ({ allowsMultiple }) => {
    const documentIds = await openSheet<string[]>({
      title: t(allowsMultiple ? 'chooseDocuments' : 'chooseDocument'),
      isTall: true,
      render: (close) => <DocumentPicker allowsMultiple={allowsMultiple} onPick={close} />,
    });
    return documentIds ?? [];
  };
}

interface DocumentPickerProps {
  allowsMultiple: boolean;
  onPick: (documentIds: string[]) => void;
}

function DocumentPicker({ allowsMultiple, onPick }: DocumentPickerProps): ReactElement {
  const t = useDocumentMessages();
  const importFiles = useImportFiles();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const documents = rankDocuments(
    sortDocuments(useDocuments(), 'updatedAt'),
    parseSearchTerms(query),
  );

  function toggleDocuments(documentIds: string[]): void {
    if (allowsMultiple) {
      setSelectedIds((current) => xor(current, documentIds));
    } else if (documentIds.length === 1) {
      onPick(documentIds);
    }
  }

  return (
    <>
      <SearchField label={t('searchTitles')} value={query} onChangeText={setQuery} />
      <FlashList
        data={documents}
        extraData={selectedIds}
        keyExtractor={(document) => document.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon={FileSearch} title={t('noDocuments')} />}
        renderItem={({ item: document }) => (
          <DocumentRow
            document={document}
            isSelected={allowsMultiple ? selectedIds.includes(document.id) : undefined}
            onPress={() => toggleDocuments([document.id])}
          />
        )}
      />
      {selectedIds.length > 0 ? (
        <Button
          label={t('addCount', { count: selectedIds.length })}
          onPress={() => onPick(selectedIds)}
        />
      ) : (
        <Button
          variant="outlined"
          icon={Import}
          label={t('importFromFiles')}
          isBusy={importFiles.isPending}
          onPress={() =>
            importFiles.mutate(
              {},
              { onSuccess: (added) => toggleDocuments(added.map(({ id }) => id)) },
            )
          }
        />
      )}
    </>
  );
}
