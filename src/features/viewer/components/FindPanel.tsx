import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { PageMatchRow } from '../../../components/documents/PageMatchRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { QueryView } from '../../../components/QueryView';
import type { Document } from '../../../core/entities/Document';
import { PAGE_MATCH_LIMIT } from '../../../use-cases/search/searchPages';
import { useFindInDocument } from '../data/useFindInDocument';
import { useViewerMessages } from '../useViewerMessages';

interface FindPanelProps {
  document: Document;
  initialQuery: string;
  onQueryChange: (query: string) => void;
  onSelect: (pageIndex: number) => void;
}

export function FindPanel({
  document,
  initialQuery,
  onQueryChange,
  onSelect,
}: FindPanelProps): ReactElement {
  const t = useViewerMessages();
  const [query, setQuery] = useState(initialQuery);
  const [limit, setLimit] = useState(PAGE_MATCH_LIMIT);
  const search = useFindInDocument(document, query, limit);

  function changeQuery(text: string): void {
    setQuery(text);
    onQueryChange(text);
  }

  return (
    <>
      <SearchField autoFocus label={t('find')} value={query} onChangeText={changeQuery} />
      <QueryView query={search}>
        {({ matches, terms }) => (
          <FlashList
            data={matches}
            renderItem={({ item }) => (
              <PageMatchRow
                match={item}
                terms={terms}
                showsTitle={false}
                onPress={() => onSelect(item.pageIndex)}
              />
            )}
            onEndReached={() => matches.length >= limit && setLimit(limit * 2)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              terms.length > 0 ? <EmptyState icon={SearchX} title={t('noMatches')} /> : null
            }
          />
        )}
      </QueryView>
    </>
  );
}
