import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { PageMatchRow } from '../../../components/documents/PageMatchRow';
import { EmptyState } from '../../../components/EmptyState';
import { openDocument } from '../../../components/navigation';
import { QueryView } from '../../../components/QueryView';
import type { Document } from '../../../core/entities/Document';
import type { LibraryFilter } from '../../../core/library/libraryFilter';
import { SPACING } from '../../../theme/tokens';
import type { LibrarySearchResult } from '../../../use-cases/search/searchLibrary';
import { PAGE_MATCH_LIMIT, type PageMatch } from '../../../use-cases/search/searchPages';
import { useLibrarySearch } from '../data/useLibrarySearch';
import { useLibraryMessages } from '../useLibraryMessages';
import { DocumentStatus } from './DocumentStatus';

type ResultItem =
  | { type: 'heading'; text: string }
  | { type: 'title'; document: Document }
  | { type: 'page'; match: PageMatch; terms: string[] };

interface SearchResultsProps {
  query: string;
  filter: LibraryFilter;
  /** Undefined while `filter` is empty. */
  onClearFilter: (() => void) | undefined;
}

/** Title matches first, then pages. */
export function SearchResults({ query, filter, onClearFilter }: SearchResultsProps): ReactElement {
  const t = useLibraryMessages();
  const [limit, setLimit] = useState(PAGE_MATCH_LIMIT);
  const search = useLibrarySearch(query, filter, limit);

  function listItems({ titleMatches, pages }: LibrarySearchResult): ResultItem[] {
    const { matches, terms, isCorrected } = pages;
    const pageHeading = isCorrected
      ? t('correctedQuery', { query: terms.join(' ') })
      : t('pageMatches');
    return [
      ...addHeading(
        t('titleMatches'),
        titleMatches.map((document) => ({ type: 'title', document })),
      ),
      ...addHeading(
        pageHeading,
        matches.map((match) => ({ type: 'page', match, terms })),
      ),
    ];
  }

  return (
    <QueryView query={search}>
      {(result) => (
        <FlashList
          data={listItems(result)}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <ResultRow item={item} />}
          onEndReached={() => result.pages.matches.length >= limit && setLimit(limit * 2)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            onClearFilter ? (
              <Button variant="plain" label={t('searchEverywhere')} onPress={onClearFilter} />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('noResultsTitle')}
              message={t('noResultsMessage')}
            />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </QueryView>
  );
}

function addHeading(text: string, items: ResultItem[]): ResultItem[] {
  return items.length > 0 ? [{ type: 'heading', text }, ...items] : [];
}

function ResultRow({ item }: { item: ResultItem }): ReactElement {
  if (item.type === 'heading') {
    return (
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
        {item.text}
      </AppText>
    );
  }
  if (item.type === 'title') {
    return (
      <View style={styles.documentRow}>
        <DocumentRow document={item.document} onPress={() => openDocument(item.document.id)}>
          <DocumentStatus document={item.document} />
        </DocumentRow>
      </View>
    );
  }
  const { match, terms } = item;
  return (
    <PageMatchRow
      match={match}
      terms={terms}
      showsTitle
      onPress={() => openDocument(match.document.id, match.pageIndex, terms.join(' '))}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingTop: 12, paddingBottom: SPACING.xs },
  documentRow: { marginHorizontal: -12 },
});
