import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { PageMatchRow } from '../../../components/documents/PageMatchRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { QueryView } from '../../../components/QueryView';
import type { Document } from '../../../core/entities/Document';
import { TYPING_DELAY_MS, useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagesWithoutText } from '../../../hooks/usePagesWithoutText';
import { useFindInDocument, type FindPosition } from '../data/useFindInDocument';
import { useViewerMessages } from '../useViewerMessages';

interface FindPanelProps {
  document: Document;
  initialQuery: string;
  onSelect: (position: FindPosition) => void;
}

export function FindPanel({ document, initialQuery, onSelect }: FindPanelProps): ReactElement {
  const t = useViewerMessages();
  const [text, setText] = useState(initialQuery);
  const query = useDebouncedValue(text, TYPING_DELAY_MS);
  const { search, loadMoreMatches } = useFindInDocument(document, query);
  return (
    <>
      <SearchField autoFocus label={t('find')} value={text} onChangeText={setText} />
      <QueryView query={search}>
        {({ matches, terms }) => (
          <FlashList
            data={matches}
            renderItem={({ item }) => (
              <PageMatchRow
                match={item}
                terms={terms}
                showsTitle={false}
                onPress={() => onSelect({ query, pageIndex: item.pageIndex })}
              />
            )}
            onEndReached={loadMoreMatches}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={terms.length > 0 ? <NoMatchesState document={document} /> : null}
          />
        )}
      </QueryView>
    </>
  );
}

function NoMatchesState({ document }: { document: Document }): ReactElement {
  const t = useViewerMessages();
  const count = usePagesWithoutText(document).data?.length;
  const message = count ? t('pagesWithoutText', { count }) : t('noMatchesMessage');
  return <EmptyState icon={SearchX} title={t('noMatches')} message={message} />;
}
