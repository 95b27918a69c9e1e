import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import type { PageMatch } from '../../use-cases/search/searchPages';
import { AppText } from '../AppText';
import { Card } from '../GroupedCard';
import { Touchable } from '../Touchable';
import { MatchSnippet } from './MatchSnippet';

interface PageMatchRowProps {
  match: PageMatch;
  terms: string[];
  showsTitle: boolean;
  onPress: () => void;
}

/** A search result: the page number and a snippet with the matches highlighted. */
export function PageMatchRow({
  match,
  terms,
  showsTitle,
  onPress,
}: PageMatchRowProps): ReactElement {
  const t = useCommonMessages();
  const { hasLargeText } = useWindowClass();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <View style={!hasLargeText && styles.heading}>
          {showsTitle && (
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {match.document.title}
            </AppText>
          )}
          <AppText variant="captionStrong" color={showsTitle ? 'textSecondary' : 'text'}>
            {t('pageNumber', { pageNumber: match.pageIndex + 1 })}
          </AppText>
        </View>
        <MatchSnippet pageText={match.text} terms={terms} numberOfLines={hasLargeText ? 5 : 3} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  card: { gap: SPACING.xs, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
