import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { MatchSnippet } from '../../../components/documents/MatchSnippet';
import { IconButton } from '../../../components/IconButton';
import type { Document } from '../../../core/entities/Document';
import { SPACING } from '../../../theme/tokens';
import { useFindInDocument, type FindPosition } from '../data/useFindInDocument';
import { useViewerMessages } from '../useViewerMessages';

interface FindBarProps {
  document: Document;
  position: FindPosition;
  onChange: (position: FindPosition) => void;
  onClose: () => void;
}

/** Quotes the current match, which the native view cannot highlight, and steps to the others. */
export function FindBar({ document, position, onChange, onClose }: FindBarProps): ReactElement {
  const t = useViewerMessages();
  const { query, pageIndex } = position;
  const { search, hasMoreMatches, loadMoreMatches } = useFindInDocument(document, query);
  const { matches = [], terms = [] } = search.data ?? {};
  const earlierMatches = matches.filter((match) => match.pageIndex < pageIndex);
  const currentMatch = matches.find((match) => match.pageIndex === pageIndex);
  const nextMatch = matches.find((match) => match.pageIndex > pageIndex);
  if (hasMoreMatches && !nextMatch) {
    loadMoreMatches();
  }

  const positionLabel = t('matchPosition', {
    matchNumber: earlierMatches.length + 1,
    matchCount: hasMoreMatches ? `${matches.length}+` : matches.length,
  });
  const steps = [
    { icon: ChevronUp, label: t('previousMatch'), match: earlierMatches.at(-1) },
    { icon: ChevronDown, label: t('nextMatch'), match: nextMatch },
  ];
  return (
    <View style={styles.bar}>
      <IconButton variant="plain" icon={X} label={t('closeFind')} onPress={onClose} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {currentMatch ? positionLabel : query}
        </AppText>
        {currentMatch && (
          <MatchSnippet pageText={currentMatch.text} terms={terms} numberOfLines={2} />
        )}
      </View>
      {steps.map(({ match, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          variant="plain"
          color="accent"
          isDisabled={!match}
          onPress={() => match && onChange({ query, pageIndex: match.pageIndex })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 70, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  texts: { flex: 1, padding: SPACING.xs },
});
