import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { foldCharacters } from '../../core/search/normalizeText';
import { parseSearchTerms } from '../../core/search/parseSearchTerms';
import { AppText } from '../AppText';
import type { Option } from '../form/OptionList';
import { SearchField } from '../form/SearchField';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { useAiMessages } from './useAiMessages';

interface SearchableOptionListProps {
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** The content of a tall sheet that offers too many options to scroll through. */
export function SearchableOptionList({
  options,
  value,
  onChange,
}: SearchableOptionListProps): ReactElement {
  const t = useAiMessages();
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
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered>
            {t('noMatches')}
          </AppText>
        }
        renderItem={({ item }) => (
          <Row
            label={item.label}
            description={item.description}
            role="radio"
            aria-checked={item.value === value}
            trailing={item.value === value ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </>
  );
}
