import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { foldCharacters } from '../../core/search/normalizeText';
import { parseSearchTerms } from '../../core/search/parseSearchTerms';
import { defineMessages } from '../../i18n/defineMessages';
import { AppText } from '../AppText';
import { OptionRow, type OptionListProps } from './OptionList';
import { SearchField } from './SearchField';

const useMessages = defineMessages('searchableOptionList', {
  en: { noMatches: 'Nothing matches your search.', search: 'Search' },
  es: { noMatches: 'Nada coincide con tu búsqueda.', search: 'Buscar' },
});

/** The content of a tall sheet that offers too many options to scroll through. */
export function SearchableOptionList({
  options,
  ...selection
}: OptionListProps<string>): ReactElement {
  const t = useMessages();
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(query);
  const matchingOptions = options.filter(({ label, description = '' }) => {
    const text = foldCharacters(`${label} ${description}`);
    return terms.every((term) => text.includes(term));
  });

  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered>
            {t('noMatches')}
          </AppText>
        }
        renderItem={({ item }) => <OptionRow option={item} {...selection} />}
      />
    </>
  );
}
